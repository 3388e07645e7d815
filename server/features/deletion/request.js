import { inTransaction } from '#server/database/transaction.js';
import { findUser } from '#server/core/users.js';
import { announceDeparture } from '#server/core/departures.js';
import { endSessionsOf } from '#server/core/sessions.js';

/** Signs the account out everywhere. Its status alone hides it from everyone else at once. */
export const requestDeletion = (outer, { id }) =>
  inTransaction(outer, async (context) => {
    const { db, clock } = context;
    await db
      .updateTable('users')
      .set({ status: 'deleting', deletionRequestedAt: clock.now() })
      .where((where) => where.and({ id, status: 'active' }))
      .execute();
    await endSessionsOf(context, id);
    await announceDeparture(context, id);
    return findUser(context, id);
  });
