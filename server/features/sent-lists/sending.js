import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { notifyUser } from '#server/core/notify.js';
import { spendQuota } from '#server/core/quotas.js';
import { person } from '#server/core/users.js';
import { viewerOf } from '#server/core/viewer.js';
import { lockPair, pairOf } from '#server/features/circle/pairs.js';
import { requireList } from '#server/features/lists/lists.js';
import { announceReceived, friendsOf } from './received.js';
import { refuse } from './refusals.js';

const sending = { name: 'lists sent', limit: limits.listsSentPerDay, window: DAY };

/** Leaves out profiles that are closed to the sender, and referrals that may not be shared. */
const copyEntries = ({ db }, sender, { id, listId, withNotes }) =>
  sql`
    insert into sent_list_entries (sent_list_id, position, professional_id, referral_id,
      name, category, phone, number, website, note)
    select ${id}::uuid, row_number() over (order by coalesce(s.saved_at, r.saved_at) desc, p.id, r.id),
      p.id, r.id, r.name, r.category, r.phone, r.number, r.website,
      case when ${withNotes}::boolean then coalesce(s.note, r.note) else '' end
    from list_items item
    left join saved_pros s on s.user_id = item.owner_id and s.professional_id = item.professional_id
    left join professionals p on p.id = item.professional_id and ${viewerOf(sender).seesProfessional}
    left join referrals r on r.id = item.referral_id and r.barred_by is null
    where item.list_id = ${listId} and (p.id is not null or r.id is not null)
    returning position`.execute(db);

/** Sends a copy of a list to a friend, in place of an earlier copy that they have not kept. */
export const sendList = (outer, sender, listId, { id = randomUUID(), to, withNotes }) =>
  inTransaction(outer, async (context) => {
    const { db, clock } = context;
    await lockPair(context, pairOf(sender.id, to));
    const route = { listId, senderId: sender.id, recipientId: to };
    const repeated = await db
      .selectFrom('sentLists')
      .selectAll()
      .where((where) => where.and({ id, ...route }))
      .executeTakeFirst();
    if (repeated) return repeated;

    const { name } = await requireList(context, sender, listId);
    const isFriend = await friendsOf(db, sender).where('users.id', '=', to).executeTakeFirst();
    if (!isFriend) throw refuse.listOnlyForFriends();
    if (!(await spendQuota(context, sending, sender.id))) throw refuse.tooManyListsSent();

    await db
      .updateTable('sentLists')
      .set({ closed: true })
      .where((where) => where.and({ ...route, closed: false }))
      .execute();
    const sent = await db
      .insertInto('sentLists')
      .values({ id, ...route, name, sentAt: clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!sent) throw refuse.sentListUnknown();
    const { rows } = await copyEntries(context, sender, { id, listId, withNotes });
    if (rows.length === 0) throw refuse.nothingToSend();

    await announceReceived(context, to);
    await notifyUser(context, to, {
      kind: 'recommendations',
      event: 'list',
      from: person(sender),
      receivedListId: id,
    });
    return sent;
  });
