import { DAY, later } from './time.js';

export const quoteExpiry = (createdAt, validDays) => later(createdAt, validDays * DAY);

/** Only an undecided quote expires, and only once its last moment has passed. */
export const quoteState = ({ state, expiresAt }, now) =>
  state === 'sent' && new Date(expiresAt) < now ? 'expired' : state;

/** The state in people's words, where one that was ended early is 'withdrawn'. */
export const quoteStanding = (quote, now) => {
  if (quote.withdrawn) return 'withdrawn';
  return now ? quoteState(quote, now) : quote.state;
};

/** Whether its price can still be had. */
export const quoteStands = (quote, now) => ['sent', 'accepted'].includes(quoteStanding(quote, now));
