// Any few words in a row may be a place's name. A span is such words, with the places so named.
import { nameKeys, nameKinds } from './name-keys.js';
import { isSamePlace, placeAt } from './place.js';
import { equalTo, startingOneSlipFrom, wholeTexts } from './prefix-ranges.js';

const LONGEST_NAME = 6;
const LONGEST_MISTYPED_NAME = 3;
const SHORTEST_MISTYPED_KEY = 5;
const points = {
  edge: 0.5,
  street: -7,
  doubtful: -3,
  filler: -8,
  inLongerName: -6,
  besideFiller: -1,
  typo: -3.5,
};

const plain = (words) => words.map(({ word }) => word);

function placesIn(ranges) {
  const named = [];
  for (const { index, from, to } of ranges) {
    for (let at = from; at < to; at += 1) {
      const [place, kind] = [placeAt(index, index.keyPlaces[at]), index.keyKinds[at]];
      const known = place.postal && named.find((other) => isSamePlace(other.place, place));
      if (known) known.place = place;
      else named.push({ place, kind });
    }
  }
  return named;
}

function spansOf(words, longest, rangesOf) {
  const spans = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= Math.min(words.length, start + longest); end += 1) {
      const name = words.slice(start, end);
      const named = placesIn(rangesOf(name, { start, end }));
      if (named.length > 0) spans.push({ start, end, name, named });
      if (words[end - 1].endsPart) break;
    }
  }
  return spans;
}

export const overlap = (a, b) => a.start < b.end && b.start < a.end;

const isStreet = (span) => span.name.at(-1).inStreet;
const holds = (outer, inner) =>
  outer !== inner && outer.start <= inner.start && outer.end >= inner.end;

// "York" is not meant in "New York", but London may well be in "East London".
function pointsWithin(outer, inner) {
  const isName =
    holds(outer, inner) &&
    !isStreet(outer) &&
    outer.named.some(({ kind }) => kind !== nameKinds.ending);
  if (!isName) return 0;
  const addsFillers = outer.name.every((word) => word.isFiller || inner.name.includes(word));
  return addsFillers ? points.besideFiller : points.inLongerName;
}

function weigh(span, spans) {
  const { name } = span;
  const isFiller = name.every((word) => word.isFiller);
  const within = Math.min(0, ...spans.map((outer) => pointsWithin(outer, span)));
  const doubts =
    (isStreet(span) ? points.street : 0) +
    (name.some((word) => word.isDoubtful) ? points.doubtful : 0) +
    (within === points.inLongerName ? within : 0) +
    (span.isMistyped ? points.typo : 0);
  const edges = (name[0].opens + name.at(-1).closes - 2) * points.edge;
  return {
    ...span,
    isFiller,
    isStreet: isStreet(span),
    doubts,
    points:
      doubts +
      edges +
      (within === points.besideFiller ? within : 0) +
      (isFiller ? points.filler : 0),
  };
}

export const isNameIn = (indexes, words) =>
  indexes.some(({ keys }) => {
    const { from, to } = equalTo(keys, words.join(''));
    return from < to;
  });

export function exactSpans(indexes, words) {
  const spans = spansOf(words, LONGEST_NAME, (name) => {
    // "12 London Road" is certainly a street, while Federal Way is a town.
    if (name.at(-1).inStreet && name.at(-1).isNumbered) return [];
    const keys = nameKeys(plain(name));
    return indexes.flatMap((index) => keys.map((key) => ({ index, ...equalTo(index.keys, key) })));
  });
  return spans.map((span) => weigh(span, spans));
}

/** The towns that are one typo from words which name nothing, or only villages. */
export function mistypedSpans(towns, words, exact) {
  const spans = spansOf(words, LONGEST_MISTYPED_NAME, (name, span) => {
    const key = plain(name).join('');
    const isUnlikely =
      key.length < SHORTEST_MISTYPED_KEY ||
      // All the words together are tried as one name anyway.
      (name.length > 1 && name.length === words.length) ||
      words.slice(0, span.start).some((word) => word.namesLargeTown) ||
      name.some((word) => word.inStreet) ||
      name.every((word) => word.isFiller || word.namesLargeTown) ||
      (name.length > 1 &&
        (name.at(-1).word.length < 3 ||
          (!name.at(-1).closes && !name[0].opens) ||
          exact.some((other) => holds(other, span))));
    if (isUnlikely) return [];
    return startingOneSlipFrom(towns.keys, key).map((range) => ({
      index: towns,
      ...wholeTexts(towns.keys, range),
    }));
  });
  return spans.map((span) => weigh({ ...span, isMistyped: true }, exact));
}
