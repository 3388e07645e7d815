import { foldedWords } from '#rules/fold.js';
import { describePlaces } from './labels.js';
import { nameKeys, nameKinds } from './name-keys.js';
import { loadPlaceIndex } from './place-index.js';
import { startingWith, wholeTexts } from './prefix-ranges.js';
import { nameKindPoints, Ranking } from './ranking.js';
import { distanceKm } from '#rules/distance.js';

/**
 * The town whose whole name is the text, or null: no start of a name and no typo. Of namesakes it
 * takes the one near the point, unless a far one is many times larger.
 * Gives `{ label, name, area, lat, lng, population, distanceKm }`.
 */
export async function townNamed(text, { near, language = 'en' }) {
  const index = await loadPlaceIndex();
  const ranking = new Ranking(index, { near, limit: 1 });
  for (const key of nameKeys(foldedWords(text))) {
    const { from, to } = wholeTexts(index.keys, startingWith(index.keys, key));
    for (let at = from; at < to; at += 1) {
      const kind = index.keyKinds[at];
      if (kind !== nameKinds.ending) ranking.offer(index.keyPlaces[at], nameKindPoints[kind]);
    }
  }
  if (ranking.best.length === 0) return null;
  const [{ id }] = ranking.best;
  const [town] = describePlaces(index, [id], language);
  return {
    ...town,
    population: Math.round(10 ** index.weights[id]),
    distanceKm: near ? distanceKm(near, town) : null,
  };
}
