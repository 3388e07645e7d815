import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';
import { LOCAL_KM } from '#rules/trust.js';
import { barredIdsOf, unblocked } from './blocks.js';
import { distanceMm } from './geometry.js';
import { homeOf } from './users.js';
import { homesWithin } from './homes.js';

/**
 * Who may see what, as SQL over a recommendation or mention `r` and a professional `p`. Every
 * text, name, count and search match that comes from a recommendation goes through these conditions.
 *
 * `lookingNear` moves the point that distances are measured from, never who counts as local.
 */
export function viewerOf(user, lookingNear = {}) {
  const home = homeOf(user);
  const point =
    lookingNear.lat === undefined ? home : { lat: lookingNear.lat, lng: lookingNear.lng };
  // A fragment that is made once is also compiled and sent once, however often a statement uses it.
  const me = sql`${user.id}`;
  const localHomes = home ? homesWithin(LOCAL_KM, home) : [];
  // A home is in a run if an odd number of the runs' edges come before it. Floats search fastest.
  const edges = opaque(
    `{${localHomes.map(([first, last]) => `${first},${last + 1}`)}}`,
    'float8[]',
  );
  const isNearby = (someHome) => sql`(width_bucket(${someHome}::float8, ${edges}) % 2 = 1)`;
  const friendIds = sql`select friend_id from friends where user_id = ${me}`;

  const inCircle = sql`r.author_id in (${friendIds})`;
  const isLocal = isNearby(sql`r.home`);
  const isUnblocked = unblocked(me, sql`r.author_id`);
  const counts = sql`r.live and ${isUnblocked}`;
  const seesFromFriends = (ids) => sql`(${counts} and r.author_id = any(${ids}))`;
  const seesAuthor = sql`(${isLocal} or ${inCircle}) and ${isUnblocked}`;
  const listedForViewer = sql`(p.listed and ${unblocked(me, sql`p.user_id`)})`;
  return {
    id: user.id,
    home,
    localHomes,
    point,
    distanceMm: point ? distanceMm(point) : sql`null`,
    inCircle,
    isLocal,
    isBlockedLocal: sql`(r.live and r.author_id = any(array(${barredIdsOf(me)})) and ${isLocal})`,
    seesFromCircle: seesFromFriends(sql`array(${friendIds})`),
    seesFromFriends,
    seesFromLocal: sql`(${isLocal} and ${counts})`,
    seesNearestAsLocal: sql`(${isNearby(sql`p.nearest_home`)} and ${unblocked(me, sql`p.nearest_author_id`)})`,
    sees: sql`(r.live and ${seesAuthor})`,
    seesMention: sql`(r.author_id is null or ${seesAuthor})`,
    seesProfessional: listedForViewer,
    mayOpenProfile: sql`(${listedForViewer} or p.user_id = ${me})`,
  };
}
