import { z } from 'zod';
import { limits } from '../limits.js';
import { id } from './id.js';
import { line } from './text.js';

const name = line({ min: 1, max: limits.listName });

const was = z
  .object({ name: z.string().optional() })
  .optional()
  .describe('What you last saw. If it has changed since, the answer is 409 changed_meanwhile.');

export const listNameInput = z.object({ name });

export const listInput = z.object({
  name,
  onlyIfNew: z.boolean().optional().describe('If true, a list that exists is left as it is.'),
  itemIds: z
    .array(id)
    .max(limits.saved + limits.referrals)
    .optional()
    .describe('What a new list starts with. Ids that are not in your Saved are passed over.'),
  createdAt: z.iso
    .datetime()
    .optional()
    .describe('When it was made on the device, for a list made offline or restored by Undo.'),
});

export const listEditInput = z.object({ name, was });

export const listRemovalInput = z.object({ was });

export const sendListInput = z.object({
  id: id.optional().describe('A UUID of your own makes the call safe to repeat.'),
  to: id.describe('The user id of a friend.'),
  withNotes: z.boolean().default(false),
});
