import { z } from 'zod';
import { limits } from '../limits.js';
import { line, text } from './text.js';

const note = text({ max: limits.savedNote });

export const savedNoteInput = z.object({ note });

export const saveInput = z.object({
  note: note.nullish().describe('Left out, an existing note is kept.'),
  savedAt: z.iso
    .datetime()
    .optional()
    .describe('When it was saved on the device, for a save made offline or restored by Undo.'),
  knownAs: line({ max: limits.displayName })
    .optional()
    .describe('The name that the device had. Without it, an unpublished profile stays nameless.'),
});
