import { z } from 'zod';
import { notificationSwitches } from '#rules/input/account.js';

export const personShape = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});

export const userShape = personShape.extend({
  authId: z.string(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  homeLabel: z.string().nullable(),
  createdAt: z.date(),
  status: z.enum(['active', 'deleting', 'deleted']),
  deletionRequestedAt: z.date().nullable(),
  erasedBy: z.date().nullable(),
  phoneVerified: z.boolean(),
  findableByPhone: z.boolean(),
  onboarded: z.boolean(),
  professionalId: z.string().nullable(),
  notifications: notificationSwitches,
});
