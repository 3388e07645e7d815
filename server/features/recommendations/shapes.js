import { z } from 'zod';
import { personShape } from '#server/core/user-shapes.js';
import { pendingFields } from '#server/core/verification.js';
import { relationShape } from '#server/features/discovery/shapes.js';

export const recommendationShape = z.object({
  id: z.string(),
  authorId: z.string(),
  professionalId: z.string(),
  serviceName: z.string(),
  text: z.string(),
  hired: z.boolean(),
  state: z.enum(['pending', 'verified', 'rejected', 'withdrawn']),
  createdAt: z.date(),
  author: personShape,
  ...relationShape,
  evidence: z.object({ hired: z.boolean(), chatted: z.boolean(), acceptedQuote: z.boolean() }),
  takenDown: z.boolean(),
  ...pendingFields,
});
