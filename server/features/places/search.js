import { distanceKm } from '#rules/distance.js';
import { foldedWords } from '#rules/fold.js';
import { readAddress } from './by-address.js';
import { offerTownOfArea } from './by-area.js';
import { offerMisspelledTowns, offerMistypedNames, offerNamesStartingWith } from './by-name.js';
import { describePlaces } from './labels.js';
import { keyOf } from './name-keys.js';
import { countryAt } from './nearest.js';
import { lookUpPostcode } from './postcodes/look-up.js';
import { takePostcodes } from './postcodes/typed-codes.js';
import { startingWith } from './prefix-ranges.js';
import { Ranking } from './ranking.js';

// "Co. Cork" and "County Durham" are found by the town that they are named after.
const COUNTY = /^(?:co\.\s*|(?:co|county)\s+)(?=\S{4})/i;
// What a name that takes in every word gains on a reading that leaves some over: "Milton Key".
const ALL_WORDS_POINTS = 5;
// In France "Montpelier" is a typo, not the town in Vermont.
const LIKELY_TYPO_POINTS = 2;
const FAR_KM = 150;

function startsName([{ keys }], text) {
  const { from, to } = startingWith(keys, keyOf(text));
  return from < to;
}

function offerNames({ indexes, ranking }, text, readings) {
  const [towns] = indexes;
  const words = foldedWords(text);
  const isRead = readings.some((one) => one.explainsAll && !one.isCutShort && !one.isUnsure);
  const points = readings.length > 0 && !isRead ? ALL_WORDS_POINTS : 0;
  // After a comma comes a region: "Salem, MA" is not the start of "Salemma".
  if (!/,\s*\S/.test(text)) {
    for (const index of indexes) offerNamesStartingWith(ranking, index, words, points);
  }
  offerTownOfArea(ranking, towns, words);
  if (isRead || (ranking.best.length >= ranking.limit && words.join('').length < 6)) return;
  const unfinished = ranking.best.length === 0 && readings.length === 0;
  const isAbroad = ({ place }) => ranking.countryPoints(place.region) === 0;
  const isLikelyTypo =
    words.length === 1 && ranking.countries.length > 0 && ranking.best.every(isAbroad);
  offerMistypedNames(ranking, towns, words, {
    unfinished,
    points: isLikelyTypo ? LIKELY_TYPO_POINTS : points,
  });
  if (unfinished) offerMisspelledTowns(ranking, towns, words);
}

function rank(search, text, postal) {
  const { rest, codes } = takePostcodes(text);
  const postcodes = postal ? codes.flatMap((code) => lookUpPostcode(postal, code)) : [];
  const isAddress = codes.length > 0 || foldedWords(text).length > 1;
  const mayHaveTypo = codes.length > 0 || !startsName(search.indexes, text);
  const readings = isAddress ? readAddress(search, rest, { postcodes, mayHaveTypo }) : [];
  if (codes.length === 0 && /\p{L}/u.test(text)) offerNames(search, text, readings);
  for (const reading of readings) {
    // With a street in the text, the user has a more exact spot in mind than we can give.
    const isExact =
      reading.isWholeText && !/\d/.test(rest) && (reading.hasPostcode || codes.length === 0);
    const match = !isExact ? 'address' : reading.hasPostcode ? 'postcode' : 'name';
    search.ranking.offer({ ...reading, match });
  }
  return codes;
}

function warningFor({ place, isUnsure }, { countries, near }) {
  if (countries.length > 0 && !countries.includes(place.region.country.code)) return 'abroad';
  if (near && distanceKm(near, place) > FAR_KM) return 'far';
  return isUnsure ? 'unsure' : null;
}

/**
 * The places that a name, its start, a postcode or an address means, best first. `region` and
 * `near` say where the user is. `isUnknownPostcode` says that only a town's name will help.
 */
export function searchPlaces(
  { towns, postal },
  text,
  { near, region, limit = 8, language = 'en' } = {},
) {
  // A phone's region is often not where its owner lives.
  const countries = [...new Set([region, near && countryAt(towns, near)])].filter(Boolean);
  const ranking = new Ranking({ near, countries, limit });
  const indexes = postal ? [towns, postal] : [towns];
  const codes = rank({ indexes, ranking }, text.trim().replace(COUNTY, ''), postal);
  const places = describePlaces(ranking.best, language).map((place, at) => ({
    ...place,
    match: ranking.best[at].match,
    warning: warningFor(ranking.best[at], ranking),
  }));
  const items = places.filter(
    ({ label }, at) => places.findIndex((other) => other.label === label) === at,
  );
  const isForeignCode = ({ isPostcode }, at) => isPostcode && places[at].warning === 'abroad';
  const mayBeLocal = countries.some((country) => !postal?.countries.includes(country));
  const isUnknownPostcode =
    codes.length > 0 && (items.length === 0 || (mayBeLocal && ranking.best.every(isForeignCode)));
  return { items, isUnknownPostcode };
}
