import { sql } from 'kysely';
import { fold } from '#rules/fold.js';
import { page } from '#server/http/paging.js';
import { person } from '#server/core/users.js';
import { reachableBy } from '#server/core/blocks.js';

const personIn = (row) => person({ ...row, id: row.personId });

/** The user's connections in one state, each with the other person as `person_id`. */
const connectionsIn = (user, state) => sql`
  select *, case when user_a = ${user.id} then user_b else user_a end as person_id
  from connections where (user_a = ${user.id} or user_b = ${user.id}) and state = ${state}`;

async function recommendationCounts({ db }, user, friendIds) {
  const { rows } = await sql`
    select author_id, count(*)::int
    from recommendations
    join professionals p on p.id = professional_id and listed
    join users on users.id = p.user_id and ${reachableBy(user.id)}
    where live and author_id = any(${friendIds})
    group by author_id`.execute(db);
  return new Map(rows.map(({ authorId, count }) => [authorId, count]));
}

const compare = (one, other) => Number(one > other) - Number(one < other);
const byKey = ([name, id], [otherName, otherId]) =>
  compare(name, otherName) || compare(id, otherId);

/**
 * Friends by name. A circle has a bounded size, so it is searched and sorted here, where
 * "Émile" folds as it does in every other search, whatever the database's collation.
 */
export async function listFriends(context, user, { q = '', limit, cursor }) {
  const { rows } = await sql`
    select c.*, display_name, photo_id from (${connectionsIn(user, 'accepted')}) c
    join users on users.id = person_id and status = 'active'`.execute(context.db);
  const wanted = fold(q);
  const matches = rows
    .map((row) => ({ row, key: [fold(row.displayName), row.id] }))
    .filter(({ key }) => key[0].includes(wanted) && (!cursor || byKey(key, cursor) > 0))
    .sort((one, other) => byKey(one.key, other.key));
  const { items, nextCursor } = page(matches, limit, ({ key }) => key);
  const friendIds = items.map(({ row }) => row.personId);
  const counts = await recommendationCounts(context, user, friendIds);
  return {
    items: items.map(({ row }) => ({
      ...row,
      person: personIn(row),
      recommendationCount: counts.get(row.personId) ?? 0,
    })),
    nextCursor,
    total: rows.length,
  };
}

async function requestPage({ db }, requests, { limit, cursor }) {
  const { rows } = await sql`
    select * from (${requests}) r
    where ${cursor ? sql`(created_at, id) < (${cursor[0]}, ${cursor[1]})` : sql`true`}
    order by created_at desc, id desc limit ${limit + 1}`.execute(db);
  const shown = rows.map((row) => ({ ...row, person: row.personId && personIn(row) }));
  return page(shown, limit, (last) => [last.createdAt, last.id]);
}

/** One row for each person who is asking, however they asked. */
export const listIncoming = (context, user, range) =>
  requestPage(
    context,
    sql`
      select distinct on (person_id)
        asked.id, asked.created_at, person_id, display_name, photo_id, null as typed
      from (
        select id, created_at, person_id from (${connectionsIn(user, 'pending')}) c
        where requested_by <> ${user.id}
        union all
        select id, created_at, sender_id from open_lookups where recipient_id = ${user.id}
      ) asked
      join users on users.id = person_id and ${reachableBy(user.id)}
      where person_id <> ${user.id}
        and not exists (select from friends where user_id = ${user.id} and friend_id = person_id)
      order by person_id, asked.created_at`,
    range,
  );

export const listSent = (context, user, range) =>
  requestPage(
    context,
    sql`
      select c.id, c.created_at, person_id, display_name, photo_id, null as typed
      from (${connectionsIn(user, 'pending')}) c
      join users on users.id = person_id and status = 'active'
      where requested_by = ${user.id}
      union all
      select id, created_at, null, null, null, typed from lookups
      where sender_id = ${user.id} and not exists (
        select from users join friends on user_id = ${user.id} and friend_id = users.id
        where identifier_hash in (email_hash, phone_hash))`,
    range,
  );
