import { sql } from 'kysely';
import { afterCommit, inTransaction } from '#server/database/transaction.js';
import { findUser } from '#server/core/users.js';
import { announceCircleChange } from '#server/core/announce.js';

/** Tells the open apps that may show the user in a circle, a chat or a Circle feed to reload. */
async function announceDeparture(context, id) {
  const { rows } = await sql`
    with recommenders as (
      select author_id from recommendations r join professionals p on p.id = professional_id
      where p.user_id = ${id} and live)
    select author_id as user_id from recommenders
    union select friend_id from friends join recommenders on user_id = author_id
    union select user_a from connections where user_b = ${id}
    union select user_b from connections where user_a = ${id}
    union select seeker_id from conversations where provider_id = ${id}
    union select provider_id from conversations where seeker_id = ${id}`.execute(context.db);
  await announceCircleChange(
    context,
    rows.map(({ userId }) => userId),
  );
}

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

    await afterCommit(context, ({ realtime }) => realtime.disconnect(id));
    await afterCommit(context, (committed) => announceDeparture(committed, id));
    return findUser(context, id);
  });
