import { z } from 'zod';
import { id } from '#rules/input/id.js';

export { id };
export const idParams = z.object({ id });
export const done = z.object({ ok: z.literal(true) });

export const errorShape = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
