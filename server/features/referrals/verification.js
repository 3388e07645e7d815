import { sql } from 'kysely';
import { notifyUser } from '#server/core/notify.js';
import { defineVerification } from '#server/core/verification.js';
import { joinOpenAsks } from '#server/features/asks/answering.js';
import { announceReferral } from './announce.js';
import { checks } from './checks.js';

export const verification = defineVerification({
  ...checks,
  async onVerified(context, referral, { hasWaited }) {
    await announceReferral(context, referral, { toCircle: true });
    await joinOpenAsks(context, referral.authorId, { referralId: referral.id });
    if (!hasWaited) return;
    await notifyUser(context, referral.authorId, {
      kind: 'recommendations',
      event: 'referralVerified',
      referralId: referral.id,
    });
  },
});

/** For an author who has just verified a number, which may be one that they had shared. */
export async function recheckReferrals(context, authorId) {
  const ofThemselves = await context.db
    .updateTable('referrals')
    .set({ state: 'private' })
    .where('authorId', '=', authorId)
    .where('state', '<>', 'private')
    .where(sql`(select phone_hash from users where id = ${authorId}) = any(phone_hashes)`)
    .returning(['id', 'authorId'])
    .execute();
  for (const referral of ofThemselves) {
    await announceReferral(context, referral, { toCircle: true });
  }
  await verification.recheck(context, authorId);
}
