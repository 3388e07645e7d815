import { around } from 'geokdbush';
import { distanceKm } from '#rules/distance.js';
import { formatPoint } from '#rules/map-links.js';
import { describePlaces, townName } from './labels.js';
import { placeAt } from './place.js';

// Further out than this, a town's name would mislead.
const NAMED_WITHIN_KM = 100;
const LARGE_TOWN = { weight: 5, withinKm: 500, compared: 12 };

function nearestTown(towns, point) {
  const [id] = around(towns.tree, point.lng, point.lat, 1, NAMED_WITHIN_KM);
  return id === undefined ? null : placeAt(towns, id);
}

export const countryAt = (towns, point) => nearestTown(towns, point)?.region.country.code;

/** The point itself, under the name of the nearest place. */
export function namePoint(towns, point, language) {
  const place = nearestTown(towns, point);
  if (place) return describePlaces([{ place, point }], language)[0];
  const label = formatPoint(point, 2);
  return { label, name: label, area: '', ...point };
}

/** The large town by which people would say where a point is: London, not its nearest borough. */
export function largeTownNear(towns, point, language) {
  const { weight, withinKm, compared } = LARGE_TOWN;
  const isLarge = (id) => towns.weights[id] >= weight;
  const pull = (town) => 10 ** town.weight / (distanceKm(point, town) + 5) ** 3;
  const [town] = around(towns.tree, point.lng, point.lat, compared, withinKm, isLarge)
    .map((id) => placeAt(towns, id))
    .sort((a, b) => pull(b) - pull(a));
  return town ? { name: townName(town, language), lat: town.lat, lng: town.lng } : null;
}
