import { foldedWords } from '#rules/fold.js';
import { readTrades } from '#rules/search/query.js';
import { isPadding } from '#rules/search/common-words.js';
import { splitWords } from '#rules/search/words.js';
import { isCommonWord, isOrdinary } from '#server/core/ordinary-words.js';
import { NEARBY_KM, townNamed } from '#server/features/places/town-named.js';

const MOST_WORDS = 4;
const leadIns = new Set(foldedWords('in near around close outside nahe bei nähe raum umgebung um'));
const linkingWords = new Set(foldedWords('to of von co county'));
// Cities that say what kind of professional is wanted.
const adjectives = new Set(['mobile', 'nice', 'normal', 'surprise']);

// A town that is not nearby must have at least so many people, or it is likelier a word.
const fewestPeople = { name: 2000, word: 50_000 };
// With no "in" before it, only a city of the region is one.
const bare = { km: 300, people: 50_000 };

const isCapitalised = (text) => /^\p{Lu}\p{Ll}/u.test(text);
const isPadded = ({ parts }) => parts.every(isPadding);
// The numbers of "50823 Köln" and "Dublin 8" change nothing within 25 km.
const wordsOf = (text) => splitWords(text).filter(({ typed }) => !/^\d+$/.test(typed));

function candidate(text, run, start = run[0].start) {
  const { end } = run.at(-1);
  const rest = `${text.slice(0, start)} ${text.slice(end)}`.trim();
  return { run, rest, name: text.slice(run[0].start, end) };
}

/** The runs of words from `at` that could be a town's name, longest first. */
function runsFrom(words, at) {
  // A capital tells "Frankfurt Oder" and "Portland, OR" from a sentence that goes on.
  const mayEnd = (word) => !isPadded(word) || /^\p{Lu}/u.test(word.typed);
  const longest = isPadded(words[at]) ? [] : words.slice(at, at + MOST_WORDS);
  return longest
    .map((_, dropped) => longest.slice(0, longest.length - dropped))
    .filter((run) => mayEnd(run.at(-1)));
}

/** A test of the town that follows "in", or null where the words are surely no town's. */
function testAfterLeadIn({ run, rest, name }) {
  const [itself, others] = [readTrades(name), readTrades(rest, isOrdinary)];
  const namesTrade = others.evidence.some(({ isName }) => isName);
  const senses = itself.tokens.flatMap((token) => (token.isGuess ? [] : token.senses));
  const isNearby = ({ distanceKm }) => distanceKm !== null && distanceKm <= NEARBY_KM;

  const isWord = senses.length > 0 || run.every(({ parts }) => parts.every(isCommonWord));
  if (!isWord) return (town) => isNearby(town) || town.population >= fewestPeople.name;
  // "leak in bath" and "tutor in reading" are about the job; "tutor in Reading" is not.
  const isAboutJob = senses.some(({ category }) => others.categories.includes(category));
  const mayBeJob = isAboutJob || (senses.length > 0 && !namesTrade) || !others.isConfident;
  if (mayBeJob && !isCapitalised(name)) return null;
  return (town) => town.population >= fewestPeople.word || (isNearby(town) && senses.length === 0);
}

function* afterLeadIns(text, words) {
  for (const at of words.keys()) {
    const lead = words.slice(0, at).findLast(({ parts }) => !linkingWords.has(parts[0]));
    if (!leadIns.has(lead?.parts[0])) continue;
    for (const run of runsFrom(words, at)) {
      const found = candidate(text, run, lead.start);
      const accepts = testAfterLeadIn(found);
      if (accepts) yield { ...found, accepts };
    }
  }
}

// An everyday word counts only as the city's own name: "name" is also what Walloons call Namur.
const testBesideTrade =
  ([{ typed, parts }]) =>
  ({ name, distanceKm, population }) =>
    (distanceKm ?? Infinity) <= bare.km &&
    population >= bare.people &&
    (isCapitalised(typed) || !isCommonWord(parts[0]) || foldedWords(name)[0] === parts[0]);

/** "plumber Cork" and "Cork plumber", but not "cork flooring". */
function* besideTrade(text, words) {
  if (words.length < 2) return;
  const { tokens, evidence } = readTrades(text, isOrdinary);
  if (!evidence.some(({ isName }) => isName)) return;
  const understood = [
    ...tokens.filter(({ senses, isGuess }) => senses.length > 0 && !isGuess),
    ...evidence.flatMap((one) => (one.isName || one.tokens.length > 1 ? one.tokens : [])),
  ].flatMap((token) => token.members ?? [token]);
  const isFree = ({ start, parts }) =>
    !adjectives.has(parts[0]) && understood.every(({ source }) => source.start !== start);
  for (const at of words.keys()) {
    for (const run of runsFrom(words, at)) {
      const isAtEdge = at === 0 || run.at(-1) === words.at(-1);
      if (isAtEdge && run.every(isFree))
        yield { ...candidate(text, run), accepts: testBesideTrade(run) };
    }
  }
}

/** The town that a search names, nearest `near` first, and the rest of its text. */
export async function findPlace(text, { near, language }) {
  const words = wordsOf(text);
  for (const candidates of [afterLeadIns, besideTrade]) {
    for (const { name, rest, accepts } of candidates(text, words)) {
      const town = await townNamed(name, { near, language });
      if (town && accepts(town)) return { place: town, rest };
    }
  }
  return { place: null, rest: text };
}
