import { distanceKm } from '#rules/distance.js';
import { foldedWords } from '#rules/fold.js';
import { readAddress } from './by-address.js';
import { areasCalled } from './by-area.js';
import { describePlaces } from './labels.js';
import { keyOf, nameKeys, nameKinds } from './name-keys.js';
import { countryAt } from './nearest.js';
import { isWithin, regionAt } from './place.js';
import { loadPlaceIndex } from './place-index.js';
import { equalTo } from './prefix-ranges.js';
import { nameKindPoints, Ranking } from './ranking.js';

/** Whatever a town this close to home is called, it may be meant. */
export const NEARBY_KM = 50;
const [TOWN_WITH_DISTRICTS, BETTER_KNOWN_THAN_A_STATE] = [4.7, 5.3];

function offerWholeName(ranking, towns, text, leastWeight = 0) {
  for (const key of nameKeys(foldedWords(text))) {
    const { from, to } = equalTo(towns.keys, key);
    for (let at = from; at < to; at += 1) {
      const [id, kind] = [towns.keyPlaces[at], towns.keyKinds[at]];
      if (kind !== nameKinds.ending && towns.weights[id] >= leastWeight)
        ranking.offerAt(towns, id, nameKindPoints[kind]);
    }
  }
}

/** "Dublin, Ohio" and "Hackney London", where every word says which town it is. */
function offerWithArea(ranking, towns, text) {
  if (foldedWords(text).length < 2) return;
  readAddress({ indexes: [towns], ranking }, text, { postcodes: [], mayHaveTypo: false })
    .filter(({ isWholeText, isUnsure, isCutShort }) => isWholeText && !isUnsure && !isCutShort)
    .forEach((reading) => ranking.offer(reading));
}

/** "Köln-Ehrenfeld", whose district we may not know. */
function offerBeforeHyphen(ranking, towns, text) {
  const [, town] = text.match(/^([^-]+)-\p{L}+$/u) ?? [];
  if (town) offerWholeName(ranking, towns, town, TOWN_WITH_DISTRICTS);
}

/** "Ireland" and "Kent" mean the country and the county, not a far town of that name. */
function isNamesakeOfArea(towns, text, place, near) {
  if (near && isWithin(place, near, NEARBY_KM)) return false;
  const { country, region, counties } = areasCalled(towns, keyOf(text));
  const countryOf = (id) => regionAt(towns, id).country.code;
  const own = place.region.country.code;
  if (country !== undefined) return countryOf(country) !== own;
  const isInOtherRegion = region !== undefined && regionAt(towns, region) !== place.region;
  if (isInOtherRegion && place.weight < BETTER_KNOWN_THAN_A_STATE) return true;
  const home = near && countryAt(towns, near);
  return own !== home && counties.some((id) => countryOf(id) === home);
}

/**
 * The town that the whole text names, or null: no start of a name and no typo. Of namesakes it
 * takes the one near the point, unless a far one is many times larger.
 * Gives `{ label, name, area, lat, lng, population, distanceKm }`.
 */
export async function townNamed(text, { near, language = 'en' }) {
  const towns = await loadPlaceIndex();
  const ranking = new Ranking({ near, limit: 1 });
  for (const offer of [offerWholeName, offerWithArea, offerBeforeHyphen]) {
    if (ranking.best.length === 0) offer(ranking, towns, text);
  }
  const [best] = ranking.best;
  if (!best || isNamesakeOfArea(towns, text, best.place, near)) return null;
  const [town] = describePlaces([best], language);
  return {
    ...town,
    population: Math.round(10 ** best.place.weight),
    distanceKm: near ? distanceKm(near, town) : null,
  };
}
