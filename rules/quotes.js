import { DAY, later } from './time.js';

export const quoteExpiry = (createdAt, validDays) => later(createdAt, validDays * DAY);

/** Only an undecided quote expires, and only once its last moment has passed. */
export const quoteState = ({ state, expiresAt }, now) =>
  state === 'sent' && new Date(expiresAt) < now ? 'expired' : state;
