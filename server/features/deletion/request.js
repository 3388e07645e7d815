import { afterCommit, inTransaction } from '../../database/transaction.js';
import { announceCircleChange } from '../circle/pairs.js';

/** Signs the account out everywhere. Its status alone hides it from everyone else at once. */
export const requestDeletion = (outer, { id }) =>
  inTransaction(outer, async (context) => {
    const { db, clock } = context;
    await db
      .updateTable('users')
      .set({ status: 'deleting', deletionRequestedAt: clock.now() })
      .where((where) => where.and({ id, status: 'active' }))
      .execute();
    await db.deleteFrom('sessions').where('userId', '=', id).execute();

    const friends = await db
      .selectFrom('friends')
      .select('friendId')
      .where('userId', '=', id)
      .execute();
    await announceCircleChange(
      context,
      friends.map(({ friendId }) => friendId),
    );
    await afterCommit(context, ({ realtime }) => realtime.disconnect(id));
    return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  });
