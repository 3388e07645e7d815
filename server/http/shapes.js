import { z } from 'zod';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const done = z.object({ ok: z.literal(true) });

export const errorShape = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
