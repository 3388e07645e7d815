// Finds the town in "Springfield, IL", "Köln-Ehrenfeld" or "12 London Road, Brighton BN1 4JA".
// Each place that some of the words name is a reading, and gains for what else it explains: its
// county or country, the town that it is part of, a postcode. Unknown words cost nothing.
import { distanceKm } from '#rules/distance.js';
import { addressWords } from './address-words.js';
import { readAreas } from './areas.js';
import { nameKinds } from './name-keys.js';
import { exactSpans, isNameIn, mistypedSpans, overlap } from './name-spans.js';
import { builtUpKm, isWithin, surroundingsKm } from './place.js';
import { nameKindPoints } from './ranking.js';
import { isContradicted, isGuess, withRivals, worthOffering } from './rival-readings.js';

const points = { town: 4, townPerKm: -0.1, postcode: 8, postcodeAlone: 1, fullPostcodeAlone: 5 };
const SMALLEST_TOWN = 3.7;
const LARGE_TOWN = 4.7;
// Neuss is as close to Düsseldorf as a district, but too large to be one.
const DISTRICT_SMALLER_BY = 1.2;
const NEAR_KM = 50;
const WHOLE_CITY_KINDS = [nameKinds.main, nameKinds.short, nameKinds.other];

const positionsOf = ({ start, end }) => Array.from({ length: end - start }, (_, at) => start + at);
const mayBeTown = ({ place, kind }, least) =>
  place.weight >= least && WHOLE_CITY_KINDS.includes(kind);

// "Frankfurt-Griesheim" lies in the town, "Otley, Leeds" around it, "Ilkley near Leeds" further out.
function reachKm(words, span, townSpan, { weight }) {
  if (townSpan.start < span.start || span.isFiller) return builtUpKm(weight);
  return words[townSpan.start - 1].saysNear ? NEAR_KM : surroundingsKm(weight);
}

/** The larger town, named elsewhere in the text, that a place lies in or by. */
function townAround(words, spans, span, place) {
  let best = null;
  for (const other of spans) {
    if (overlap(other, span) || other.isFiller || other.isStreet) continue;
    for (const { place: town, kind } of other.towns) {
      if (town.weight <= place.weight || !isWithin(place, town, reachKm(words, span, other, town)))
        continue;
      const km = distanceKm(place, town);
      const gain =
        points.town +
        km * points.townPerKm +
        town.weight -
        place.weight +
        nameKindPoints[kind] +
        (other.isMistyped ? other.doubts : 0);
      if (gain > (best?.gain ?? 0))
        best = { town, span: other, gain, isPart: km <= builtUpKm(town.weight) };
    }
  }
  return best;
}

function readingOf({ words, spans, postcodes }, span, named) {
  const { place, kind } = named;
  const around =
    !span.isMistyped &&
    !span.isStreet &&
    kind !== nameKinds.district &&
    townAround(words, spans, span, place);
  if (kind === nameKinds.ending && !around?.isPart) return [];
  const taken = around ? positionsOf(around.span) : [];
  const rest = around
    ? words.map((word, at) => (taken.includes(at) ? { ...word, inStreet: true } : word))
    : words;
  const areas = readAreas(rest, span, named);
  const [postcode] = postcodes
    .filter((code) => isWithin(place, code.point, surroundingsKm(place.weight)))
    .sort((a, b) => distanceKm(place, a.point) - distanceKm(place, b.point));
  const own = around && span.isFiller ? span.doubts : span.points;
  // "Mallow, Cork" may name the county, which says more than the city nearby.
  const inCounty = around ? readAreas(words, span, named).points - areas.points : 0;
  return {
    span,
    place,
    kind,
    town:
      around?.isPart && around.town.weight - place.weight > DISTRICT_SMALLER_BY
        ? around.town
        : undefined,
    // In a city the postcode says where; in the country the village does.
    point: postcode && place.weight >= LARGE_TOWN ? postcode.point : undefined,
    hasPostcode: Boolean(postcode),
    explained: [...positionsOf(span), ...taken, ...areas.explained],
    isCutShort: areas.isCutShort,
    points:
      own +
      nameKindPoints[kind] +
      areas.points +
      Math.max(around?.gain ?? 0, inCounty) +
      (postcode ? points.postcode : 0),
  };
}

function readingOfPostcode(words, { place, point, isFull, isImported }) {
  const span = { start: 0, end: 0 };
  const areas = readAreas(words, span, { place });
  const alone = isFull ? points.fullPostcodeAlone : points.postcodeAlone;
  // A code is as likely to be a village's as a city's, and an operator imports what their users type.
  const size = 4 - 0.9 * place.weight + (isImported ? 0.5 : 0);
  return {
    span,
    place,
    point,
    hasPostcode: true,
    isPostcode: true,
    explained: areas.explained,
    points: alone + areas.points + size,
  };
}

const explainsAll = (words, reading) =>
  words.every((word, at) => word.isFiller || word.inStreet || reading.explained.includes(at));

function readSpans(words, found, postcodes) {
  const spans = found.map((span) => ({
    ...span,
    towns: span.named.filter((named) => mayBeTown(named, SMALLEST_TOWN)),
  }));
  const text = { words, spans, postcodes };
  return spans.flatMap((span) => span.named.flatMap((named) => readingOf(text, span, named)));
}

/**
 * Each place that the text may mean, with its `points`. It `isUnsure` if it rests on a typo or a
 * street's name, or goes against another part of the text.
 */
export function readAddress({ indexes, ranking }, text, { postcodes, mayHaveTypo }) {
  const words = addressWords(text, (name) => isNameIn(indexes, name));
  const exact = exactSpans(indexes, words);
  for (const { name, named, doubts } of exact) {
    if (doubts === 0 && named.some((one) => mayBeTown(one, LARGE_TOWN))) {
      for (const word of name) word.namesLargeTown = true;
    }
  }
  let readings = readSpans(words, exact, postcodes);
  const isSettled = (reading) =>
    explainsAll(words, reading) && (reading.place.weight >= SMALLEST_TOWN || reading.points > 0);
  if (mayHaveTypo && !readings.some(isSettled)) {
    readings = readSpans(words, [...exact, ...mistypedSpans(indexes[0], words, exact)], postcodes);
  }
  // The town that was typed is the better name for its own postcode.
  if (
    !readings.some(({ hasPostcode, span }) => hasPostcode && span.doubts === 0 && !span.isFiller)
  ) {
    readings.push(...postcodes.map((postcode) => readingOfPostcode(words, postcode)));
  }
  return worthOffering(withRivals(readings, words, ranking)).map((reading) => ({
    ...reading,
    explainsAll: explainsAll(words, reading),
    isWholeText: reading.explained.length === words.length && reading.kind !== nameKinds.district,
    isUnsure:
      isGuess(reading) || (!reading.hasPostcode && isContradicted(reading, words, postcodes)),
  }));
}
