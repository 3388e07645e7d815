import { sql } from 'kysely';
import { cardPrice } from '#rules/prices.js';
import { publicNumber } from '#rules/public-number.js';
import { trustScore } from '#rules/trust.js';
import { opaque, prepared } from '#server/database/prepared.js';
import { photoUrl } from '#server/core/users.js';
import { profileRecord } from '#server/core/professionals.js';
import { MM_PER_KM } from '#server/core/geometry.js';
import { describeRecommenders, recommendersOf } from './recommenders.js';
import { standingsQuery } from './standings.js';

// Fields are set one by one or with Object.assign. A spread followed by more fields gives each
// object a hidden class of its own, which makes all that reads it several times slower.

const pinColumns = sql`p.id, p.category, p.other_categories, p.lat, p.lng, owner.display_name`;
const withOwners = sql`professionals p join users owner on owner.id = p.user_id`;

const figuresOf = (standing) => ({
  circleCount: standing.circleCount,
  localCount: standing.localCount,
  trustScore: trustScore(standing),
  distanceKm: standing.distanceMm === null ? null : standing.distanceMm / MM_PER_KM,
});

/** Pins in the order of `standings`, less any professional who has gone since. */
export async function pinsFor({ db }, standings) {
  const ids = opaque(
    standings.map(({ id }) => id),
    'uuid[]',
  );
  const query = sql`${prepared} select ${pinColumns} from ${withOwners} where p.id = any(${ids})`;
  const pinById = new Map((await query.execute(db)).rows.map((row) => [row.id, row]));
  return standings
    .filter(({ id }) => pinById.has(id))
    .map((standing) => Object.assign(pinById.get(standing.id), figuresOf(standing)));
}

// The first by upload shows on every plan, so Plus changes nothing in a list.
const firstWorkPhoto = sql`(
  select media_id from gallery_images where professional_id = p.id order by upload_order limit 1)`;

const cardsQuery = (viewer, standings) => sql`${prepared}
  with standings as (select *, row_number() over () as place from (${standings}) in_order),
  shown as materialized (${recommendersOf(viewer)})
  select details.*, circle_count, local_count, distance_mm, faces,
    standings.id in (
      select professional_id from recommendations where author_id = ${viewer.id} and live
    ) as recommended_by_viewer
  from standings left join shown on shown.professional_id = standings.id, lateral (
    select ${pinColumns}, p.user_id, p.slug, p.area_label, p.radius_km, p.published,
      p.bio, p.services, p.social_links, owner.photo_id, ${firstWorkPhoto} as work_photo_id
    from ${withOwners} where p.id = standings.id offset 0
  ) details
  order by place`;

function cardOf(context, viewer, row) {
  const record = profileRecord(context, row);
  return Object.assign(record, figuresOf(row), describeRecommenders(viewer, row), {
    photoUrl: photoUrl(row.photoId),
    workPhotoUrl: photoUrl(row.workPhotoId),
    phone: publicNumber(row.socialLinks),
    lowestPrice: cardPrice(record.services),
    covers: row.distanceMm !== null && row.distanceMm <= row.radiusKm * MM_PER_KM,
  });
}

/** A card for each row of `standings`, which is SQL, in its order. */
export async function cardsFor(context, viewer, standings) {
  const { rows } = await cardsQuery(viewer, standings).execute(context.db);
  return rows.map((row) => cardOf(context, viewer, row));
}

/** Cards in the order of `ids`, leaving out professionals who are closed to the viewer. */
export const loadCards = async (context, viewer, ids) =>
  ids.length === 0 ? [] : cardsFor(context, viewer, standingsQuery(viewer, ids));
