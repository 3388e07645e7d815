import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';
import { photoUrl } from '#server/core/users.js';
import { idsOf } from './standings.js';

const FACES = 3;

/**
 * The newest few recommendations of each professional by friends, and the text of the first.
 * Only the friends named in the standings are read, since a circle may hold thousands.
 */
function byFriends(viewer, standings) {
  const friendIds = opaque([...new Set(standings.flatMap(({ friendIds }) => friendIds))], 'uuid[]');
  return sql`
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
      where ${viewer.seesFromFriends(friendIds)} and r.professional_id in (select unnest(${idsOf(standings)}))
    ) ranked where place <= ${sql.lit(FACES)}`;
}

/** Rows of the same shape by other locals, for the cards that friends don't fill. */
function byOtherLocals(viewer, standings) {
  const withRoom = standings.filter(
    ({ circleCount, localCount }) => circleCount < FACES && localCount > 0,
  );
  const rooms = opaque(
    withRoom.map(({ circleCount }) => FACES - circleCount),
    'int[]',
  );
  // The planner reads the index from its newest end only if it knows the limit.
  return sql`
    select p.id, r.author_id, r.created_at, false, true, 0, null
    from unnest(${idsOf(withRoom)}, ${rooms}) as p (id, room), lateral (
      select * from (
        select r.author_id, r.created_at from recommendations r
        where r.professional_id = p.id and ${viewer.seesFromLocal} and not ${viewer.inCircle}
        order by r.created_at desc, r.author_id desc limit ${sql.lit(FACES)}
      ) newest limit room
    ) r`;
}

/** SQL for a `professional_id` and its `faces`: a few recommenders, friends first. */
export const recommendersOf = (viewer, standings) => sql`
  select professional_id, json_agg(
    json_build_array(author_id, display_name, photo_id, in_circle, is_local, local_friends, text)
    order by in_circle desc, r.created_at desc, author_id desc) as faces
  from (${byFriends(viewer, standings)} union all ${byOtherLocals(viewer, standings)}) r,
    lateral (select display_name, photo_id from users where id = r.author_id offset 0) author
  group by professional_id`;

/** What a card says of its recommenders, from its `faces`. */
export function describeRecommenders(viewer, { circleCount, localCount }, faces) {
  const shown = (faces ?? []).slice(0, FACES);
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
