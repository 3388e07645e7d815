// What the words around a town's name say of its county, region and country.
import { foldedWords } from '#rules/fold.js';
import { otherDistrictNames } from './everyday-names.js';
import { nameKinds, splitName } from './name-keys.js';
import { districtAt, nameOf } from './place.js';

const LONGEST_AREA = 5;
const JOINED = / and |, /;
const points = { whole: 6, cutShort: 4, again: 1.5 };

const officialWords = new Set(
  foldedWords(`county council borough city of the royal metropolitan greater parish kreis landkreis
    kreisfreie stadt politischer bezirk département de du provincia di`),
);
const compassWords = new Set(foldedWords('north south east west central riding'));

function keysOfName(name) {
  const words = foldedWords(name);
  const own = words.filter((word) => !officialWords.has(word));
  return [words, own, own.filter((word) => !compassWords.has(word))].map((some) => some.join(''));
}

export function keysOfDistrict(name) {
  // "Newry Mourne and Down" is a council; people give the county.
  const names = [
    name,
    ...(JOINED.test(name) ? name.split(JOINED) : []),
    ...(otherDistrictNames[name]?.split(',') ?? []),
  ];
  return [...new Set(names.flatMap(keysOfName))].filter(Boolean);
}

/** "North Yorkshire" is also typed as "Yorkshire", and "County Cork" as "Cork". */
function districtKeys(index, id) {
  index.districtKeys ??= new Map();
  const at = index.districtOf[id];
  if (!index.districtKeys.has(at))
    index.districtKeys.set(at, keysOfDistrict(districtAt(index, id)));
  return index.districtKeys.get(at);
}

function areasOf({ place, kind }) {
  const { index, id, region, postal } = place;
  const counties = [
    ...districtKeys(index, id),
    ...(postal ? districtKeys(postal.index, postal.id) : []),
  ];
  const addition = kind === nameKinds.short && splitName(nameOf(place))?.addition;
  return [region.keys, region.country.keys, counties, ...(addition ? [addition] : [])];
}

// "Mass." starts Massachusetts, and "Herts" nearly starts Hertfordshire.
const isCutFrom = (typed, key) =>
  key.startsWith(typed) ||
  (typed.length > 3 && typed.endsWith('s') && key.startsWith(typed.slice(0, -1)));

function readArea(words, start, keys) {
  let [typed, found] = ['', null];
  for (let at = start; at < Math.min(words.length, start + LONGEST_AREA); at += 1) {
    const { word, closes, isFiller } = words[at];
    typed += word;
    // Within a run, "in" and "de" are words, not Indiana and Delaware.
    if (keys.includes(typed) && (closes || !isFiller || at > start)) {
      found = { end: at + 1, points: points.whole };
    } else if (closes && !found && keys.some((key) => isCutFrom(typed, key))) {
      const isWord = isFiller && at === start && word.length > 2;
      if (!isWord) found = { end: at + 1, points: points.cutShort, isCutShort: true };
    }
    if (words[at].endsPart) break;
  }
  return found;
}

/**
 * The points that a named place gains from the words outside `start` to `end`, and the positions
 * of those that it explains. An area comes after the name, unless no town shares its name:
 * "Stuttgart-Vaihingen" is not the Vaihingen in the county of Stuttgart.
 */
export function readAreas(words, { start, end }, named) {
  const reading = { points: 0, explained: [], isCutShort: false };
  let unread;
  for (let at = 0; at < words.length; at += 1) {
    if ((at >= start && at < end) || words[at].inStreet) continue;
    if (at < start && words[at].namesLargeTown) continue;
    unread ??= areasOf(named);
    let best;
    for (const keys of unread) {
      const area = readArea(words, at, keys);
      if (!area || (at < start && (area.isCutShort || area.end > start))) continue;
      if (!best || area.end > best.end || area.points > best.points) best = { ...area, keys };
    }
    if (!best) continue;
    unread = unread.filter((keys) => keys !== best.keys);
    reading.points += reading.points > 0 ? best.points - points.again : best.points;
    reading.isCutShort ||= Boolean(best.isCutShort);
    for (; at < best.end; at += 1) reading.explained.push(at);
    at -= 1;
  }
  return reading;
}
