import { DAY } from '#rules/time.js';
import { quotaLeft, quotaUsed, spendQuota } from '#server/core/quotas.js';
import { inTransaction } from '#server/database/transaction.js';
import { codeHash, codeKey, subjectsOf } from './code-keys.js';
import { refuse } from './refusals.js';

const TRIES_PER_CODE = 5;

const misses = (name, limit) => ({ name, limit, window: DAY });
const missesByAddress = misses('wrong codes by address', 100);
const missesByPair = misses('wrong codes by pair', 20);
const missesByTarget = misses('wrong codes', 50);
// The rest of those 50 is kept for each address's first tries, so that a few cannot use them up.
const FIRST_TRIES = 2;
const laterMisses = misses('later wrong codes', 23);
// Fewer than a code's tries, so that no address can wear out the code that another asked for.
const missesAsStranger = misses("wrong tries at another's code", 3);

/** The caller's own code, and the newest: a phone may change networks while a code is on its way. */
async function codesToTry(context, { askerHash, ...shared }, pair) {
  const mayTryOthers = (await quotaLeft(context, missesAsStranger, pair)) > 0;
  const live = await context.db
    .selectFrom('oneTimeCodes')
    .selectAll()
    .where((where) => where.and(shared))
    .where('expiresAt', '>', context.clock.now())
    .where('wrongTries', '<', TRIES_PER_CODE)
    .orderBy('expiresAt', 'desc')
    .forUpdate()
    .execute();
  return live.filter((sent, at) => sent.askerHash === askerHash || (at === 0 && mayTryOthers));
}

async function missQuotasFor(context, { target, network, pair }) {
  if (!context.settings.rateLimits) return [];
  const isLater = (await quotaUsed(context, missesByPair, pair)) >= FIRST_TRIES;
  return [
    [missesByAddress, network],
    [missesByPair, pair],
    [missesByTarget, target],
    ...(isLater ? [[laterMisses, target]] : []),
  ];
}

async function judgeCode(context, attempt) {
  const { db } = context;
  const { pair } = subjectsOf(attempt);
  const missQuotas = await missQuotasFor(context, subjectsOf(attempt));
  for (const [quota, subject] of missQuotas) {
    if ((await quotaLeft(context, quota, subject)) <= 0) return refuse.tooManyWrongCodes();
  }

  const key = codeKey(context, attempt);
  const tried = await codesToTry(context, key, pair);
  if (tried.length === 0) return refuse.codeExpired();
  const { askerHash, ...shared } = key;
  const forIdentifier = (where) => where.and(shared);
  const typed = codeHash(context, attempt.identifier, attempt.code);
  if (tried.some((sent) => sent.codeHash === typed)) {
    await db.deleteFrom('oneTimeCodes').where(forIdentifier).execute();
    return null;
  }

  const askers = tried.map((sent) => sent.askerHash);
  await db
    .updateTable('oneTimeCodes')
    .set((row) => ({ wrongTries: row('wrongTries', '+', 1) }))
    .where(forIdentifier)
    .where('askerHash', 'in', askers)
    .execute();
  if (askers.some((asker) => asker !== askerHash)) missQuotas.push([missesAsStranger, pair]);
  for (const [quota, subject] of missQuotas) await spendQuota(context, quota, subject);
  return refuse.codeWrong();
}

/**
 * Uses up the code of `{ identifier, purpose, code, ip }`, or throws. A wrong try is committed
 * before the refusal is thrown.
 */
export async function redeemCode(outer, attempt) {
  const refusal = await inTransaction(outer, (context) => judgeCode(context, attempt));
  if (refusal) throw refusal;
}
