import { sql } from 'kysely';
import { trustScore } from '../../../rules/trust.js';
import { photoUrl } from '../account/users.js';
import { profileRecord, withOwner } from '../professionals/records.js';
import { MM_PER_KM } from './geometry.js';
import { standingsOf } from './ranking.js';
import { recommendersOf } from './recommenders.js';

/** Prices in different currencies can't be compared, so the first service's currency leads. */
function lowestPrice(services) {
  const comparable = services.filter(({ currency }) => currency === services[0].currency);
  return comparable.sort((a, b) => a.price - b.price)[0] ?? null;
}

/** Each standing with its professional's own details. */
export async function withDetails(context, standings) {
  const ids = standings.map(({ id }) => id);
  const rows = await withOwner(context.db)
    .where('p.id', '=', sql`any(${ids}::uuid[])`)
    .execute();
  const rowById = new Map(rows.map((row) => [row.id, row]));
  return standings
    .filter(({ id }) => rowById.has(id))
    .map((standing) => {
      const record = profileRecord(context, rowById.get(standing.id));
      const { distanceMm } = standing;
      return {
        ...record,
        ...standing,
        photoUrl: photoUrl(record.photoId),
        lowestPrice: lowestPrice(record.services),
        trustScore: trustScore(standing),
        distanceKm: distanceMm === null ? null : distanceMm / MM_PER_KM,
        covers: distanceMm !== null && distanceMm <= record.radiusKm * MM_PER_KM,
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
