import { sql } from 'kysely';
import { cardPrice } from '#rules/prices.js';
import { publicNumber } from '#rules/public-number.js';
import { trustScore } from '#rules/trust.js';
import { prepared } from '#server/database/prepared.js';
import { photoUrl } from '#server/core/users.js';
import { profileRecord } from '#server/core/professionals.js';
import { MM_PER_KM } from '#server/core/geometry.js';
import { describeRecommenders, recommendersOf } from './recommenders.js';
import { idsOf, standingsOf } from './standings.js';

// Fields are set one by one or with Object.assign. A spread followed by more fields gives each
// object a hidden class of its own, which makes all that reads it several times slower.

const pinColumns = sql`p.id, p.category, p.other_categories, p.lat, p.lng, owner.display_name`;

const professionalsOf = (standings) => sql`
  professionals p join users owner on owner.id = p.user_id and p.id = any(${idsOf(standings)})`;

const figuresOf = (standing) => ({
  circleCount: standing.circleCount,
  localCount: standing.localCount,
  trustScore: trustScore(standing),
  distanceKm: standing.distanceMm === null ? null : standing.distanceMm / MM_PER_KM,
});

/** `[row, standing]` in the order of `standings`, less any professional who has gone since. */
async function rowsFor({ db }, standings, query) {
  const { rows } = await sql`${prepared} ${query}`.execute(db);
  const rowById = new Map(rows.map((row) => [row.id, row]));
  return standings.map((standing) => [rowById.get(standing.id), standing]).filter(([row]) => row);
}

export async function pinsFor(context, standings) {
  const query = sql`select ${pinColumns} from ${professionalsOf(standings)}`;
  const rows = await rowsFor(context, standings, query);
  return rows.map(([row, standing]) => Object.assign(row, figuresOf(standing)));
}

// The first by upload shows on every plan, so Plus changes nothing in a list.
const firstWorkPhoto = sql`(
  select media_id from gallery_images where professional_id = p.id order by upload_order limit 1)`;

const cardsQuery = (viewer, standings) => sql`
  select ${pinColumns}, p.user_id, p.slug, p.area_label, p.radius_km, p.published,
    p.bio, p.services, p.social_links, owner.photo_id, ${firstWorkPhoto} as work_photo_id,
    p.id in (
      select professional_id from recommendations where author_id = ${viewer.id} and live
    ) as recommended_by_viewer,
    shown.faces
  from ${professionalsOf(standings)}
  left join (${recommendersOf(viewer, standings)}) shown on shown.professional_id = p.id`;

function cardOf(context, viewer, row, standing) {
  const record = profileRecord(context, row);
  return Object.assign(
    record,
    figuresOf(standing),
    describeRecommenders(viewer, standing, row.faces),
    {
      photoUrl: photoUrl(row.photoId),
      workPhotoUrl: photoUrl(row.workPhotoId),
      phone: publicNumber(row.socialLinks),
      lowestPrice: cardPrice(record.services),
      covers: standing.distanceMm !== null && standing.distanceMm <= row.radiusKm * MM_PER_KM,
    },
  );
}

export async function cardsFor(context, viewer, standings) {
  if (standings.length === 0) return [];
  const rows = await rowsFor(context, standings, cardsQuery(viewer, standings));
  return rows.map(([row, standing]) => cardOf(context, viewer, row, standing));
}

/** Cards in the order of `ids`, leaving out professionals who are closed to the viewer. */
export const loadCards = async (context, viewer, ids) =>
  cardsFor(context, viewer, await standingsOf(context, viewer, ids));
