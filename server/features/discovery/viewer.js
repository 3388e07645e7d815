import { sql } from 'kysely';
import { LOCAL_KM } from '../../../rules/trust.js';
import { homeOf } from '../account/users.js';
import { authorWithin } from './geometry.js';

/**
 * Who may see what, as SQL over a recommendation `r` and a professional `p`. Every text, name,
 * count and search match that comes from a recommendation goes through these conditions.
 *
 * `lookingNear` moves the point that distances are measured from, never who counts as local.
 */
export function viewerOf(user, lookingNear = {}) {
  const home = homeOf(user);
  const unblocked = (userId) =>
    sql`${userId} not in (select other_id from barred where user_id = ${user.id})`;
  const counts = sql`r.live and ${unblocked(sql`r.author_id`)}`;
  const inCircle = sql`r.author_id in (select friend_id from friends where user_id = ${user.id})`;
  const isLocal = home ? authorWithin(LOCAL_KM, home) : sql`(1 = 0)`;
  const listedForViewer = sql`(p.listed and ${unblocked(sql`p.user_id`)})`;
  return {
    id: user.id,
    point: lookingNear.lat === undefined ? home : { lat: lookingNear.lat, lng: lookingNear.lng },
    inCircle,
    isLocal,
    seesFromCircle: sql`(${counts} and ${inCircle})`,
    seesFromLocal: sql`(${isLocal} and ${counts})`,
    sees: sql`((${isLocal} or ${inCircle}) and ${counts})`,
    seesProfessional: listedForViewer,
    mayOpenProfile: sql`(${listedForViewer} or p.user_id = ${user.id})`,
  };
}
