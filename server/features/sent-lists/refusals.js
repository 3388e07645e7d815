import { limits } from '#rules/limits.js';
import { defineRefusals } from '#server/http/refusals.js';

export const refuse = defineRefusals({
  sentListUnknown: {
    status: 404,
    en: 'This list is no longer available.',
    de: 'Diese Liste ist nicht mehr verfügbar.',
  },
  listOnlyForFriends: {
    status: 403,
    en: 'You can send a list only to someone in your circle.',
    de: 'Du kannst eine Liste nur an jemanden in deinem Kreis senden.',
  },
  nothingToSend: {
    status: 409,
    en: 'This list holds nobody who can be passed on.',
    de: 'In dieser Liste steht niemand, den du weitergeben kannst.',
  },
  tooManyListsSent: {
    status: 429,
    en: `You can send up to ${limits.listsSentPerDay} lists a day. Try again tomorrow.`,
    de: `Du kannst bis zu ${limits.listsSentPerDay} Listen am Tag senden. Versuche es morgen wieder.`,
  },
});
