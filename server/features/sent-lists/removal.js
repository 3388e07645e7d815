import { sql } from 'kysely';
import { announceReceived } from './received.js';

/** A copy that was kept is the friend's own list by now, and stays. */
export async function takeDownSentList(context, id) {
  const { recipientId } = await context.db
    .deleteFrom('sentLists')
    .where('id', '=', id)
    .returning('recipientId')
    .executeTakeFirst();
  await announceReceived(context, recipientId);
}

/** A list that was reported and then dismissed keeps its entries until the operator has read them. */
export const emptyClosedLists = ({ db }) =>
  sql`
    delete from sent_list_entries using sent_lists sent
    where sent.id = sent_list_id and closed and not exists (
      select from reports where kind = 'list' and target_id = sent.id and state = 'open')`.execute(
    db,
  );
