import pLimit from 'p-limit';
import { isRefusal, retryDelay } from './retry.js';

// An entry that keeps crashing the server is set aside, so that it can't hold up the rest.
const CRASHES_BEFORE_GIVING_UP = 5;

/**
 * Unsent changes: each is stored first, then sent. Those of one lane go one at a time and in the
 * order made, and no lane waits for another. `storage` has `load()`, `write(entry)` and
 * `remove(id)`. `send(entry)` resolves once the server has the entry, and may be called again for
 * it. A refused entry stays, with its `refusal`, and is skipped. One that waits for another reason
 * than being offline has that as its `delay`.
 */
export async function createOutbox({ storage, send, onRefused, laneOf = () => '' }) {
  const listeners = new Set();
  let entries = (await storage.load()).sort((a, b) => a.order - b.order);
  const storing = pLimit(1);
  const lanes = new Map();
  let closed = false;
  const unstored = new Set();

  function setEntries(next) {
    entries = next;
    listeners.forEach((listener) => listener());
  }

  const drop = (id) => setEntries(entries.filter((entry) => entry.id !== id));

  const mark = (id, marks) =>
    setEntries(entries.map((entry) => (entry.id === id ? { ...entry, ...marks } : entry)));

  const inTurn = (write) => storing(() => closed || write());

  async function discard(id) {
    drop(id);
    await inTurn(() => storage.remove(id));
  }

  async function setRefusal(id, refusal) {
    mark(id, { refusal, delay: undefined });
    const marked = entries.find((entry) => entry.id === id);
    // Should the mark not be stored, the entry is only tried once more after a restart.
    if (marked) await inTurn(() => storage.write(marked)).catch(() => {});
  }

  /** Whether the entry is dealt with, so that the next may go. */
  async function deliver(entry, lane) {
    try {
      await send(entry);
      await discard(entry.id);
    } catch (error) {
      if (closed) return false;
      if (error.status === 500) lane.crashes += 1;
      const isFinal = isRefusal(error) || error.isFinal || lane.crashes >= CRASHES_BEFORE_GIVING_UP;
      if (!isFinal) {
        const delay = error.code && error.code !== 'offline' ? error.message : undefined;
        if (delay !== entry.delay) mark(entry.id, { delay });
        return false;
      }
      const refusal = { code: error.code, message: error.message };
      await setRefusal(entry.id, refusal);
      onRefused?.({ ...entry, refusal });
    }
    lane.failures = lane.crashes = 0;
    return true;
  }

  async function flushLane(name) {
    if (!lanes.has(name)) lanes.set(name, { sending: false, failures: 0, crashes: 0 });
    const lane = lanes.get(name);
    if (lane.sending) return;
    lane.sending = true;
    clearTimeout(lane.retryTimer);
    for (;;) {
      const next = entries.find((entry) => !entry.refusal && laneOf(entry) === name);
      if (closed || !next || unstored.has(next.id)) break;
      if (await deliver(next, lane)) continue;
      if (!closed) lane.retryTimer = setTimeout(() => flushLane(name), retryDelay(lane.failures++));
      break;
    }
    lane.sending = false;
  }

  const flush = () => Promise.all([...new Set(entries.map(laneOf))].map(flushLane));

  /** Resolves once the entry is stored, and rejects if it can't be. */
  async function add({ id, kind, payload }) {
    const order = Math.max(Date.now(), (entries.at(-1)?.order ?? 0) + 1);
    const entry = { id, kind, payload, order, createdAt: new Date().toISOString(), refusal: null };
    unstored.add(id);
    setEntries([...entries, entry]);
    try {
      await inTurn(() => storage.write(entry));
    } catch (error) {
      drop(id);
      throw error;
    } finally {
      unstored.delete(id);
      flushLane(laneOf(entry));
    }
  }

  async function close() {
    await inTurn(() => (closed = true));
    lanes.forEach(({ retryTimer }) => clearTimeout(retryTimer));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const retry = (id) => setRefusal(id, null).then(flush);

  return { entries: () => entries, subscribe, add, discard, retry, flush, close };
}
