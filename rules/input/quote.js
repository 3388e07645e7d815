import { z } from 'zod';
import { limits } from '../limits.js';
import { currency, exactInCurrency } from './professional.js';
import { text } from './text.js';

export const quoteInput = z
  .object({
    // Made by the sender, so that a retry after a lost answer sends no second quote.
    id: z.guid().toLowerCase().optional(),
    description: text({ min: 1, max: limits.quoteDescription }),
    amount: z.number().gt(0).max(limits.amount),
    currency,
    validDays: z.int().min(limits.quoteValidDays.min).max(limits.quoteValidDays.max),
  })
  .superRefine(exactInCurrency('amount'));
