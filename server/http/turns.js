import { SECOND } from '#rules/time.js';
import { defineRefusals } from './refusals.js';

export const TURNS_AT_ONCE = 3;
export const MOST_WAITING = 200;

// A client is greedy with more waiting than any screen asks for, or once it has used more time
// than its share lets it work off.
const GREEDY_QUEUE = 12;
const GREEDY_DEBT = SECOND;
const SHARE = 0.2;
const LONGEST_REST = SECOND / 2;

// Longer than the wait for a lock. Past it, a slow body or gateway holds up no other request.
const LONGEST_TURN = 3 * SECOND;

const refuse = defineRefusals({
  tooManyAtOnce: {
    status: 429,
    en: `Too many requests at once: up to ${MOST_WAITING} can wait. Try again in a moment.`,
    de: `Zu viele Anfragen gleichzeitig: Bis zu ${MOST_WAITING} können warten. Versuche es gleich noch einmal.`,
  },
});

/**
 * Returns `takeTurn(client)`, which resolves to a function that ends the turn. Each client has a
 * queue of its own, so none holds more than a few of the database's connections. Where rate limits
 * are on, a greedy one gets one turn at a time and, while others are about, rests after each.
 */
export function createFairTurns(settings, now = () => performance.now()) {
  const queues = new Map();
  let latest = {};
  let latestOfAnother = {};

  const debtOf = ({ debt, since }) => Math.max(0, debt - SHARE * (now() - since));

  function hasCompany(client) {
    const { at } = latest.client === client ? latestOfAnother : latest;
    return now() - at < SECOND;
  }

  function wakeIn(queue, delay, wake) {
    queue.timer = setTimeout(wake, delay).unref();
  }

  function advance(queue) {
    clearTimeout(queue.timer);
    const { client, waiting } = queue;
    if (waiting.length === 0) {
      queue.isFlooding = false;
      if (queue.running > 0) return;
      return wakeIn(queue, SECOND + debtOf(queue) / SHARE, () => queues.delete(client));
    }
    queue.isFlooding ||= waiting.length > GREEDY_QUEUE;
    const isGreedy = settings.rateLimits && (queue.isFlooding || debtOf(queue) > GREEDY_DEBT);
    if (queue.running >= (isGreedy ? 1 : TURNS_AT_ONCE)) return;
    const rest = isGreedy && hasCompany(client) ? queue.restedAt - now() : 0;
    if (rest > 0) return wakeIn(queue, rest, () => advance(queue));
    waiting.shift()(begin(queue));
    advance(queue);
  }

  function begin(queue) {
    const start = now();
    const lapse = setTimeout(end, LONGEST_TURN).unref();
    let hasEnded = false;
    queue.running += 1;

    function end() {
      if (hasEnded) return;
      hasEnded = true;
      clearTimeout(lapse);
      const took = now() - start;
      queue.debt = Math.min(debtOf(queue) + took, 2 * GREEDY_DEBT);
      queue.since = now();
      queue.restedAt = now() + Math.min(took / SHARE - took, LONGEST_REST);
      queue.running -= 1;
      advance(queue);
    }
    return end;
  }

  return async (client) => {
    if (!queues.has(client)) {
      queues.set(client, { client, waiting: [], running: 0, debt: 0, since: now(), restedAt: 0 });
    }
    const queue = queues.get(client);
    if (settings.rateLimits && queue.waiting.length >= MOST_WAITING) throw refuse.tooManyAtOnce();
    if (latest.client !== client) latestOfAnother = latest;
    latest = { client, at: now() };
    return new Promise((resolve) => {
      queue.waiting.push(resolve);
      advance(queue);
    });
  };
}
