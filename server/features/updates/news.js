import { sql } from 'kysely';
import { z } from 'zod';
import { DAY, later } from '#rules/time.js';
import { opaque, prepared } from '#server/database/prepared.js';
import { personShape } from '#server/core/user-shapes.js';
import { person } from '#server/core/users.js';
import { viewerOf } from '#server/core/viewer.js';
import { sharedWith } from '#server/features/referrals/circle.js';

const NEW_FOR = 14 * DAY;
const MOST = sql.lit(20);

export const newsShape = z.object({
  id: z.string().describe("The recommendation's or the referral's."),
  author: personShape,
  name: z.string(),
  category: z.string(),
  professionalId: z.string().nullable(),
  postedAt: z.date(),
});

/** What friends have lately recommended or referred, newest first. A device knows which it has shown. */
export async function circleNews({ db, clock }, user) {
  const viewer = viewerOf(user);
  const since = opaque(later(clock.now(), -NEW_FOR), 'timestamptz');
  const { rows } = await sql`
    ${prepared} select news.*, display_name, photo_id from (
      select found.id, author_id, found.name, found.category, professional_id, created_at as posted_at
      from (
        select author_id, professional_id, created_at from recommendations r
        where ${viewer.seesFromCircle} and created_at > ${since} order by created_at desc limit ${MOST}
      ) newest, lateral (
        select r.id, display_name as name, p.category from recommendations r
        join professionals p on p.id = r.professional_id join users on users.id = p.user_id
        where r.author_id = newest.author_id and r.professional_id = newest.professional_id
          and r.state = 'verified' and ${viewer.seesProfessional} offset 0
      ) found
      union all
      select id, author_id, name, category, null, shared_at from referrals where id = any(array(
        select id from referrals r where ${sharedWith(user)} and shared_at > ${since}
        order by shared_at desc limit ${MOST}))
    ) news, lateral (select display_name, photo_id from users where id = author_id offset 0) author
    order by posted_at desc, news.id limit ${MOST}`.execute(db);
  return rows.map((row) => Object.assign(row, { author: person({ ...row, id: row.authorId }) }));
}
