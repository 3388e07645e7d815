import { INVITE_ALPHABET, INVITE_LENGTH } from '#rules/invite-code.js';
import { inTransaction } from '#server/database/transaction.js';
import { randomText } from '#server/random-text.js';
import { person } from '#server/core/users.js';
import { reachableBy } from '#server/core/blocks.js';
import { makeFriends, requestConnection } from './connections.js';
import { connectionOf, lockPair, pairOf, requireReachable } from './pairs.js';
import { refuse } from './refusals.js';

/** The user's invitation. With `renew` it gets a new code, and the old link stops working. */
export async function ownInvite({ db, settings }, user, { renew = false } = {}) {
  const { code } = await db
    .insertInto('invites')
    .values({ userId: user.id, code: randomText(INVITE_ALPHABET, INVITE_LENGTH) })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet(({ ref }) => ({ code: ref(renew ? 'excluded.code' : 'invites.code') })),
    )
    .returning('code')
    .executeTakeFirst();
  return { code, url: `${settings.publicUrl}/invite/${code}` };
}

async function requireInviter({ db }, user, code) {
  const inviter = await db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName', 'photoId'])
    .where('code', '=', code)
    .where(reachableBy(user.id))
    .executeTakeFirst();
  if (!inviter) throw refuse.inviteUnknown();
  return inviter;
}

function relationOf(user, inviter, connection) {
  if (inviter.id === user.id) return 'self';
  if (connection?.state === 'accepted') return 'connected';
  return connection?.state === 'pending' && connection.requestedBy === user.id ? 'asked' : 'none';
}

export async function readInvite(context, user, code) {
  const inviter = await requireInviter(context, user, code);
  const connection = await connectionOf(context, pairOf(user.id, inviter.id));
  return { person: person(inviter), relation: relationOf(user, inviter, connection) };
}

/**
 * An invitation is its owner's yes in advance, but only to a first meeting: someone who was
 * removed or declined cannot let themselves back in with the old link, and has to ask.
 */
export const acceptInvite = (outer, user, code) =>
  inTransaction(outer, async (context) => {
    const inviter = await requireInviter(context, user, code);
    const pair = pairOf(user.id, inviter.id);
    await lockPair(context, pair);
    await requireReachable(context, user, inviter.id);
    return (await connectionOf(context, pair))
      ? requestConnection(context, user, inviter.id)
      : makeFriends(context, user, inviter.id);
  });
