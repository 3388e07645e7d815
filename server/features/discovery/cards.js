import { sql } from 'kysely';
import { cardPrice } from '#rules/prices.js';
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

async function withDetails(context, standings) {
  return (await withColumns(withOwner(context.db), standings)).map((row) => {
    const record = profileRecord(context, row);
    return {
      ...record,
      photoUrl: photoUrl(row.photoId),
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
