import { sql } from 'kysely';
import { DAY, HOUR, later, MINUTE, SECOND } from '#rules/time.js';
import { unblocked } from '#server/core/blocks.js';
import { isOpen, wasAnsweredBy } from '#server/features/asks/access.js';
import { letterFor } from './letter.js';

const UNSEEN_FOR = 10 * MINUTE;
const STALE_AFTER = 2 * DAY;
const PER_ROUND = 500;
const AT_ONCE = 4;
// Other sweeps wait for this one. Whoever is left is mailed in the next round.
const ROUND_TIME = 15 * SECOND;

const unreadBy = (reader, writer, since) => sql`
  select c.${sql.raw(reader)}_id as user_id, m.created_at,
    case when m.quote_id is null then 'message' else 'quote' end as kind,
    case when m.quote_id is null then 'messages' else 'quotes' end as switch
  from conversations c
  join messages m on m.conversation_id = c.id and m.seq > c.${sql.raw(reader)}_read_seq
    and m.sender_id = c.${sql.raw(writer)}_id and m.kind <> 'erased'
  join users sender on sender.id = m.sender_id and sender.status = 'active'
  where c.last_message_at > ${since}
    and ${unblocked(sql`c.seeker_id`, sql`c.provider_id`)}`;

const everythingUnseen = (context, since) => sql`
  ${unreadBy('seeker', 'provider', since)}
  union all ${unreadBy('provider', 'seeker', since)}
  union all select user_id, created_at, 'ask', 'asks' from sent_asks k
    where ${isOpen(context)} and not ${wasAnsweredBy(sql`k.user_id`)}
      and not exists (select from ask_marks where ask_id = k.id and user_id = k.user_id)
  union all select asker_id, created_at, 'answer', 'asks' from standing_answers
    where reaches_asker and not seen`;

async function findDue(context, now) {
  const since = later(now, -STALE_AFTER);
  const { rows } = await sql`
    select n.*, array_agg(kind) as waiting
    from notice_addresses n
    join users on users.id = n.user_id and status = 'active'
    join (${everythingUnseen(context, since)}) unseen on unseen.user_id = n.user_id
    where unseen.created_at > ${since} and unseen.created_at > told_until and unseen.created_at <= ${now}
      and (mailed_at is null or mailed_at <= ${later(now, -HOUR)})
      and notifications ->> switch is distinct from 'false'
    group by n.user_id having min(unseen.created_at) <= ${later(now, -UNSEEN_FOR)}
    order by min(unseen.created_at) limit ${PER_ROUND}`.execute(context.db);
  return rows;
}

/** The row is claimed before the mail goes, so neither a crash nor a second process repeats it. */
async function mailOne({ db, log, mail, settings }, due, now) {
  const change = (columns) =>
    db.updateTable('noticeAddresses').set(columns).where('token', '=', due.token);
  const claimed = await change({ toldUntil: now, mailedAt: now })
    .where('mailedAt', 'is not distinct from', due.mailedAt)
    .returning('userId')
    .executeTakeFirst();
  if (!claimed) return;
  try {
    await mail.send(letterFor(settings, due));
  } catch (error) {
    // A mail server's answer may quote the address, so only its kind is logged.
    log.error({ code: error.code ?? error.name, status: error.responseCode }, 'notice failed');
    await change({ toldUntil: due.toldUntil }).execute();
  }
}

/** Mails everybody with something unseen for ten minutes. A mail that fails is tried an hour later. */
export async function mailNotices(context) {
  if (!context.mail.available) return;
  const now = context.clock.now();
  const queue = (await findDue(context, now)).values();
  const deadline = Date.now() + ROUND_TIME;
  const worker = async () => {
    for (const due of queue) if (Date.now() < deadline) await mailOne(context, due, now);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
}
