import { DAY } from './time.js';

// What a visitor types on a link page waits in the browser's local storage, as `{ fields, at }`,
// for the app's screen of the same path.

export const HANDOVER_LIFE = DAY;

export const handoverKey = (path) => `handover:${path}`;

/** The fields in a stored value, or null once they are too old to offer to whoever signs in. */
export const handedFields = (stored, now) =>
  stored && now - stored.at < HANDOVER_LIFE ? stored.fields : null;
