import { foldedWords } from '#rules/fold.js';
import { readTrades } from '#rules/search/query.js';
import { isPadding } from '#rules/search/common-words.js';
import { splitWords } from '#rules/search/words.js';
import { isCommonWord, isOrdinary } from '#server/core/ordinary-words.js';
import { townNamed } from '#server/features/places/town-named.js';

const MOST_WORDS = 4;
const leadIns = new Set(foldedWords('in near around nahe bei nähe raum umgebung um'));
const linkingWords = new Set(foldedWords('to von'));

// A town that is farther than this must have at least so many people, or it is likelier a word.
const NEARBY_KM = 50;
const fewestPeople = { name: 2000, word: 50_000 };
// With no "in" before it, only a city of the region is one.
const bare = { km: 300, people: 50_000 };

/** Each run of words that could be a town's name, longest first, with what leads into it. */
function* candidatesIn(text) {
  const words = splitWords(text);
  const first = (at) => words[at]?.parts[0];
  for (let at = 0; at < words.length; at += 1) {
    const lead = linkingWords.has(first(at - 1)) ? at - 2 : at - 1;
    const hasLeadIn = leadIns.has(first(lead));
    if (!hasLeadIn && !(at > 0 && at === words.length - 1)) continue;
    for (let length = Math.min(MOST_WORDS, words.length - at); length > 0; length -= 1) {
      const run = words.slice(at, at + length);
      if ([run[0], run.at(-1)].some(({ parts }) => parts.every(isPadding))) continue;
      const [start, end] = [words[hasLeadIn ? lead : at].start, run.at(-1).end];
      const rest = `${text.slice(0, start)} ${text.slice(end)}`.trim();
      yield { run, hasLeadIn, rest, name: text.slice(run[0].start, end) };
    }
  }
}

/** A test of the town that a candidate names, or null where the words are surely no town's. */
function testFor({ run, hasLeadIn, rest, name }) {
  const [itself, others] = [readTrades(name), readTrades(rest, isOrdinary)];
  const namesTrade = others.evidence.some(({ isName }) => isName);
  const senses = itself.tokens.flatMap((token) => (token.isGuess ? [] : token.senses));
  const isNearby = ({ distanceKm }) => distanceKm !== null && distanceKm <= NEARBY_KM;
  if (!hasLeadIn) {
    if (!namesTrade || senses.length > 0) return null;
    return (town) => town.distanceKm <= bare.km && town.population >= bare.people;
  }

  const isWord = senses.length > 0 || run.every(({ parts }) => parts.every(isCommonWord));
  if (!isWord) return (town) => isNearby(town) || town.population >= fewestPeople.name;
  // "leak in bath" and "tutor in reading" are about the job; "tutor in Reading" is not.
  const isAboutJob = senses.some(({ category }) => others.categories.includes(category));
  const isCapitalised = /^\p{Lu}\p{Ll}/u.test(name);
  if (!isCapitalised && (isAboutJob || (senses.length > 0 && !namesTrade) || !others.isConfident))
    return null;
  return (town) => town.population >= fewestPeople.word || (isNearby(town) && senses.length === 0);
}

/** The town that a search names, nearest `near` first, and the rest of its text. */
export async function findPlace(text, { near, language }) {
  for (const candidate of candidatesIn(text)) {
    const accepts = testFor(candidate);
    const town = accepts && (await townNamed(candidate.name, { near, language }));
    if (town && accepts(town)) return { place: town, rest: candidate.rest };
  }
  return { place: null, rest: text };
}
