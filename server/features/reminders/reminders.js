import { sql } from 'kysely';
import { z } from 'zod';
import { DAY, later } from '#rules/time.js';
import { prepared } from '#server/database/prepared.js';
import { unblocked } from '#server/core/blocks.js';
import { keyedHash } from '#server/core/hashes.js';
import { referredShape } from '#server/core/professional-shapes.js';
import { reachesAsker } from '#server/features/asks/access.js';
import { requireReceived } from '#server/features/asks/answering.js';

const DUE_AFTER = 7 * DAY;
const OFFERED_FOR = 21 * DAY;

export const reminderShape = z.object({
  id: z.string(),
  name: z.string(),
  professionalId: z.string().nullable(),
  about: z.string().nullable().describe('The description of the quote that was accepted.'),
  referral: referredShape.nullable(),
  ownReferralId: z.string().nullable().describe('Your own entry for the same person.'),
});

// The week runs from the latest contact, or an early one that led nowhere would use the card up.
const remind = ({ db, clock }, columns) =>
  db
    .insertInto('reminders')
    .values({ ...columns, dueAt: later(clock.now(), DUE_AFTER) })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'subject']).doUpdateSet({
        dueAt: sql`excluded.due_at`,
        answerId: sql`excluded.answer_id`,
        called: sql`reminders.called or excluded.called`,
      }),
    )
    .execute();

export async function remindOfProfessional(context, userId, professionalId) {
  if (professionalId) await remind(context, { userId, professionalId, subject: professionalId });
}

/** The user has called, or opened a chat with, whom an answer names. An empty chat does not count. */
export async function remindOfAnswer(context, user, answerId, by) {
  const { professionalId, referralId } = await requireReceived(context, user, answerId);
  const columns = { userId: user.id, called: by === 'call' };
  if (professionalId)
    return remind(context, { ...columns, professionalId, subject: professionalId });
  const referral = await context.db
    .selectFrom('referrals')
    .select(['number', 'website'])
    .where('id', '=', referralId)
    .executeTakeFirst();
  if (!referral) return;
  const subject = keyedHash(context, `reminder ${user.id} ${referral.number ?? referral.website}`);
  await remind(context, { ...columns, answerId, subject });
}

export const endReminder = ({ db }, user, id) =>
  db
    .updateTable('reminders')
    .set({ ended: true })
    .where((where) => where.and({ id, userId: user.id }))
    .execute();

/** The oldest that is due, about someone whom the user can still recommend and has not. */
export async function dueReminder({ db, clock }, user) {
  const now = clock.now();
  const { rows } = await sql`
    ${prepared} select m.id, p.id as professional_id, coalesce(owner.display_name, f.name) as name,
      f.id as referral_id, f.category, f.phone, f.website, own.id as own_referral_id, (
        select description from quotes where conversation_id = c.id and state = 'accepted'
        order by created_at desc limit 1) as about
    from reminders m
    left join lateral (
      select professional_id, referral_id from standing_answers a
      where a.id = m.answer_id and ${reachesAsker(user.id)} limit 1) a on true
    left join professionals p on p.id = coalesce(m.professional_id, a.professional_id)
    left join users owner on owner.id = p.user_id
    left join conversations c on c.seeker_id = m.user_id and c.provider_id = p.user_id
    left join referrals f on f.id = a.referral_id
    left join lateral (
      select id, state, barred_by from referrals
      where author_id = m.user_id and (number = f.number or website = f.website)
      order by state = 'private', saved_at limit 1) own on true
    where m.user_id = ${user.id} and not ended
      and due_at <= ${now} and due_at > ${later(now, -OFFERED_FOR)}
      and (f.id is not null and coalesce(own.state, 'private') = 'private' and own.barred_by is null
        or p.listed and ${unblocked(user.id, sql`p.user_id`)}
          and (c.last_seq > 0 or m.called)
          and not exists (
            select from recommendations where author_id = m.user_id and professional_id = p.id))
    order by due_at, m.id limit 1`.execute(db);
  const [row] = rows;
  return row ? { ...row, referral: row.referralId && { ...row, id: row.referralId } } : null;
}
