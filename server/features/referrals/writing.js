import { sql } from 'kysely';
import { parseIdentifier, spellingsOf } from '#rules/identifier.js';
import { wholeReferral } from '#rules/input/referral.js';
import { limits } from '#rules/limits.js';
import { inTransaction } from '#server/database/transaction.js';
import { invalidInput } from '#server/http/errors.js';
import { requireUnchanged } from '#server/http/unchanged.js';
import { identifierHash, keyedHash } from '#server/core/hashes.js';
import { lockUser } from '#server/core/users.js';
import { referralWords } from '#server/core/words.js';
import { announceToAskers } from '#server/features/asks/answering.js';
import { savedTime } from '#server/features/saved/saved.js';
import { announceReferral } from './announce.js';
import { whoBarred } from './bars.js';
import { isShared, requireOwnReferral } from './own.js';
import { refuse } from './refusals.js';
import { sharingColumns } from './sharing.js';
import { verification } from './verification.js';

const CLAIM_CODE_LENGTH = 20;
const blank = { phone: null, website: null, note: '', text: '', hired: false };
const passedOn = ['name', 'category', 'phone', 'website'];
const seenByCircle = [...passedOn, 'state', 'text'];

export async function requireRoomForReferrals({ db }, author, more) {
  const { count } = await db
    .selectFrom('referrals')
    .select(sql`count(*)::int`.as('count'))
    .where('authorId', '=', author.id)
    .executeTakeFirst();
  if (count + more > limits.referrals) throw refuse.referralsFull();
}

async function newRow(context, author, id, { savedAt, copyOf }) {
  await requireRoomForReferrals(context, author, 1);
  return {
    id,
    authorId: author.id,
    savedAt: savedTime(context, author, savedAt),
    copyOf,
    // Derived, so that a link already sent works again after Remove and Undo.
    claimCode: keyedHash(context, `claim ${author.id} ${id}`).slice(0, CLAIM_CODE_LENGTH),
  };
}

async function changedColumns(context, author, id, before, changes) {
  const merged = { ...blank, ...before, shared: Boolean(before && isShared(before)), ...changes };
  const { error } = wholeReferral.safeParse(merged);
  if (error) throw invalidInput(error);

  const { name, category, phone, website, note, text, hired, shared } = merged;
  const parsed = phone && parseIdentifier(phone);
  const identity = { id, authorId: author.id, number: parsed?.value ?? null, website };
  const columns = {
    ...{ name, category, phone, website, note, text, hired },
    number: identity.number,
    phoneHashes: (phone ? spellingsOf(parsed) : []).map((value) =>
      identifierHash(context, { value }),
    ),
    words: referralWords({ name, text }),
    barredBy: await whoBarred(context, identity),
  };
  const referral = { ...identity, ...columns, shared, isUnshared: changes.shared === false };
  return { ...columns, ...(await sharingColumns(context, author, referral, before)) };
}

/**
 * Makes a referral from `referralChanges`, or changes the fields that they name. Without
 * `mayCreate`, an edit never brings back what another device removed.
 */
export const saveReferral = (outer, user, id, input, { mayCreate = true } = {}) =>
  inTransaction(outer, async (context) => {
    const { onlyIfNew, was, ...changes } = input;
    const { db } = context;
    // Every write to a referral holds its author, so limits and bars see each in turn.
    const author = await lockUser(context, user.id);
    const before = await db
      .selectFrom('referrals')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (before ? before.authorId !== author.id : !mayCreate) throw refuse.referralGone();
    if (before && onlyIfNew) return requireOwnReferral(context, author, id);
    if (before) requireUnchanged({ ...before, shared: isShared(before) }, was, changes);

    const columns = await changedColumns(context, author, id, before, changes);
    const write = before
      ? db.updateTable('referrals').set(columns).where('id', '=', id)
      : db
          .insertInto('referrals')
          .values({ ...(await newRow(context, author, id, changes)), ...columns })
          .onConflict((conflict) => conflict.column('id').doNothing());
    await write.execute();
    await verification.recheck(context, author.id, { justPostedId: id });

    const referral = await requireOwnReferral(context, author, id);
    const toCircle =
      before?.state === 'verified' && seenByCircle.some((key) => before[key] !== referral[key]);
    await announceReferral(context, referral, { toCircle });
    if (before && passedOn.some((key) => before[key] !== referral[key])) {
      await announceToAskers(context, referral);
    }
    return referral;
  });

export const removeReferral = (outer, user, id, { was } = {}) =>
  inTransaction(outer, async (context) => {
    await lockUser(context, user.id);
    await announceToAskers(context, { id, authorId: user.id });
    const removed = await context.db
      .deleteFrom('referrals')
      .where((where) => where.and({ id, authorId: user.id }))
      .returningAll()
      .executeTakeFirst();
    if (!removed) return;
    requireUnchanged({ ...removed, shared: isShared(removed) }, was);
    await announceReferral(context, removed, { toCircle: removed.live });
  });
