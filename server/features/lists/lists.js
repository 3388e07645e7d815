import { sql } from 'kysely';
import { events } from '#rules/events.js';
import { limits } from '#rules/limits.js';
import { listNamed } from '#rules/list-names.js';
import { newestFirst } from '#server/database/newest-first.js';
import { afterCommit } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { requireUnchanged } from '#server/http/unchanged.js';
import { inTurn, savedTime } from '#server/features/saved/saved.js';

const refuse = defineRefusals({
  listGone: {
    status: 404,
    en: 'This list no longer exists.',
    de: 'Diese Liste gibt es nicht mehr.',
  },
  listsFull: {
    status: 409,
    en: `You can have up to ${limits.lists} lists. Delete one first.`,
    de: `Du kannst bis zu ${limits.lists} Listen haben. Lösche zuerst eine.`,
  },
  itemNotSaved: {
    status: 404,
    en: 'A list can hold only what is in your Saved.',
    de: 'In eine Liste passt nur, was du dir gemerkt hast.',
  },
});

const itemIds = sql`array(
  select coalesce(professional_id, referral_id)::text from list_items
  where list_id = lists.id order by 1)`;

const selectOwn = ({ db }, user) =>
  db
    .selectFrom('lists')
    .select(['id', 'name', 'createdAt', itemIds.as('itemIds')])
    .where('ownerId', '=', user.id);

/** Newest first. `after` is `[createdAt, id]`. */
export const ownLists = (context, user, range) =>
  selectOwn(context, user)
    .$call(newestFirst('createdAt', 'id', range))
    .execute();

const findList = (context, user, id) =>
  selectOwn(context, user).where('id', '=', id).executeTakeFirst();

export async function requireList(context, user, id) {
  const list = await findList(context, user, id);
  if (!list) throw refuse.listGone();
  return list;
}

/** "Kitchen", or "Kitchen (2)" if the user has one, since the app finds a list by its name. */
export async function unusedName({ db }, user, wanted) {
  const lists = await db
    .selectFrom('lists')
    .select('name')
    .where('ownerId', '=', user.id)
    .execute();
  let name = wanted;
  for (let number = 2; listNamed(lists, name); number++) {
    const suffix = ` (${number})`;
    name =
      [...wanted]
        .slice(0, limits.listName - suffix.length)
        .join('')
        .trimEnd() + suffix;
  }
  return name;
}

const tellDevices = (context, user, id, row) =>
  afterCommit(context, ({ realtime }) => realtime.emit([user.id], events.listChanged, { id, row }));

/** Gives a list as it now stands, and sends it to its owner's devices. */
async function announceList(context, user, id) {
  const list = await requireList(context, user, id);
  await tellDevices(context, user, id, list);
  return list;
}

// The lock keeps an entry from being erased with its professional before it is in the list.
const insertItems = ({ db }, user, listId, ids) =>
  sql`
    with saved as (
      select professional_id from saved_pros
      where user_id = ${user.id} and professional_id = any(${ids}::uuid[]) for key share)
    insert into list_items (list_id, owner_id, professional_id, referral_id)
    select ${listId}::uuid, ${user.id}::uuid, * from (
      select professional_id, null::uuid from saved
      union all
      select null, id from referrals where author_id = ${user.id} and id = any(${ids}::uuid[])
    ) entries
    on conflict do nothing`.execute(db);

async function createList(context, user, id, { name, createdAt, itemIds: ids = [] }) {
  const { db } = context;
  const { count } = await db
    .selectFrom('lists')
    .select(sql`count(*)::int`.as('count'))
    .where('ownerId', '=', user.id)
    .executeTakeFirst();
  if (count >= limits.lists) throw refuse.listsFull();
  const created = await db
    .insertInto('lists')
    .values({ id, ownerId: user.id, name, createdAt: savedTime(context, user, createdAt) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw refuse.listGone();
  await insertItems(context, user, id, ids);
}

const setName = ({ db }, id, name) =>
  db.updateTable('lists').set({ name }).where('id', '=', id).execute();

/** Makes a list, or replaces its name whatever it was. */
export const saveList = (outer, user, id, input) =>
  inTurn(outer, user, async (context) => {
    const existing = await findList(context, user, id);
    if (existing && input.onlyIfNew) return existing;
    await (existing ? setName(context, id, input.name) : createList(context, user, id, input));
    return announceList(context, user, id);
  });

/** Never brings back a list that was deleted. */
export const renameList = (outer, user, id, { name, was }) =>
  inTurn(outer, user, async (context) => {
    requireUnchanged(await requireList(context, user, id), was, { name });
    await setName(context, id, name);
    return announceList(context, user, id);
  });

export const deleteList = (outer, user, id, { was }) =>
  inTurn(outer, user, async (context) => {
    const list = await findList(context, user, id);
    if (!list) return;
    requireUnchanged(list, was);
    await context.db.deleteFrom('lists').where('id', '=', id).execute();
    await tellDevices(context, user, id, null);
  });

export const addItem = (outer, user, id, itemId) =>
  inTurn(outer, user, async (context) => {
    await requireList(context, user, id);
    await insertItems(context, user, id, [itemId]);
    const list = await announceList(context, user, id);
    if (!list.itemIds.includes(itemId)) throw refuse.itemNotSaved();
    return list;
  });

export const removeItem = (outer, user, id, itemId) =>
  inTurn(outer, user, async (context) => {
    await context.db
      .deleteFrom('listItems')
      .where((where) => where.and({ listId: id, ownerId: user.id }))
      .where((where) => where.or({ professionalId: itemId, referralId: itemId }))
      .execute();
    return announceList(context, user, id);
  });

/** Puts a saved professional wherever a referral stands. Call it while holding the user. */
export async function replaceInLists(context, user, referralId, professionalId) {
  const left = await context.db
    .deleteFrom('listItems')
    .where('referralId', '=', referralId)
    .returning('listId')
    .execute();
  for (const { listId } of left) await addItem(context, user, listId, professionalId);
}
