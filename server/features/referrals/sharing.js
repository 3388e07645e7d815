import { requireOnboarded } from '#server/core/users.js';
import { announceReferral } from './announce.js';
import { isShared } from './own.js';
import { refuse } from './refusals.js';
import { verification } from './verification.js';

/** A friend counts once for a number, so a new referral of it makes the earlier one private. */
async function replaceEarlier(context, { authorId, id, number }) {
  const earlier = await context.db
    .selectFrom('referrals')
    .select(['id', 'authorId', 'state'])
    .where((where) => where.and({ authorId }).and('number', '=', number).and('id', '<>', id))
    .where('state', 'in', ['pending', 'verified'])
    .executeTakeFirst();
  if (!earlier) return;
  await context.db
    .updateTable('referrals')
    .set({ state: 'private' })
    .where('id', '=', earlier.id)
    .execute();
  await announceReferral(context, earlier, { toCircle: earlier.state === 'verified' });
}

/**
 * The columns that say whether `referral` is shared, given the row as it was `before`.
 * New words are judged again; any other edit keeps the state and the place in friends' lists.
 */
export async function sharingColumns(context, author, referral, before) {
  if (!referral.shared) {
    const staysRejected = before?.state === 'rejected' && !referral.isUnshared;
    return { state: staysRejected ? 'rejected' : 'private' };
  }
  requireOnboarded(author);
  if (referral.barredBy === 'professional') throw refuse.askedToBeRemoved();
  if (referral.phoneHashes.includes(author.phoneHash)) throw refuse.ownNumber();
  await replaceEarlier(context, referral);

  const wasTakenDown = referral.barredBy === 'operator';
  if (before && isShared(before) && before.text === referral.text && !wasTakenDown) {
    return { state: before.state };
  }
  return {
    state: 'pending',
    sharedAt: context.clock.now(),
    ...(await verification.judgeText(context, author.id, referral.text, {
      exceptId: referral.id,
      wasTakenDown,
    })),
  };
}
