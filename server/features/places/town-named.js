import { distanceKm } from '#rules/distance.js';
import { foldedWords } from '#rules/fold.js';
import { describePlaces } from './labels.js';
import { nameKeys, nameKinds } from './name-keys.js';
import { loadPlaceIndex } from './place-index.js';
import { equalTo } from './prefix-ranges.js';
import { nameKindPoints, Ranking } from './ranking.js';

/**
 * The town whose whole name is the text, or null: no start of a name and no typo. Of namesakes it
 * takes the one near the point, unless a far one is many times larger.
 * Gives `{ label, name, area, lat, lng, population, distanceKm }`.
 */
export async function townNamed(text, { near, language = 'en' }) {
  const towns = await loadPlaceIndex();
  const ranking = new Ranking({ near, limit: 1 });
  for (const key of nameKeys(foldedWords(text))) {
    const { from, to } = equalTo(towns.keys, key);
    for (let at = from; at < to; at += 1) {
      const kind = towns.keyKinds[at];
      if (kind !== nameKinds.ending)
        ranking.offerAt(towns, towns.keyPlaces[at], nameKindPoints[kind]);
    }
  }
  const [town] = describePlaces(ranking.best, language);
  if (!town) return null;
  return {
    ...town,
    population: Math.round(10 ** ranking.best[0].place.weight),
    distanceKm: near ? distanceKm(near, town) : null,
  };
}
