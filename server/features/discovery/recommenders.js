import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';
import { person } from '#server/core/users.js';

const FACES = 3;

const idsOf = (standings) =>
  opaque(
    standings.map(({ id }) => id),
    'uuid[]',
  );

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
    ) ranked where place <= ${FACES}`;
}

/** Rows of the same shape by other locals, for the cards that friends don't fill. */
function byOtherLocals(viewer, standings) {
  const withRoom = standings.filter(
    ({ circleCount, localCount }) => circleCount < FACES && localCount > 0,
  );
  return sql`
    select p.id, r.author_id, r.created_at, false, true, 0, null
    from unnest(${idsOf(withRoom)}) as p (id), lateral (
      select r.author_id, r.created_at from recommendations r
      where r.professional_id = p.id and ${viewer.seesFromLocal} and not ${viewer.inCircle}
      order by r.created_at desc, r.author_id desc limit ${FACES}
    ) r`;
}

/** For each standing's id: a few recommenders, friends first, and a friend's latest words. */
export async function recommendersOf({ db }, viewer, standings) {
  const { rows } = await sql`
    ${prepared} select r.*, u.display_name, u.photo_id,
      r.professional_id in (
        select professional_id from recommendations where author_id = ${viewer.id} and live
      ) as recommended_by_viewer
    from (${byFriends(viewer, standings)} union all ${byOtherLocals(viewer, standings)}) r
    join users u on u.id = r.author_id
    order by in_circle desc, r.created_at desc, author_id desc`.execute(db);

  const describe = ({ id, circleCount, localCount }) => {
    const shown = rows.filter((row) => row.professionalId === id).slice(0, FACES);
    const [first] = shown;
    return {
      recommenderCount: circleCount + localCount - (first?.localFriends ?? 0),
      recommendedByViewer: first?.recommendedByViewer ?? false,
      recommenders: shown.map((row) => ({
        ...person({ ...row, id: row.authorId }),
        inCircle: row.inCircle,
        isLocal: row.isLocal,
        isViewer: row.authorId === viewer.id,
      })),
      excerpt: first?.text
        ? { authorId: first.authorId, authorName: first.displayName, text: first.text }
        : null,
    };
  };
  return new Map(standings.map((standing) => [standing.id, describe(standing)]));
}
