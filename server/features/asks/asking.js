import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { DAY, later } from '#rules/time.js';
import { inTransaction } from '#server/database/transaction.js';
import { randomText } from '#server/random-text.js';
import { spendQuota } from '#server/core/quotas.js';
import { lockUser, requireOnboarded } from '#server/core/users.js';
import { isOpen } from './access.js';
import { announceAsk, notifyOfAsk } from './announce.js';
import { requireAsk } from './lists.js';
import { refuse } from './refusals.js';

const askQuota = { name: 'asks', limit: limits.asksPerDay, window: DAY };

const newCode = () => randomText('abcdefghjkmnpqrstuvwxyz23456789', 16);

// One text, since reading thousands of rows or array items costs more than finding them.
async function audienceOf({ db }, { id, authorId, toEveryone }) {
  const chosen = sql`friend_id in (select user_id from ask_recipients where ask_id = ${id})`;
  const { rows } = await sql`
    select string_agg(friend_id::text, ',') as ids from friends
    where user_id = ${authorId} and ${toEveryone ? sql`true` : chosen}`.execute(db);
  return rows[0].ids?.split(',') ?? [];
}

async function requireRoom(context, author) {
  const open = await context.db
    .selectFrom('asks as k')
    .select('id')
    .where('authorId', '=', author.id)
    .where(isOpen(context))
    .execute();
  if (open.length >= limits.openAsks) throw refuse.tooManyOpenAsks();
  if (!(await spendQuota(context, askQuota, author.id))) throw refuse.tooManyAsks();
}

async function choose({ db }, ask, userIds) {
  const { numAffectedRows } = await sql`
    insert into ask_recipients select ${ask.id}, friend_id from friends
    where user_id = ${ask.authorId} and friend_id in (select unnest(${userIds}::uuid[]))`.execute(
    db,
  );
  if (Number(numAffectedRows) < new Set(userIds).size) throw refuse.notInCircle();
}

async function isRepeatOf({ db }, first, asked, userIds) {
  const { rows } = await sql`select user_id from ask_recipients where ask_id = ${first.id}`.execute(
    db,
  );
  const chosen = new Set(userIds);
  return (
    Object.keys(asked).every((key) => first[key] === asked[key]) &&
    rows.length === chosen.size &&
    rows.every(({ userId }) => chosen.has(userId))
  );
}

/** Sending the same `id` again changes nothing. */
export const sendAsk = (outer, author, { id = randomUUID(), text, category = null, to }) =>
  inTransaction(outer, async (context) => {
    const { db, clock } = context;
    requireOnboarded(author);
    await lockUser(context, author.id);
    const asked = { id, authorId: author.id, text, category, toEveryone: !to };
    const first = await db.selectFrom('asks').selectAll().where('id', '=', id).executeTakeFirst();
    if (first) {
      if (!(await isRepeatOf(context, first, asked, to))) throw refuse.askAlreadySent();
      return requireAsk(context, author, id);
    }

    await requireRoom(context, author);
    const createdAt = clock.now();
    const closesAt = later(createdAt, limits.askDays * DAY);
    await db
      .insertInto('asks')
      .values({ ...asked, code: newCode(), createdAt, closesAt })
      .execute();
    if (to) await choose(context, asked, to);

    const audience = await audienceOf(context, asked);
    await announceAsk(context, id, [author.id]);
    await announceAsk(context, id, audience);
    await notifyOfAsk(context, audience, 'asked', author, asked);
    return requireAsk(context, author, id);
  });

/** Runs `change` on an ask, and tells everybody who could see it until then. */
async function changeForAll(context, ask, change) {
  const answerers = await context.db
    .selectFrom('standingAnswers')
    .select('authorId')
    .where((where) => where.and({ askId: ask.id, way: 'link' }))
    .execute();
  const others = [...(await audienceOf(context, ask)), ...answerers.map((row) => row.authorId)];
  await change.where('id', '=', ask.id).execute();
  await announceAsk(context, ask.id, [ask.authorId]);
  await announceAsk(context, ask.id, others);
}

async function requireOwnAsk(context, user, id) {
  const ask = await requireAsk(context, user, id);
  if (!ask.isOwn) throw refuse.askUnavailable();
  return ask;
}

export const closeAsk = (outer, user, id) =>
  inTransaction(outer, async (context) => {
    const ask = await requireOwnAsk(context, user, id);
    if (!ask.isOpen) return;
    const closing = context.db
      .updateTable('asks')
      .set({ closed: true, closesAt: context.clock.now() });
    await changeForAll(context, ask, closing);
  });

/** Removes an ask with its answers: anybody's, unless `authorId` is given. */
export const removeAsk = (outer, id, authorId) =>
  inTransaction(outer, async (context) => {
    const { db } = context;
    const ask = await db
      .selectFrom('asks')
      .selectAll()
      .where((where) => where.and({ id, authorId }))
      .executeTakeFirst();
    if (ask) await changeForAll(context, ask, db.deleteFrom('asks'));
  });

/** Notes that a friend has seen an ask. `hidden` is changed only if it is given. */
export async function markAsk(context, user, id, { hidden }) {
  const ask = await requireAsk(context, user, id);
  if (ask.isOwn) return;
  await sql`
    insert into ask_marks
    select id, ${user.id}, ${hidden ?? false} from asks where id = ${id} for key share
    on conflict (ask_id, user_id) do update set hidden = coalesce(${hidden ?? null}, ask_marks.hidden)
  `.execute(context.db);
  await announceAsk(context, id, [user.id]);
}
