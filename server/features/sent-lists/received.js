import { sql } from 'kysely';
import { events } from '#rules/events.js';
import { newestFirst } from '#server/database/newest-first.js';
import { prepared } from '#server/database/prepared.js';
import { afterCommit } from '#server/database/transaction.js';
import { reachableBy } from '#server/core/blocks.js';
import { person } from '#server/core/users.js';
import { viewerOf } from '#server/core/viewer.js';
import { loadCards } from '#server/features/discovery/cards.js';
import { inTurn } from '#server/features/saved/saved.js';
import { refuse } from './refusals.js';

/** Selects the ids of those with whom a user can exchange lists. */
export const friendsOf = (db, user) =>
  db
    .selectFrom('friends')
    .innerJoin('users', 'users.id', 'friends.friendId')
    .select('users.id')
    .where('friends.userId', '=', user.id)
    .where(reachableBy(user.id));

/** `kept` says that the user's Saved has grown by more than is worth sending entry by entry. */
export const announceReceived = (context, userId, { kept = false } = {}) =>
  afterCommit(context, ({ realtime }) =>
    realtime.emit([userId], events.receivedListsChanged, { kept }),
  );

/** The entries of a sent list that the user may see. Every read of them starts here. */
export const visibleEntries = (db, user, sentListId) =>
  db
    .selectFrom('sentListEntries as entry')
    .leftJoin('professionals as p', 'p.id', 'entry.professionalId')
    .where('entry.sentListId', '=', sentListId)
    .where(sql`(entry.professional_id is null or ${viewerOf(user).seesProfessional})`);

/** The lists that wait for the user to keep or dismiss them. */
const waitingFor = (db, user) =>
  db
    .selectFrom('sentLists as sent')
    .where('sent.recipientId', '=', user.id)
    .where('sent.closed', '=', false)
    .where('sent.senderId', 'in', friendsOf(db, user));

export async function countReceived({ db }, user) {
  const { count } = await waitingFor(db, user)
    .modifyFront(prepared)
    .select(sql`count(*)::int`.as('count'))
    .executeTakeFirst();
  return count;
}

const selectReceived = ({ db }, user) =>
  waitingFor(db, user)
    .innerJoin('users as sender', 'sender.id', 'sent.senderId')
    .select(['sent.id', 'sent.name', 'sent.sentAt', 'sent.senderId'])
    .select(['sender.displayName', 'sender.photoId'])
    .select(
      visibleEntries(db, user, sql.ref('sent.id'))
        .select(sql`count(*)::int`.as('count'))
        .as('count'),
    );

const read = async (query) =>
  (await query.execute()).map((row) => ({ ...row, sender: person({ ...row, id: row.senderId }) }));

/** Newest first. `after` is `[sentAt, id]`. */
export const receivedLists = (context, user, range) =>
  read(selectReceived(context, user).$call(newestFirst('sent.sentAt', 'sent.id', range)));

export async function requireReceived(context, user, id) {
  const [list] = await read(selectReceived(context, user).where('sent.id', '=', id));
  if (!list) throw refuse.sentListUnknown();
  return list;
}

/** In the sender's order, with each professional as the user sees them. `after` is `[position]`. */
export async function receivedEntries(context, user, id, { count, after = [0] }) {
  await requireReceived(context, user, id);
  const entries = await visibleEntries(context.db, user, id)
    .selectAll('entry')
    .where('entry.position', '>', after[0])
    .orderBy('entry.position')
    .limit(count)
    .execute();
  const ids = entries.flatMap(({ professionalId }) => professionalId ?? []);
  const cards = ids.length > 0 ? await loadCards(context, viewerOf(user), ids) : [];
  return entries
    .map((entry) => ({
      ...entry,
      professional: cards.find((card) => card.id === entry.professionalId) ?? null,
      referral: entry.professionalId ? null : entry,
    }))
    .filter(({ professional, referral }) => professional || referral);
}

/** Ends a received list. The sender is not told, and `keptAs` is the list made from it. */
export const closeReceived = (outer, user, id, keptAs = null) =>
  inTurn(outer, user, async (context) => {
    const closed = await context.db
      .updateTable('sentLists')
      .set({ closed: true, keptAs })
      .where((where) => where.and({ id, recipientId: user.id, closed: false }))
      .returning('id')
      .executeTakeFirst();
    if (!closed) return;
    await announceReceived(context, user.id, { kept: keptAs !== null });
  });
