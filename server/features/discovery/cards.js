import { sql } from 'kysely';
import { cardPrice } from '#rules/prices.js';
import { publicNumber } from '#rules/public-number.js';
import { trustScore } from '#rules/trust.js';
import { photoUrl } from '#server/core/users.js';
import { profileRecord, withOwner } from '#server/core/professionals.js';
import { MM_PER_KM } from '#server/core/geometry.js';
import { recommendersOf } from './recommenders.js';
import { standingsOf } from './standings.js';

/** Each standing with what `query` selects of its professional `p`. */
async function withColumns(query, standings) {
  const rows = await query
    .where('p.id', '=', sql`any(${standings.map(({ id }) => id)}::uuid[])`)
    .execute();
  const rowById = new Map(rows.map((row) => [row.id, row]));
  return standings
    .filter(({ id }) => rowById.has(id))
    .map((standing) => ({
      ...rowById.get(standing.id),
      ...standing,
      trustScore: trustScore(standing),
      distanceKm: standing.distanceMm === null ? null : standing.distanceMm / MM_PER_KM,
    }));
}

export const pinsFor = ({ db }, standings) =>
  withColumns(
    withOwner(db)
      .clearSelect()
      .select(['p.id', 'p.category', 'p.otherCategories', 'p.lat', 'p.lng', 'owner.displayName']),
    standings,
  );

// The first by upload shows on every plan, so Plus changes nothing in a list.
const firstWorkPhoto = sql`(
  select media_id from gallery_images where professional_id = p.id order by upload_order limit 1)`;

async function withDetails(context, standings) {
  const query = withOwner(context.db).select(firstWorkPhoto.as('workPhotoId'));
  return (await withColumns(query, standings)).map((row) => {
    const record = profileRecord(context, row);
    return {
      ...record,
      photoUrl: photoUrl(row.photoId),
      workPhotoUrl: photoUrl(row.workPhotoId),
      phone: publicNumber(record.socialLinks),
      lowestPrice: cardPrice(record.services),
      covers: row.distanceMm !== null && row.distanceMm <= row.radiusKm * MM_PER_KM,
    };
  });
}

export async function cardsFor(context, viewer, standings) {
  if (standings.length === 0) return [];
  const [details, recommenders] = await Promise.all([
    withDetails(context, standings),
    recommendersOf(context, viewer, standings),
  ]);
  return details.map((detail) => ({ ...detail, ...recommenders.get(detail.id) }));
}

/** Cards in the order of `ids`, leaving out professionals who are closed to the viewer. */
export const loadCards = async (context, viewer, ids) =>
  cardsFor(context, viewer, await standingsOf(context, viewer, ids));
