import { sql } from 'kysely';
import { newestFirst } from '#server/database/newest-first.js';
import { person } from '#server/core/users.js';
import { defineVerification, pendingDetails } from '#server/core/verification.js';
import { viewerOf } from '#server/core/viewer.js';
import { checks } from './checks.js';
import { refuse } from './refusals.js';

const MOST_CLAIMANTS = 10;
const verification = defineVerification(checks);

export const isShared = ({ state }) => state === 'pending' || state === 'verified';

/** The open claims on these referrals by profiles that their author can see, earliest first. */
export const claimsOn = ({ db }, author, referralIds) =>
  db
    .selectFrom('referralClaims as claim')
    .innerJoin('professionals as p', 'p.id', 'claim.professionalId')
    .innerJoin('users as owner', 'owner.id', 'p.userId')
    .select(['claim.referralId', 'claim.state', 'p.id', 'p.category', 'p.areaLabel'])
    .select(['p.userId', 'owner.displayName', 'owner.photoId'])
    .where('claim.referralId', '=', sql`any(${referralIds}::uuid[])`)
    .where('claim.state', 'in', ['claimed', 'offered'])
    .where(viewerOf(author).seesProfessional)
    .orderBy('claim.createdAt')
    .orderBy('claim.professionalId')
    .execute();

const describeClaimant = (claim) => ({
  ...claim,
  ...person(claim),
  confirmedByFriend: claim.state === 'offered',
});

const selectOwn = (context, author) =>
  context.db
    .selectFrom('referrals as r')
    .innerJoin('users as author', 'author.id', 'r.authorId')
    .selectAll('r')
    .select(['author.createdAt as authorSince', verification.waitingFor(context).as('waitingFor')])
    .where('r.authorId', '=', author.id);

async function read(context, author, query) {
  const rows = await query.execute();
  const ids = rows.map(({ id }) => id);
  const claims = ids.length > 0 ? await claimsOn(context, author, ids) : [];
  return rows.map(({ spamReason, waitingFor, ...row }) => {
    const claimants = claims.filter(({ referralId }) => referralId === row.id);
    return {
      ...row,
      ...(row.state === 'pending' &&
        pendingDetails({ ...row, spamReason, waitingFor, postedAt: row.sharedAt })),
      shared: isShared(row),
      claimUrl: `${context.settings.publicUrl}/claim/${row.claimCode}`,
      professionalId: claimants[0]?.id ?? null,
      claimants: claimants.slice(0, MOST_CLAIMANTS).map(describeClaimant),
    };
  });
}

/** Newest first. `after` is `[savedAt, id]`. */
export const ownReferrals = (context, author, range) =>
  read(context, author, selectOwn(context, author).$call(newestFirst('r.savedAt', 'r.id', range)));

export const findOwnReferral = async (context, author, id) =>
  (await read(context, author, selectOwn(context, author).where('r.id', '=', id)))[0];

/** One of the author's referrals as a `referralShape`, or a 404. */
export async function requireOwnReferral(context, author, id) {
  const referral = await findOwnReferral(context, author, id);
  if (!referral) throw refuse.referralGone();
  return referral;
}
