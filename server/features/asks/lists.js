import { sql } from 'kysely';
import { prepared } from '#server/database/prepared.js';
import { person } from '#server/core/users.js';
import { isOpen, reachesAsker, seesAnswer, seesAsk, wasAnsweredBy, wasSentTo } from './access.js';
import { refuse } from './refusals.js';

/** The asks whose ids `ids` selects, as `askShape`s, newest first. */
async function readAsks(context, user, ids) {
  const { rows } = await sql`
    ${prepared} select k.*, ${isOpen(context)} as is_open, display_name, photo_id, mark.hidden, counts.*
    from asks k
    join users on users.id = k.author_id
    left join ask_marks mark on mark.ask_id = k.id and mark.user_id = ${user.id},
    lateral (
      select count(*) as answer_count,
        count(*) filter (where not a.seen and a.asker_id = ${user.id}) as new_answer_count
      from standing_answers a where a.ask_id = k.id and ${seesAnswer(user.id)}
    ) counts
    where k.id = any(array(${ids})) order by k.created_at desc, k.id desc`.execute(context.db);
  return rows.map((row) => {
    const isOwn = row.authorId === user.id;
    return Object.assign(row, {
      isOwn,
      author: person({ ...row, id: row.authorId }),
      state: row.isOpen ? 'open' : 'closed',
      url: isOwn ? `${context.settings.publicUrl}/ask/${row.code}` : null,
      isNew: !isOwn && row.hidden === null,
      hidden: row.hidden === true,
    });
  });
}

export async function requireAsk(context, user, id) {
  const ids = sql`select id from asks k where id = ${id} and ${seesAsk(user.id)}`;
  const [ask] = await readAsks(context, user, ids);
  if (!ask) throw refuse.askUnavailable();
  return ask;
}

const received = (context, user) => sql`
  select id, created_at from sent_asks k
  where user_id = ${user.id} and ${isOpen(context)} and not exists (
    select from ask_marks where ask_id = k.id and user_id = ${user.id} and hidden)`;

/** The user's own, and the open ones sent to them. `after` is `[createdAt, id]`. */
export const listAsks = (context, user, { count, after }) =>
  readAsks(
    context,
    user,
    sql`select id from (
      select id, created_at from asks where author_id = ${user.id} union all ${received(context, user)}
    ) listed
    where ${after ? sql`(created_at, id) < (${sql.join(after)})` : sql`true`}
    order by created_at desc, id desc limit ${count}`,
  );

/** Asks that wait for the user's answer, and their own with answers that they have not seen. */
export const asksNeedingAttention = (context, user, count) =>
  readAsks(
    context,
    user,
    sql`(select id from (${received(context, user)}) k where not ${wasAnsweredBy(user.id)}
      order by created_at desc, id desc limit ${count})
    union
    select ask_id from standing_answers a where ${reachesAsker(user.id)} and not seen`,
  );

export async function wasAsked({ db }, user, { id }) {
  const { rows } = await sql`select from asks k where id = ${id} and ${wasSentTo(user.id)}`.execute(
    db,
  );
  return rows.length > 0;
}

export async function chosenFriends({ db }, ask) {
  if (!ask.isOwn || ask.toEveryone) return [];
  const { rows } = await sql`
    select users.id, display_name, photo_id from ask_recipients chosen
    join friends on friends.user_id = ${ask.authorId} and friend_id = chosen.user_id
    join users on users.id = friend_id and status = 'active'
    where ask_id = ${ask.id} order by display_name, users.id`.execute(db);
  return rows.map(person);
}
