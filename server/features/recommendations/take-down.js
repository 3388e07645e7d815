import { sql } from 'kysely';
import { lockUser } from '#server/core/users.js';
import { announceRetracted } from './announce.js';

/** SQL that holds if the author of `r`, or an alias, had one taken down for that professional. */
const followsTakeDown = sql`exists (
  select from users author
  join users alias on alias.id = author.id
    or (author.phone_hash is null and alias.mailbox_hash = author.mailbox_hash)
  join recommendations earlier on earlier.author_id = alias.id
  where author.id = r.author_id and earlier.professional_id = r.professional_id and earlier.taken_down)`;

export async function wasTakenDown({ db }, authorId, professionalId) {
  const { rows } = await sql`
    select ${followsTakeDown} as found
    from (select ${authorId}::uuid as author_id, ${professionalId}::uuid as professional_id) r
  `.execute(db);
  return rows[0].found;
}

/** Also holds what has replaced it since the report, and what an alias has waiting. */
export async function takeDownRecommendation(context, id) {
  const { db } = context;
  const { authorId, professionalId } = await db
    .selectFrom('recommendations')
    .select(['authorId', 'professionalId'])
    .where('id', '=', id)
    .executeTakeFirst();
  await lockUser(context, authorId);
  await db
    .updateTable('recommendations')
    .set({ state: 'rejected', takenDown: true })
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('recommendations as r')
    .set({ state: 'pending', spamReason: 'taken-down' })
    .where('professionalId', '=', professionalId)
    .where('state', 'in', ['pending', 'verified'])
    .where(followsTakeDown)
    .execute();
  // Whatever its own state, what replaced it may have been showing.
  await announceRetracted(context, { authorId, professionalId, state: 'verified' });
}
