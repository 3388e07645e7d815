import { sql } from 'kysely';
import { DAY, later } from '#rules/time.js';
import { announceVerified } from './announce.js';
import { chatted } from './evidence.js';

export const TRUSTED_ACCOUNT_AGE = 7 * DAY;
export const PENDING_LIFE = 30 * DAY;

/** SQL for the list of checks that the recommendation `r` by `author` has yet to pass. */
export const waitingFor = ({ clock }) => sql`array_remove(array[
  case when author.phone_hash is null and author.created_at > ${later(clock.now(), -TRUSTED_ACCOUNT_AGE)} then 'account' end,
  case when not (r.hired or ${chatted}) then 'contact' end,
  case when r.spam_reason is not null then 'text' end
], null)`;

/** Verifies the pending recommendations that now pass every check: one author's, or everyone's. */
export async function recheckPending(context, authorId, { justPostedId } = {}) {
  const verified = await context.db
    .updateTable('recommendations as r')
    .from('users as author')
    .set({ state: 'verified' })
    .whereRef('author.id', '=', 'r.authorId')
    .where('r.state', '=', 'pending')
    .$if(Boolean(authorId), (query) => query.where('r.authorId', '=', authorId))
    .where(sql`cardinality(${waitingFor(context)})`, '=', 0)
    .returning(['r.id', 'r.authorId', 'r.professionalId'])
    .execute();
  for (const recommendation of verified) {
    await announceVerified(context, recommendation, {
      hasWaited: recommendation.id !== justPostedId,
    });
  }
}

export const rejectExpired = ({ db, clock }) =>
  db
    .updateTable('recommendations')
    .set({ state: 'rejected' })
    .where('state', '=', 'pending')
    .where('createdAt', '<=', later(clock.now(), -PENDING_LIFE))
    .execute();
