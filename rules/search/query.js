import { foldedWords } from '../fold.js';
import { fillerWords, stopWords, troubleWords } from './common-words.js';
import { phrasesByFirstWord, wordSenses } from './lexicon.js';
import { readWord } from './readings.js';

// Below this score the categories are a guess, offered only when no text matches.
const CONFIDENT_SCORE = 5;
// Below this one there is not even a guess.
const LOWEST_SCORE = 1.5;
// Categories this close to the best one are searched too.
const CLOSE_SHARE = 0.85;
// How many other words may stand between those of a phrase.
const PHRASE_SLACK = 4;
const MAX_TERMS = 12;
const SHORT_WORD = 3;

export const indexWords = (text) => [
  ...new Set(foldedWords(text).filter((word) => !stopWords.has(word))),
];

const isPadding = (word) => stopWords.has(word) || fillerWords.has(word);

function findPhrases(readings) {
  const found = new Set();
  readings.forEach(({ forms }, at) => {
    for (const phrase of forms.flatMap((form) => phrasesByFirstWord.get(form) ?? [])) {
      const reach = phrase.words.length - 1 + PHRASE_SLACK;
      const nearby = readings.slice(Math.max(0, at - reach), at + reach + 1);
      const isThere = (word) => nearby.some((reading) => reading.forms.includes(word));
      if (phrase.words.every(isThere)) found.add(phrase);
    }
  });
  return [...found];
}

function strongestSenses(entries) {
  const strongest = new Map();
  for (const [category, sense] of entries.flatMap((entry) => [...wordSenses.get(entry)])) {
    if (sense.weight > (strongest.get(category)?.weight ?? 0)) strongest.set(category, sense);
  }
  return strongest;
}

function rankCategories(readings, phrases) {
  const scores = new Map();
  const count = (senses, certainty) =>
    senses.forEach(({ weight }, id) => scores.set(id, (scores.get(id) ?? 0) + weight * certainty));
  phrases.forEach(({ senses }) => count(senses, 1));
  for (const { meanings, certainty } of readings) {
    meanings.forEach((entries) => count(strongestSenses(entries), certainty));
  }
  const ranked = [...scores]
    .filter(([, score]) => score >= LOWEST_SCORE)
    .sort(([, a], [, b]) => b - a);
  const topScore = ranked[0]?.[1] ?? 0;
  return {
    categories: ranked.filter(([, score]) => score >= topScore * CLOSE_SHARE).map(([id]) => id),
    isConfident: topScore >= CONFIDENT_SCORE,
  };
}

/**
 * Reads a search as `terms`, which must all match, and the `categories` that it is most likely
 * about, best first. A term matches by one of its categories, or by its words in a text:
 * by their start, unless it `isWhole`. The words of one that `isVague` say little by themselves.
 */
export function parseQuery(query) {
  const words = foldedWords(query);
  const readings = words.map((word, at) => ({
    word,
    ...readWord(word, { isLast: at === words.length - 1, isCommon: isPadding(word) }),
  }));
  const phrases = findPhrases(readings);
  const { categories, isConfident } = rankCategories(readings, phrases);
  const phraseWords = new Set(phrases.flatMap((phrase) => phrase.words));

  // Not every music teacher teaches piano, so a speciality must be in the professional's own texts.
  const isSpeciality = ({ meanings }) =>
    meanings.length === 1 &&
    strongestSenses(meanings[0]).get(categories[0])?.kind === 'specialities';
  const describesJob = (reading) =>
    isConfident &&
    !isSpeciality(reading) &&
    (reading.meanings.length > 0 || reading.forms.some((form) => phraseWords.has(form)));

  const telling = readings.filter(
    ({ word }) => !isPadding(word) && !(isConfident && troubleWords.has(word)),
  );
  // All that is left of "bad back" is "back", which texts about any trade hold ("came back").
  const isPhraseRemnant = (reading) =>
    telling.length === 1 && describesJob(reading) && !rankCategories([reading], []).isConfident;
  // Neither is "car" the start of "careful", nor "back pain" that of "back painting".
  const isWhole = (reading) =>
    describesJob(reading) && (reading.word.length <= SHORT_WORD || phraseWords.has(reading.word));
  const terms = new Map(
    (telling.length > 0 ? telling : readings).map((reading) => [
      reading.word,
      {
        words: [reading.word],
        categories: describesJob(reading) ? categories : [],
        ...(isWhole(reading) && { isWhole: true }),
        ...(isPhraseRemnant(reading) && { isVague: true }),
      },
    ]),
  );
  return { terms: [...terms.values()].slice(0, MAX_TERMS), categories };
}
