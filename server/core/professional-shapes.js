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
