import { z } from 'zod';
import { personShape } from '#server/core/user-shapes.js';

export const connectionShape = z.object({
  id: z.string(),
  userA: z.string(),
  userB: z.string(),
  state: z.enum(['pending', 'accepted', 'declined', 'removed']),
  requestedBy: z.string(),
  createdAt: z.date(),
});

export const friendShape = connectionShape.extend({
  person: personShape,
  recommendationCount: z.number(),
});

/** A look-up that the user sent has `typed` and no `person`. */
export const requestShape = z.object({
  id: z.string(),
  person: personShape.nullable(),
  typed: z.string().nullable(),
  createdAt: z.date(),
});

export const ownInviteShape = z.object({ code: z.string(), url: z.string() });

export const invitationShape = z.object({
  person: personShape,
  relation: z.enum(['none', 'asked', 'connected', 'self']),
});
