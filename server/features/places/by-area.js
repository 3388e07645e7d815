// A country, state or county that is typed alone stands for its largest town.
import { regionAt } from './place.js';
import { equalTo } from './prefix-ranges.js';

const points = { country: -1, area: -1.5 };
// Shorter ones start too many names.
const SHORTEST = { country: 3, area: 4 };

// The towns come smallest first, so of two areas with one name the larger stays.
const byKey = (ids, keysOf) =>
  new Map([...ids].flatMap((id) => keysOf(id).map((key) => [key, id])));

const listWorld = (towns) => ({
  countries: byKey(towns.largestInRegion, (id) => regionAt(towns, id).country.keys),
  regions: byKey(towns.largestInRegion, (id) => regionAt(towns, id).keys),
});

/** The largest town of the `country`, the `region` and each of the `counties` with this key. */
export function areasCalled(towns, key) {
  const { countries, regions } = (towns.areas ??= listWorld(towns));
  const { from, to } = equalTo(towns.countyKeys, key);
  return {
    country: countries.get(key),
    region: regions.get(key),
    counties: [...towns.countyTowns.subarray(from, to)],
  };
}

export function offerTownOfArea(ranking, towns, words) {
  const key = words.join('');
  if (key.length < SHORTEST.country) return;
  const { country, region, counties } = areasCalled(towns, key);
  const offer = (id, gained, isUnsure) =>
    id !== undefined && ranking.offerAt(towns, id, gained, { match: 'name', isUnsure });
  offer(country, points.country, false);
  if (key.length < SHORTEST.area) return;
  offer(region, points.area, true);
  for (const id of counties) {
    if (ranking.countryPoints(regionAt(towns, id)) > 0) offer(id, points.area, true);
  }
}
