import { z } from 'zod';
import { priceUnits } from '#rules/money.js';

export const serviceShape = z.object({
  name: z.string(),
  price: z.number(),
  currency: z.string(),
  unit: z.enum(priceUnits),
});

export const profileFields = {
  bio: z.string(),
  services: z.array(serviceShape),
  socialLinks: z.array(z.object({ kind: z.string(), url: z.string() })),
  published: z.boolean(),
  publicUrl: z.string(),
};

/** Who a referral is about: all that may be passed on to someone else. */
export const referredShape = z.object({
  id: z.string(),
  name: z.string(),
  category: z.string(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
});
