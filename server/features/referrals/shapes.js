import { z } from 'zod';
import { line } from '#rules/input/text.js';
import { referredShape } from '#server/core/professional-shapes.js';
import { personShape } from '#server/core/user-shapes.js';
import { pendingFields } from '#server/core/verification.js';

export const codeParams = z.object({ code: line({ max: 100 }).toLowerCase() });

const claimantShape = personShape.extend({
  category: z.string(),
  areaLabel: z.string(),
  confirmedByFriend: z.boolean().describe('The friend whose entry this copies has confirmed them.'),
});

export const referralShape = referredShape.extend({
  note: z.string(),
  savedAt: z.date(),
  copyOf: z.string().nullable(),
  shared: z.boolean(),
  text: z.string(),
  hired: z.boolean(),
  state: z.enum(['private', 'pending', 'verified', 'rejected']),
  ...pendingFields,
  barredBy: z
    .enum(['professional', 'operator'])
    .nullable()
    .describe('Who ended its sharing: by "Remove me", or by a take-down.'),
  claimCode: z.string(),
  claimUrl: z.string(),
  professionalId: z.string().nullable().describe('The first of the claimants.'),
  claimants: z.array(claimantShape).describe('Profiles that say it is them, by profile id.'),
});

export const circleReferralShape = referredShape.extend({
  circleCount: z.int(),
  sharedAt: z.date(),
  referrers: z
    .array(
      personShape.extend({
        referralId: z.string(),
        name: z.string().describe('The name that this friend entered.'),
        town: z.string().nullable(),
        text: z.string(),
        sharedAt: z.date(),
      }),
    )
    .describe('The friends who share this number, newest first.'),
});

export const claimShape = referredShape.omit({ id: true }).extend({
  authorFirstName: z.string(),
  text: z.string().nullable(),
  isOwn: z.boolean(),
  claimed: z.boolean().describe('Whether your profile has claimed it.'),
});
