// Finds the town in "Springfield, IL" or "12 London Road, Brighton". Any few words in a row may be
// its name; the best reading is the one that explains the most words, and none of the street's.
import { SHORTEST_WITH_TYPO } from '#rules/fold.js';
import { addressWords } from './address-words.js';
import { nameKeys, nameKinds } from './name-keys.js';
import { startingOneSlipFrom, startingWith, wholeTexts } from './prefix-ranges.js';
import { nameKindPoints } from './ranking.js';
import { keyOf } from './regions.js';
import { textAt } from './text-list.js';

const LONGEST_NAME = 5;
const MOST_AREA_WORDS = 8;
const points = { word: 4, edge: 2, unfinishedArea: -2, beforeHouseNumber: -5, typo: -5 };

const plain = (words) => words.map(({ word }) => word);

// How many of the words, from the first on, name one of the keys. The last may be cut short.
function readArea(words, keys) {
  for (let count = Math.min(words.length, LONGEST_NAME); count > 0; count -= 1) {
    const typed = plain(words.slice(0, count)).join('');
    if (keys.includes(typed)) return { count, points: count * points.word };
    if (words[count - 1].closes && keys.some((key) => key.startsWith(typed))) {
      return { count, points: count * points.word + points.unfinishedArea };
    }
  }
  return null;
}

// What the words after a name say of the place's district, region and country.
function readAreas(index, id, words) {
  const reading = { count: 0, points: 0, follows: false };
  if (words.length === 0) return reading;
  const region = index.regions[index.regionOf[id]];
  const district = keyOf(textAt(index.districts, index.districtOf[id]));
  const unread = new Set([region.keys, region.country.keys, [district]]);
  for (let at = 0; at < words.length;) {
    const [area] = [...unread]
      .map((keys) => ({ keys, ...readArea(words.slice(at), keys) }))
      .filter(({ count }) => count)
      .sort((a, b) => b.points - a.points);
    if (area) {
      unread.delete(area.keys);
      reading.count += area.count;
      reading.points += area.points;
      reading.follows ||= at === 0;
    }
    at += area?.count ?? 1;
  }
  return reading;
}

function rangesNamed(keys, name) {
  const whole = (ranges) =>
    ranges.map((range) => wholeTexts(keys, range)).filter(({ from, to }) => from < to);
  const spellings = nameKeys(plain(name));
  const exact = whole(spellings.map((key) => startingWith(keys, key)));
  if (exact.length > 0 || !name[0].opens || spellings[0].length <= SHORTEST_WITH_TYPO) {
    return { ranges: exact, isMistyped: false };
  }
  return { ranges: whole(startingOneSlipFrom(keys, spellings[0])), isMistyped: true };
}

function readingsOfName(index, words, start, end) {
  const name = words.slice(start, end);
  const outsideStreet = name.filter(({ inStreet }) => !inStreet).length;
  if (outsideStreet === 0) return [];
  const { ranges, isMistyped } = rangesNamed(index.keys, name);
  const wording =
    outsideStreet * points.word +
    (name[0].opens ? points.edge : 0) +
    (name[0].beforeHouseNumber ? points.beforeHouseNumber : 0) +
    (isMistyped ? points.typo : 0);
  const readings = [];
  for (const { from, to } of ranges) {
    for (let at = from; at < to; at += 1) {
      const [id, kind] = [index.keyPlaces[at], index.keyKinds[at]];
      if (kind === nameKinds.ending) continue;
      const areas = readAreas(index, id, words.slice(end, end + MOST_AREA_WORDS));
      if (!name.at(-1).closes && !areas.follows) continue;
      readings.push({
        id,
        points: wording + areas.points + nameKindPoints[kind],
        explainsAll: name.length + areas.count === words.length,
      });
    }
  }
  return readings;
}

/** Each place that the text may mean, with its points and whether any word is left over. */
export function readAddress(index, text) {
  const words = addressWords(text);
  const readings = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= Math.min(words.length, start + LONGEST_NAME); end += 1) {
      readings.push(...readingsOfName(index, words, start, end));
      if (words[end - 1].closes) break;
    }
  }
  const most = readings.reduce((best, reading) => Math.max(best, reading.points), -Infinity);
  // "Springfield, IL" narrows: a reading that explains a whole word less is no longer offered.
  return readings.filter((reading) => reading.points > most - points.word);
}
