import { SHORTEST_WITH_TYPO } from '#rules/fold.js';
import { nameKeys } from './name-keys.js';
import { startingOneSlipFrom, startingWith, wholeTexts } from './prefix-ranges.js';
import { nameKindPoints } from './ranking.js';

// After three letters the user is most likely still typing, so a whole name counts for less.
const unfinishedPoints = (key) => (key.length <= 3 ? -0.5 : -1.5);
const TYPO_POINTS = -5;
const COUNTRY_POINTS = -1;

function offerRange(ranking, range, wholePoints, startPoints) {
  const { keys, keyPlaces, keyKinds, keyWeights } = ranking.index;
  const whole = wholeTexts(keys, range);
  for (let at = range.from; at < range.to; at += 1) {
    const kindPoints = nameKindPoints[keyKinds[at]];
    // Large cities have names in a hundred languages, whose starts would match anything.
    const points = at < whole.to ? wholePoints + kindPoints : startPoints + 2 * kindPoints;
    // One letter starts 50,000 names; a rounded-up weight beside each spares looking most up.
    if (points + keyWeights[at] <= ranking.leastUseful) continue;
    ranking.offer(keyPlaces[at], points, 'name');
  }
}

export function offerNamesStartingWith(ranking, words) {
  for (const key of nameKeys(words)) {
    offerRange(ranking, startingWith(ranking.index.keys, key), 0, unfinishedPoints(key));
  }
}

/** For a country's name, offers its largest city. Its two-letter code starts too many names. */
export function offerCityOfCountry(ranking, words) {
  const { regions, regionOf, weights } = ranking.index;
  const key = words.join('');
  const region = key.length > 2 && regions.find(({ country }) => country.keys.includes(key));
  if (!region) return;
  let largest;
  regionOf.forEach((at, id) => {
    if (regions[at].country === region.country && !(weights[largest] >= weights[id])) largest = id;
  });
  ranking.offer(largest, COUNTRY_POINTS, 'name');
}

/** Offers the names that are one typo away; with `unfinished`, those that start so as well. */
export function offerMistypedNames(ranking, words, { unfinished }) {
  const { keys } = ranking.index;
  const key = words.join('');
  if (key.length < SHORTEST_WITH_TYPO) return;
  for (const range of startingOneSlipFrom(keys, key)) {
    const offered = unfinished ? range : wholeTexts(keys, range);
    offerRange(ranking, offered, TYPO_POINTS, TYPO_POINTS + unfinishedPoints(key));
  }
}
