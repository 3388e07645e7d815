import { limits } from '#rules/limits.js';
import { DAY, later } from '#rules/time.js';
import { afterCommit, inTransaction } from '#server/database/transaction.js';
import { hashColumn, identifierHash } from '#server/core/hashes.js';
import { findByIdentifier } from '#server/core/identities.js';
import { withinRateLimit } from '#server/core/quotas.js';
import { reachableBy } from '#server/core/blocks.js';
import { announceRequestChange } from '#server/core/announce.js';
import { notifyOf } from './notify.js';
import { countRequest, hasAsked, makeFriends } from './connections.js';
import { connectionOf, lockPair, pairOf } from './pairs.js';
import { refuse } from './refusals.js';

const lookupQuota = { name: 'look-ups', limit: limits.lookupsPerDay, window: DAY };

async function reachRecipient(context, sender, column, hash) {
  const recipient = await context.db
    .selectFrom('users')
    .select('id')
    .where(column, '=', hash)
    .$if(column === 'phoneHash', (query) => query.where('findableByPhone', '=', true))
    .where(reachableBy(sender.id))
    .executeTakeFirst();
  if (!recipient) return;
  const pair = pairOf(sender.id, recipient.id);
  await lockPair(context, pair);
  if (await hasAsked(context, pair, recipient.id))
    return makeFriends(context, sender, recipient.id);
  if ((await connectionOf(context, pair))?.state === 'accepted') return;
  await announceRequestChange(context, [recipient.id]);
  // Not awaited: the time that a push takes would show the sender that somebody is there.
  await afterCommit(context, (committed) => {
    notifyOf(committed, 'requested', sender, recipient.id);
  });
}

/** Asks whoever has this number or address. The answer holds what was typed, and if it is a friend's. */
export const sendLookup = (outer, user, identifier) =>
  inTransaction(outer, async (context) => {
    const column = hashColumn[identifier.kind];
    const holder = await findByIdentifier(context, { ...identifier, written: identifier.value });
    const hash = holder?.[column] ?? identifierHash(context, identifier);
    if (user[column] === hash) throw refuse.thatIsYou();
    // Connecting from contacts asks by number, and a whole address book may be asked in a day.
    if (identifier.kind === 'phone') await countRequest(context, user);
    else if (!(await withinRateLimit(context, lookupQuota, user.id))) {
      throw refuse.tooManyLookups();
    }
    const fresh = { closed: false, createdAt: context.clock.now() };
    const lookup = await context.db
      .insertInto('lookups')
      .values({ senderId: user.id, identifierHash: hash, typed: identifier.value, ...fresh })
      .onConflict((conflict) => conflict.columns(['senderId', 'identifierHash']).doUpdateSet(fresh))
      .returning(['id', 'typed', 'createdAt'])
      .executeTakeFirst();
    await reachRecipient(context, user, column, hash);
    // Asked either way, so that the time taken tells nothing.
    const connection = await connectionOf(context, pairOf(user.id, (holder ?? user).id));
    return {
      ...lookup,
      person: null,
      ...(connection?.state === 'accepted' && { connected: true }),
    };
  });

/** A look-up holds the address of someone who may never have joined, so it is not kept long. */
export const forgetOldLookups = ({ db, clock }) =>
  db
    .deleteFrom('lookups')
    .where('createdAt', '<=', later(clock.now(), -limits.lookupDays * DAY))
    .execute();
