import { sql } from 'kysely';
import { later } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { keyedHash } from './hashes.js';
import { takeTurn } from './turns.js';

const storedKey = (context, quota, subject) => keyedHash(context, `${quota.name} ${subject}`);

async function lockQuota(context, quota, subject) {
  const key = storedKey(context, quota, subject);
  await takeTurn(context, key);
  return key;
}

/**
 * What is left to `subject` of a quota `{ name, limit, window }` over a sliding window.
 * Inside a transaction, no other process can spend from it until the commit.
 */
export async function quotaLeft(context, quota, subject) {
  const key = await lockQuota(context, quota, subject);
  const { used } = await context.db
    .selectFrom('quotaUses')
    .select(sql`coalesce(sum(amount), 0)`.as('used'))
    .where('key', '=', key)
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirst();
  return quota.limit - used;
}

export const quotaUsed = async (context, quota, subject) =>
  quota.limit - (await quotaLeft(context, quota, subject));

/** Spends `amount` and returns true, or spends nothing and returns false. */
export const spendQuota = (outer, quota, subject, amount = 1) =>
  inTransaction(outer, async (context) => {
    if ((await quotaLeft(context, quota, subject)) < amount) return false;
    const expiresAt = later(context.clock.now(), quota.window);
    await context.db
      .insertInto('quotaUses')
      .values({ key: storedKey(context, quota, subject), amount, expiresAt })
      .execute();
    return true;
  });

/** Spends one of a quota that holds only where rate limits are on. True if the call may go on. */
export const withinRateLimit = async (context, quota, subject) =>
  !context.settings.rateLimits || spendQuota(context, quota, subject);

/** Gives back the newest use of a quota, for something that turned out not to happen. */
export const refundQuota = (outer, quota, subject) =>
  inTransaction(outer, async (context) => {
    const key = await lockQuota(context, quota, subject);
    await sql`delete from quota_uses where ctid = (
      select ctid from quota_uses where key = ${key} order by expires_at desc limit 1
    )`.execute(context.db);
  });
