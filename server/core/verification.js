import { sql } from 'kysely';
import { z } from 'zod';
import { spamReason, textFingerprint } from '#rules/spam.js';
import { DAY, later } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { sha256 } from './hashes.js';
import { takeTurn } from './turns.js';

const TRUSTED_ACCOUNT_AGE = 7 * DAY;
const PENDING_LIFE = 30 * DAY;

/** What a response holds while a row is pending, when only its author sees it. */
export const pendingFields = {
  waitingFor: z.array(z.enum(['account', 'contact', 'text', 'alias'])).optional(),
  spamReason: z.enum(['link', 'contact', 'noise', 'pasted', 'taken-down']).nullish(),
  accountReadyAt: z.date().optional(),
  expiresAt: z.date().optional(),
};

export const pendingDetails = ({ waitingFor, spamReason, authorSince, postedAt }) => ({
  waitingFor,
  spamReason,
  accountReadyAt: later(authorSince, TRUSTED_ACCOUNT_AGE),
  expiresAt: later(postedAt, PENDING_LIFE),
});

/**
 * The checks that a user's word must pass before others see it, for a table with `id`, `author_id`,
 * `state`, `hired`, `fingerprint` and `spam_reason`. SQL here is over its row `r` and `author`.
 *
 *   postedAt     the column that the 30 days count from
 *   contact      holds if the author has dealt with the professional
 *   alias        holds unless another account of the author's stands in the way
 *   onVerified   `(context, row, { hasWaited })`; `hasWaited` is false for one just posted
 */
export function defineVerification({
  table,
  postedAt = 'createdAt',
  contact = sql`r.hired`,
  alias = sql`true`,
  onVerified,
}) {
  const rows = `${table} as r`;

  /** SQL for the list of checks that are yet to be passed. */
  const waitingFor = ({ clock }) => sql`array_remove(array[
    case when author.phone_hash is null and author.created_at > ${later(clock.now(), -TRUSTED_ACCOUNT_AGE)} then 'account' end,
    case when not (${contact}) then 'contact' end,
    case when r.spam_reason is not null then 'text' end,
    case when not (${alias}) then 'alias' end
  ], null)`;

  const isReady = (context) =>
    sql`(r.state = 'pending' and cardinality(${waitingFor(context)}) = 0)`;

  const verify = (outer, { id, mailboxHash }, hasWaited) =>
    inTransaction(outer, async (context) => {
      if (mailboxHash) await takeTurn(context, mailboxHash);
      const row = await context.db
        .updateTable(rows)
        .from('users as author')
        .set({ state: 'verified' })
        .whereRef('author.id', '=', 'r.authorId')
        .where('r.id', '=', id)
        .where(isReady(context))
        .returningAll('r')
        .executeTakeFirst();
      if (row) await onVerified(context, row, { hasWaited });
    });

  /** Verifies the pending rows that now pass every check: one author's, or everyone's. */
  async function recheck(context, authorId, { justPostedId } = {}) {
    const ready = await context.db
      .selectFrom(rows)
      .innerJoin('users as author', 'author.id', 'r.authorId')
      .select(['r.id', 'author.mailboxHash'])
      .where(isReady(context))
      .$if(Boolean(authorId), (query) => query.where('r.authorId', '=', authorId))
      .orderBy(`r.${postedAt}`)
      .execute();
    // One at a time, since each may take the place that an alias was about to take.
    for (const row of ready) await verify(context, row, row.id !== justPostedId);
  }

  /** The columns that the spam filter sets. `exceptId` is the row that the text is for. */
  async function judgeText({ db }, authorId, text, { exceptId, wasTakenDown = false } = {}) {
    const distinctive = textFingerprint(text);
    const fingerprint = distinctive && sha256(distinctive);
    if (wasTakenDown) return { fingerprint, spamReason: 'taken-down' };
    const twin =
      fingerprint &&
      (await db
        .selectFrom(table)
        .select('id')
        .where((where) => where.and({ authorId, fingerprint }))
        .where('state', 'in', ['pending', 'verified'])
        .$if(Boolean(exceptId), (query) => query.where('id', '<>', exceptId))
        .executeTakeFirst());
    return { fingerprint, spamReason: spamReason(text) ?? (twin ? 'pasted' : null) };
  }

  // In this order, so that one whose account came of age while the server was off is not rejected.
  async function sweep(context) {
    await recheck(context);
    await context.db
      .updateTable(table)
      .set({ state: 'rejected' })
      .where('state', '=', 'pending')
      .where(postedAt, '<=', later(context.clock.now(), -PENDING_LIFE))
      .execute();
  }

  return { waitingFor, recheck, judgeText, sweep };
}
