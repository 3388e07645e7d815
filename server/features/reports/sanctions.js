import { announceFeedChange } from '#server/core/announce.js';
import {
  announceDeparture,
  announceHidden,
  announceToAcquaintances,
} from '#server/core/departures.js';
import { endSessionsOf } from '#server/core/sessions.js';
import { lockUser } from '#server/core/users.js';
import { inTransaction } from '#server/database/transaction.js';
import { requestDeletion } from '#server/features/deletion/request.js';
import { OperatorError } from '#server/operator-error.js';

async function requireAccount(context, userId) {
  const user = await lockUser(context, userId);
  if (!user) throw new OperatorError(`There is no account ${userId}.`);
  if (!['active', 'suspended'].includes(user.status)) {
    throw new OperatorError(`Account ${userId} has asked to be deleted, and is hidden already.`);
  }
  return user;
}

const setStatus = ({ db }, userId, status) =>
  db.updateTable('users').set({ status }).where('id', '=', userId).execute();

/** Its status alone hides the account, its profile and its recommendations from everyone. */
export const suspendAccount = (outer, { userId }) =>
  inTransaction(outer, async (context) => {
    const { displayName } = await requireAccount(context, userId);
    await setStatus(context, userId, 'suspended');
    await endSessionsOf(context, userId);
    await announceDeparture(context, userId);
    return { displayName };
  });

export const restoreAccount = (outer, { userId }) =>
  inTransaction(outer, async (context) => {
    const { displayName } = await requireAccount(context, userId);
    await setStatus(context, userId, 'active');
    await announceToAcquaintances(context, userId);
    return { displayName };
  });

/** A suspended person cannot sign in to ask for this themselves. */
export const deleteSuspendedAccount = (outer, { userId }) =>
  inTransaction(outer, async (context) => {
    const user = await requireAccount(context, userId);
    if (user.status !== 'suspended') {
      throw new OperatorError('Only a suspended account can be deleted here.');
    }
    await setStatus(context, userId, 'active');
    await requestDeletion(context, user);
    return { displayName: user.displayName };
  });

async function changeProfile(context, match, columns) {
  const profile = await context.db
    .updateTable('professionals')
    .set(columns)
    .where((where) => where.and(match))
    .returning(['userId', 'slug'])
    .executeTakeFirst();
  if (!profile) throw new OperatorError('That account has no professional profile.');
  await announceToAcquaintances(context, profile.userId);
  await announceFeedChange(context, profile.userId);
  if (columns.takenDown) await announceHidden(context, profile.userId);
  return { slug: profile.slug };
}

const takenDown = { takenDown: true, published: false };

export const takeDownProfile = (context, id) => changeProfile(context, { id }, takenDown);

export const takeDownProfileOf = (context, { userId }) =>
  changeProfile(context, { userId }, takenDown);

/** Lets the owner publish again. */
export const restoreProfileOf = (context, { userId }) =>
  changeProfile(context, { userId }, { takenDown: false });

/** The file turns private at once, and goes with the next sweep of unattached uploads. */
export async function takeDownPhoto({ db }, id) {
  await db.updateTable('users').set({ photoId: null }).where('photoId', '=', id).execute();
  await db.deleteFrom('galleryImages').where('mediaId', '=', id).execute();
}
