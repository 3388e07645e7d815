import { sql } from 'kysely';
import { firstName } from '#rules/first-name.js';
import { inTransaction } from '#server/database/transaction.js';
import { reachableBy } from '#server/core/blocks.js';
import { notifyUser } from '#server/core/notify.js';
import { lockUser, person } from '#server/core/users.js';
import { announceReferral } from './announce.js';
import { bar } from './bars.js';
import { isShared, requireOwnReferral } from './own.js';
import { refuse } from './refusals.js';

const withAuthor = (db) =>
  db
    .selectFrom('referrals as r')
    .innerJoin('users as author', 'author.id', 'r.authorId')
    .selectAll('r')
    .select('author.displayName')
    .where('author.status', '=', 'active');

/** The referral behind a claim link, with what the link shows of it; or undefined. */
export async function findByClaimCode({ db }, code, user) {
  const referral = await withAuthor(db)
    .where('claimCode', '=', code)
    .$if(Boolean(user), (query) => query.where(reachableBy(user.id, 'author')))
    .executeTakeFirst();
  if (!referral) return undefined;
  return {
    ...referral,
    authorFirstName: firstName(referral.displayName),
    // Words that the spam filter holds must not reach anyone by this way either.
    text: isShared(referral) && !referral.spamReason ? referral.text : null,
  };
}

async function requireClaimable(context, code, user) {
  const referral = await findByClaimCode(context, code, user);
  if (!referral || referral.barredBy === 'professional') throw refuse.claimUnknown();
  return referral;
}

const ownProfile = ({ db }, user) =>
  db
    .selectFrom('professionals')
    .select(['id', 'listed'])
    .where('userId', '=', user.id)
    .executeTakeFirst();

async function requirePublished(context, user) {
  const profile = await ownProfile(context, user);
  if (!profile?.listed) throw refuse.publishFirst();
  return profile;
}

/** Records that `professional` says a referral is them, and tells its author the first time. */
export async function addClaim(context, referral, professional, state = 'claimed') {
  const added = await context.db
    .insertInto('referralClaims')
    .columns(['referralId', 'professionalId', 'state', 'createdAt'])
    // The lock waits for a removal that is under way, which then leaves nothing to claim.
    .expression(
      sql`select id, ${professional.id}::uuid, ${state}, ${context.clock.now()}::timestamptz
        from referrals where id = ${referral.id} for key share`,
    )
    .onConflict((conflict) =>
      conflict
        .columns(['referralId', 'professionalId'])
        .doUpdateSet(({ ref }) => ({ state, createdAt: ref('excluded.createdAt') }))
        .where('referralClaims.state', '=', 'untold')
        .where('excluded.state', '<>', 'untold'),
    )
    .returning('referralId')
    .executeTakeFirst();
  if (!added || state === 'untold') return;
  await announceReferral(context, referral);
  await notifyUser(context, referral.authorId, {
    kind: 'recommendations',
    event: 'claimed',
    from: person(professional.owner),
    referralId: referral.id,
  });
}

/** What a claim link holds, for filling in a profile. */
export async function readClaim(context, user, code) {
  const referral = await requireClaimable(context, code, user);
  const claim = await context.db
    .selectFrom('referralClaims')
    .innerJoin('professionals as p', 'p.id', 'professionalId')
    .select('state')
    .where((where) => where.and({ referralId: referral.id, 'p.userId': user.id }))
    .where('state', '<>', 'untold')
    .executeTakeFirst();
  return { ...referral, isOwn: referral.authorId === user.id, claimed: Boolean(claim) };
}

export const claim = (outer, user, code) =>
  inTransaction(outer, async (context) => {
    const referral = await requireClaimable(context, code, user);
    if (referral.authorId === user.id) throw refuse.ownReferral();
    const { id } = await requirePublished(context, user);
    await addClaim(context, referral, { id, owner: user });
  });

/** "Remove me". Harmless if repeated. */
export const removeByClaimCode = (outer, code) =>
  inTransaction(outer, async (context) => {
    const found = await findByClaimCode(context, code);
    if (found) await lockUser(context, found.authorId);
    const referral = found && (await findByClaimCode(context, code));
    if (!referral) throw refuse.claimUnknown();
    await bar(context, referral, 'professional');
  });

/** The author's "That is not them". The same profile cannot ask again. */
export const declineClaim = (outer, author, id, professionalId) =>
  inTransaction(outer, async (context) => {
    await lockUser(context, author.id);
    const referral = await requireOwnReferral(context, author, id);
    await context.db
      .updateTable('referralClaims')
      .set({ state: 'declined' })
      .where((where) => where.and({ referralId: id, professionalId }))
      .where('state', '<>', 'untold')
      .execute();
    await announceReferral(context, referral);
    return requireOwnReferral(context, author, id);
  });

/** Shared referrals of a published professional's verified number that they were not asked about. */
async function unaskedOfNumber(context, user) {
  const profile = user.phoneHash && (await ownProfile(context, user));
  if (!profile?.listed) return { referrals: [] };
  const referrals = await withAuthor(context.db)
    .where(sql`r.live and r.phone_hashes @> array[${user.phoneHash}]`)
    .where(reachableBy(user.id, 'author'))
    .where(
      sql`not exists (select from referral_claims where referral_id = r.id and professional_id = ${profile.id})`,
    )
    .orderBy('r.id')
    .execute();
  return { profile, referrals };
}

export const isReferredByNumber = async (context, user) =>
  (await unaskedOfNumber(context, user)).referrals.length > 0;

export const answerForNumber = (outer, user, { tell }) =>
  inTransaction(outer, async (context) => {
    const { profile, referrals } = await unaskedOfNumber(context, user);
    for (const referral of referrals) {
      await addClaim(context, referral, { ...profile, owner: user }, tell ? 'claimed' : 'untold');
    }
  });
