// Offers the places whose name is all that was typed, or starts with it.
import { distance as slipsBetween } from 'fastest-levenshtein';
import { SHORTEST_WITH_TYPO } from '#rules/fold.js';
import { nameKeys, nameKinds } from './name-keys.js';
import { startingOneSlipFrom, startingWith, wholeTexts } from './prefix-ranges.js';
import { nameKindPoints } from './ranking.js';
import { textAt, textLength } from './text-list.js';

// After three letters the user is most likely still typing, so a whole name counts for less.
const unfinishedPoints = (key) => (key.length <= 3 ? -0.5 : -1.5);
const TYPO_POINTS = -5;
const SHORTEST_WITH_TWO_TYPOS = 7;
const SHORTEST_WITH_THREE_TYPOS = 11;
// Weights beside the keys are rounded up, so this is from 10,000 people.
const TOWN_WEIGHT = 5;
const CROWD = 2000;

const named = { match: 'name' };
const mistyped = { match: 'name', isUnsure: true };

function offerRange(ranking, index, range, { wholePoints, startPoints, details }) {
  const { keys, keyPlaces, keyKinds, keyWeights } = index;
  const whole = wholeTexts(keys, range);
  // One Latin letter starts 50,000 names, and nobody expects a village or an old name after it.
  const isCrowded = range.to - range.from > CROWD;
  const leastWeight = range.depth === 1 ? TOWN_WEIGHT + 1 : TOWN_WEIGHT;
  for (let at = range.from; at < range.to; at += 1) {
    const isMinor = keyWeights[at] < leastWeight || keyKinds[at] === nameKinds.other;
    if (isCrowded && isMinor && at >= whole.to) continue;
    const kindPoints = nameKindPoints[keyKinds[at]];
    // Large cities have names in a hundred languages, whose starts would match anything.
    const points = at < whole.to ? wholePoints + kindPoints : startPoints + 2 * kindPoints;
    if (points + keyWeights[at] <= ranking.leastUseful) continue;
    const isTownOnly = keyKinds[at] === nameKinds.district;
    ranking.offerAt(
      index,
      keyPlaces[at],
      points,
      isTownOnly ? { ...details, match: 'address' } : details,
    );
  }
}

export function offerNamesStartingWith(ranking, index, words, points = 0) {
  for (const key of nameKeys(words)) {
    offerRange(ranking, index, startingWith(index.keys, key), {
      wholePoints: points,
      startPoints: points + unfinishedPoints(key),
      details: named,
    });
  }
}

/** Offers the names that are one typo away; with `unfinished`, those that start so as well. */
export function offerMistypedNames(ranking, index, words, { unfinished, points = 0 }) {
  const key = words.join('');
  if (key.length < SHORTEST_WITH_TYPO) return;
  for (const range of startingOneSlipFrom(index.keys, key)) {
    offerRange(ranking, index, unfinished ? range : wholeTexts(index.keys, range), {
      wholePoints: points + TYPO_POINTS,
      startPoints: points + TYPO_POINTS + unfinishedPoints(key),
      details: mistyped,
    });
  }
}

/** Offers the larger towns whose long name was spelled by ear, as in "Edinborough". */
export function offerMisspelledTowns(ranking, index, words) {
  const { keys, keyPlaces, keyKinds, keyWeights } = index;
  const key = words.join('');
  if (key.length < SHORTEST_WITH_TWO_TYPOS) return;
  const slips = key.length >= SHORTEST_WITH_THREE_TYPOS ? 3 : 2;
  const { from, to } = startingWith(keys, key.slice(0, 2));
  for (let at = from; at < to; at += 1) {
    if (keyWeights[at] < TOWN_WEIGHT || Math.abs(textLength(keys, at) - key.length) > slips)
      continue;
    if (slipsBetween(key, textAt(keys, at)) > slips) continue;
    ranking.offerAt(index, keyPlaces[at], TYPO_POINTS - 2 + nameKindPoints[keyKinds[at]], mistyped);
  }
}
