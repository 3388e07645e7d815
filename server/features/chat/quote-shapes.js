import { z } from 'zod';
import { fromMinorUnits } from '#rules/money.js';
import { quoteExpiry, quoteState } from '#rules/quotes.js';

export const quoteShape = z.object({
  id: z.string(),
  conversationId: z.string(),
  description: z.string(),
  amount: z.number(),
  currency: z.string(),
  validDays: z.number(),
  state: z.enum(['sent', 'accepted', 'declined', 'expired']),
  withdrawn: z.boolean().describe('The professional ended it early. Its state is then expired.'),
  createdAt: z.date(),
  expiresAt: z.date(),
});

/** Expiry is worked out on every read, so it never waits for a sweep. */
export function presentQuote({ amountMinor, ...row }, now) {
  const quote = {
    ...row,
    amount: fromMinorUnits(amountMinor, row.currency),
    expiresAt: quoteExpiry(row.createdAt, row.validDays),
  };
  const withdrawn = row.state === 'withdrawn';
  return { ...quote, withdrawn, state: withdrawn ? 'expired' : quoteState(quote, now) };
}
