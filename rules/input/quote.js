import { z } from 'zod';
import { limits } from '../limits.js';
import { problem } from './describe.js';
import { id } from './id.js';
import { currency, exactInCurrency } from './professional.js';
import { text } from './text.js';

export const quoteInput = z
  .object({
    // Made by the sender, so that a retry after a lost answer sends no second quote.
    id: id.optional(),
    description: text({ min: 1, max: limits.quoteDescription }),
    amount: z.number().gt(0).max(limits.amount),
    currency,
    validDays: z.int().min(limits.quoteValidDays.min).max(limits.quoteValidDays.max),
  })
  .superRefine(exactInCurrency('amount'));

/** The same rules for a form's typed text. `readAmount` gives `{ amount }` or `{ error }`. */
export const quoteForm = (readAmount) =>
  z.unknown().transform((typed, check) => {
    const { amount, error: unreadable } = readAmount(typed.amount, typed.currency);
    const { data, error } = quoteInput.safeParse({
      ...typed,
      amount,
      validDays: Number(typed.validDays),
    });
    for (const issue of error?.issues ?? []) {
      const isUnreadable = unreadable && issue.path[0] === 'amount';
      check.addIssue(isUnreadable ? problem(unreadable, unreadable, issue.path) : issue);
    }
    return data;
  });
