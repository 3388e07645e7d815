import { limits } from '#rules/limits.js';
import { MINUTE, SECOND } from '#rules/time.js';
import { defineRefusals } from './refusals.js';

const refuse = defineRefusals({
  tooManyRequests: {
    status: 429,
    en: ({ perMinute, en }) =>
      `Too many ${en}: the limit is ${perMinute.toLocaleString('en')} a minute. Wait, then try again.`,
    de: ({ perMinute, de }) =>
      `Zu viele ${de}: Erlaubt sind ${perMinute.toLocaleString('de')} pro Minute. Warte kurz und versuche es erneut.`,
  },
});

const requests = { perMinute: limits.requestsPerMinute, en: 'requests', de: 'Anfragen' };
const messages = { perMinute: limits.messagesPerMinute, en: 'messages', de: 'Nachrichten' };
const downloads = { perMinute: limits.downloadsPerMinute, en: 'downloads', de: 'Downloads' };

/** What a route or socket event counts towards, as its option `meters`. The first is the default. */
export const meters = {
  request: [requests],
  message: [requests, messages],
  download: [downloads],
  none: [],
};

/**
 * Returns `count(client, meters)`, which throws at one too many in the client's minute. The
 * refusal holds the `meter` that ran out. Each process counts alone.
 */
export function createMetering({ clock, settings }) {
  const minutesByMeter = new Map();

  function minuteOf(client, meter, now) {
    if (!minutesByMeter.has(meter)) minutesByMeter.set(meter, new Map());
    const minutes = minutesByMeter.get(meter);
    // They end in the order in which they began.
    for (const [key, { endsAt }] of minutes) {
      if (endsAt > now) break;
      minutes.delete(key);
    }
    if (!minutes.has(client)) minutes.set(client, { count: 0, endsAt: now + MINUTE });
    return minutes.get(client);
  }

  return (client, counted = meters.request) => {
    if (!settings.rateLimits) return;
    const now = clock.now().getTime();
    for (const meter of counted) {
      const minute = minuteOf(client, meter, now);
      if (++minute.count <= meter.perMinute) continue;
      const retryAfter = Math.ceil((minute.endsAt - now) / SECOND);
      throw Object.assign(refuse.tooManyRequests(meter), { meter, retryAfter });
    }
  };
}
