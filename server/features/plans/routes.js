import { z } from 'zod';
import { line } from '#rules/input/text.js';
import { limits } from '#rules/limits.js';
import { storePlatforms, tiers } from '#rules/plans.js';
import { planOf, redeemReceipt } from './entitlements.js';

const planShape = z.object({
  tier: z.enum(tiers),
  expiresAt: z.date().nullable(),
  purchasesAvailable: z.boolean(),
});

const entitlementShape = z.object({
  userId: z.string(),
  productId: z.string(),
  platform: z.enum(storePlatforms),
  expiresAt: z.date(),
  active: z.boolean(),
});

export default async function planRoutes(app) {
  const { context } = app;

  app.get(
    '/me/plan',
    { schema: { summary: 'Your plan, and whether Plus is on sale', response: { 200: planShape } } },
    async ({ user }) => ({
      ...(await planOf(context, user.id)),
      purchasesAvailable: context.receipts.available,
    }),
  );

  app.post(
    '/entitlements/verify',
    {
      schema: {
        summary: "Turn a store's receipt into an entitlement",
        body: z.object({
          receipt: line({ min: 1, max: limits.jsonBodyBytes }),
          platform: z.enum(storePlatforms),
        }),
        response: { 200: entitlementShape },
      },
    },
    ({ user, body }) => redeemReceipt(context, user, body),
  );
}
