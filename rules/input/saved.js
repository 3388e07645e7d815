import { z } from 'zod';
import { limits } from '../limits.js';
import { line, text } from './text.js';

const note = text({ max: limits.savedNote });

export const savedNoteInput = z.object({ note });

export const saveInput = z.object({
  note: note.nullish().describe('Left out, an existing note is kept.'),
  onlyIfNew: z.boolean().optional().describe('If true, an entry that exists keeps its note.'),
  savedAt: z.iso
    .datetime()
    .optional()
    .describe('When it was saved on the device, for a save made offline or restored by Undo.'),
  knownAs: line({ max: limits.displayName })
    .optional()
    .describe('The name that the device had. Without it, an unpublished profile stays nameless.'),
});

const was = z
  .object({ note: z.string().optional() })
  .optional()
  .describe('What you last saw. If it has changed since, the answer is 409 changed_meanwhile.');

export const savedEditInput = z.object({ note, was });

export const savedRemovalInput = z.object({ was });
