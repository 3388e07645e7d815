import { sql } from 'kysely';
import { photoUrl } from '#server/core/users.js';

const FACES = 3;

const friendsNamed = sql`array(select distinct unnest(friend_ids) from standings)`;

/**
 * The newest few recommendations of each professional by friends, and the text of the first.
 * Only the friends named in the standings are read, since a circle may hold thousands. IS TRUE
 * keeps the planner from reading all that a professional has instead.
 */
const byFriends = (viewer) => sql`
  select professional_id, author_id, created_at, true as in_circle, is_local, local_friends, (
    select text from recommendations
    where place = 1 and state = 'verified'
      and author_id = ranked.author_id and professional_id = ranked.professional_id
  ) as text
  from (
    select r.professional_id, r.author_id, r.created_at, ${viewer.isLocal} as is_local,
      count(*) filter (where ${viewer.isLocal}) over (partition by r.professional_id) as local_friends,
      row_number() over (partition by r.professional_id order by r.created_at desc, r.author_id desc) as place
    from recommendations r
    where ${viewer.seesFromFriends(friendsNamed)} and (r.professional_id in (select id from standings)) is true
  ) ranked where place <= ${sql.lit(FACES)}`;

/**
 * Rows of the same shape by other locals, for the cards that friends don't fill. The planner reads
 * an index from its newest end only for a limit that it knows, so there are two.
 */
const byOtherLocals = (viewer) => sql`
  select p.id, r.author_id, r.created_at, false, true, 0, null
  from standings p, lateral (
    select * from (
      select r.author_id, r.created_at from recommendations r
      where r.professional_id = p.id and ${viewer.seesFromLocal} and not ${viewer.inCircle}
      order by r.created_at desc, r.author_id desc limit ${sql.lit(FACES)}
    ) newest limit ${sql.lit(FACES)} - least(p.circle_count, ${sql.lit(FACES)})
  ) r where p.local_count > 0`;

/** SQL for the `faces` of each `professional_id` in the table `standings`, friends first. */
export const recommendersOf = (viewer) => sql`
  select professional_id, json_agg(
    json_build_array(author_id, display_name, photo_id, in_circle, is_local, local_friends, text)
    order by in_circle desc, r.created_at desc, author_id desc) as faces
  from (${byFriends(viewer)} union all ${byOtherLocals(viewer)}) r,
    lateral (select display_name, photo_id from users where id = r.author_id offset 0) author
  group by professional_id`;

/** What a card says of its recommenders, from its counts and `faces`. */
export function describeRecommenders(viewer, { circleCount, localCount, faces }) {
  const shown = faces ?? [];
  const [authorId, authorName, , , , localFriends = 0, text] = shown[0] ?? [];
  return {
    recommenderCount: circleCount + localCount - localFriends,
    recommenders: shown.map(([id, displayName, photoId, inCircle, isLocal]) => ({
      id,
      displayName,
      photoUrl: photoUrl(photoId),
      inCircle,
      isLocal,
      isViewer: id === viewer.id,
    })),
    excerpt: text ? { authorId, authorName, text } : null,
  };
}
