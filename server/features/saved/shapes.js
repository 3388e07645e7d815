import { z } from 'zod';
import { id } from '#server/http/shapes.js';
import { profileShape } from '#server/features/professionals/profiles.js';

export const savedParams = z.object({ professionalId: id });

export const savedShape = z.object({
  userId: id,
  professionalId: id,
  note: z.string(),
  savedAt: z.date(),
  available: z.boolean(),
  professional: z
    .union([profileShape, profileShape.pick({ id: true, displayName: true, category: true })])
    .nullable()
    .describe('The profile. Unpublished, only its name and category; deleting or blocked, null.'),
});
