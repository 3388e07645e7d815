import { sql } from 'kysely';
import { recommendationInput } from '#rules/input/recommendation.js';
import { limits } from '#rules/limits.js';
import { joinNotes } from '#rules/notes.js';
import { inTransaction } from '#server/database/transaction.js';
import { invalidInput } from '#server/http/errors.js';
import { announceFeedChange } from '#server/core/announce.js';
import { reachableBy } from '#server/core/blocks.js';
import { findUser, lockUser } from '#server/core/users.js';
import { moveAnswers } from '#server/features/asks/answering.js';
import { replaceInLists } from '#server/features/lists/lists.js';
import { recommend } from '#server/features/recommendations/writing.js';
import { announceSaved, saveProfessional } from '#server/features/saved/saved.js';
import { addClaim } from './claims.js';
import { claimsOn, requireOwnReferral } from './own.js';
import { refuse } from './refusals.js';
import { removeReferral } from './writing.js';

async function requireClaimed(context, author, id, professionalId) {
  await lockUser(context, author.id);
  const referral = await requireOwnReferral(context, author, id);
  const claimant = (await claimsOn(context, author, [id])).find(
    (claim) => !professionalId || claim.id === professionalId,
  );
  if (!claimant) throw refuse.notClaimed();
  return { referral, claimant };
}

/** Friends who copied this referral, or another friend's entry of the number that it showed them. */
async function offerToCopies(context, referral, claimant) {
  const owner = await findUser(context, claimant.userId);
  const copies = await context.db
    .selectFrom('referrals as r')
    .innerJoin('friends', 'friends.friendId', 'r.authorId')
    .innerJoin('users', 'users.id', 'r.authorId')
    .select(['r.id', 'r.authorId'])
    .where('friends.userId', '=', referral.authorId)
    .where('r.copyOf', 'is not', null)
    .where(sql`(r.copy_of = ${referral.id} or ${referral.live} and r.number = ${referral.number})`)
    .where('r.authorId', '<>', owner.id)
    .where(reachableBy(owner.id))
    .orderBy('r.id')
    .execute();
  for (const copy of copies) await addClaim(context, copy, { id: claimant.id, owner }, 'offered');
}

// The author may have saved the profile already, with a note of its own.
async function joinedNote({ db }, { authorId, note }, professionalId) {
  const saved = await db
    .selectFrom('savedPros')
    .select('note')
    .where((where) => where.and({ userId: authorId, professionalId }))
    .executeTakeFirst();
  const joined = joinNotes(saved?.note, note);
  if ([...joined].length > limits.savedNote) throw refuse.notesTooLong();
  return joined;
}

/** Ends a referral, and puts the profile wherever it stood. */
async function putInItsPlace(context, author, referral, claimant) {
  const row = await saveProfessional(context, author, claimant.id, {
    note: await joinedNote(context, referral, claimant.id),
    savedAt: referral.savedAt,
  });
  await replaceInLists(context, author, referral.id, claimant.id);
  await offerToCopies(context, referral, claimant);
  await moveAnswers(context, referral, claimant.id);
  await removeReferral(context, author, referral.id);
  return announceSaved(context, author, row);
}

/** "That is them": posts the referral's words as an ordinary recommendation. */
export const confirm = (outer, author, id, input) =>
  inTransaction(outer, async (context) => {
    const { referral, claimant } = await requireClaimed(context, author, id, input.professionalId);
    if (referral.barredBy === 'operator') throw refuse.referralTakenDown();
    const { data, error } = recommendationInput.safeParse({
      text: referral.text,
      hired: referral.hired,
      ...input,
      professionalId: claimant.id,
    });
    if (error) throw invalidInput(error);
    // First, or the spam filter would find the same words in the referral and call them pasted.
    await context.db
      .updateTable('referrals')
      .set({ state: 'private' })
      .where('id', '=', id)
      .execute();
    const recommendation = await recommend(context, author, data);
    await putInItsPlace(context, author, referral, claimant);
    if (referral.live) await announceFeedChange(context, author.id);
    return recommendation;
  });

/** The same swap in Saved, with nothing posted. */
export const swap = (outer, author, id, { professionalId }) =>
  inTransaction(outer, async (context) => {
    const { referral, claimant } = await requireClaimed(context, author, id, professionalId);
    return putInItsPlace(context, author, referral, claimant);
  });
