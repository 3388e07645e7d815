import { keyedHash } from '#server/core/hashes.js';
import { lockUser } from '#server/core/users.js';
import { announceToAskers } from '#server/features/asks/answering.js';
import { announceReferral } from './announce.js';

// A bar outlives its referral, or deleting and entering it again would lift it. It binds one
// author only: they hold the link too, and could otherwise silence everyone about any number.
const keysOf = (context, { authorId, id, number, website }) =>
  [id, number, website]
    .filter(Boolean)
    .map((part) => keyedHash(context, `bar ${authorId} ${part}`));

/** 'professional' or 'operator' if either has ended this author's sharing of this person. */
export async function whoBarred(context, referral) {
  const bar = await context.db
    .selectFrom('referralBars')
    .select('barredBy')
    .where('key', 'in', keysOf(context, referral))
    .orderBy('barredBy', 'desc')
    .executeTakeFirst();
  return bar?.barredBy ?? null;
}

/** Ends the sharing of a referral, and of its author's others with that number or website. */
export async function bar(context, referral, barredBy) {
  const { db } = context;
  const { authorId, id, number, website } = referral;
  await db
    .insertInto('referralBars')
    .values(keysOf(context, referral).map((key) => ({ key, authorId, barredBy })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const alike = await db
    .selectFrom('referrals')
    .select(['id', 'authorId', 'state', 'barredBy'])
    .where('authorId', '=', authorId)
    .where((where) =>
      where.or([
        where('id', '=', id),
        where('number', '=', number),
        where('website', '=', website),
      ]),
    )
    .execute();
  for (const row of alike.filter((one) => one.barredBy !== 'professional')) {
    await announceToAskers(context, row);
    const isRejected = barredBy === 'operator' && row.state !== 'private';
    await db
      .updateTable('referrals')
      .set({ barredBy, state: isRejected ? 'rejected' : 'private' })
      .where('id', '=', row.id)
      .execute();
    await announceReferral(context, row, { toCircle: row.state === 'verified' });
  }
}

export async function takeDownReferral(context, id) {
  const referral = await context.db
    .selectFrom('referrals')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  await lockUser(context, referral.authorId);
  await bar(context, referral, 'operator');
}
