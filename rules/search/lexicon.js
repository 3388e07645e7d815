import { foldedWords } from '../fold.js';
import { categories } from '../categories.js';
import { tradeNames } from './vocabulary/trade-names.js';
import { vocabulary } from './vocabulary/index.js';

/** How strongly each kind of entry speaks for its category. */
const weights = { trade: 10, clear: 6, specialities: 6, hints: 2 };

// A phrase outweighs its words, so that "move a piano" is not a music lesson.
const PHRASE_BONUS = 3;

/** word -> Map(category -> { weight, kind }) */
export const wordSenses = new Map();

/** sorted words -> { words, senses }, since a phrase matches in any order */
const phrasesByWords = new Map();

function sensesOf(words) {
  if (words.length === 1) {
    if (!wordSenses.has(words[0])) wordSenses.set(words[0], new Map());
    return wordSenses.get(words[0]);
  }
  const key = [...words].sort().join(' ');
  if (!phrasesByWords.has(key)) phrasesByWords.set(key, { words, senses: new Map() });
  return phrasesByWords.get(key).senses;
}

// "blocked|clogged sink|bath" stands for all four pairs.
const expand = (entry) =>
  entry
    .trim()
    .split(/\s+/)
    .reduce(
      (heads, choices) =>
        heads.flatMap((head) => choices.split('|').map((word) => `${head} ${word}`)),
      [''],
    );

function learn(category, kind, list) {
  for (const words of list.split(',').flatMap(expand).map(foldedWords)) {
    if (words.length === 0) continue;
    const weight = weights[kind] + (words.length > 1 ? PHRASE_BONUS : 0);
    const senses = sensesOf(words);
    if (weight > (senses.get(category)?.weight ?? 0)) senses.set(category, { weight, kind });
  }
}

for (const [category, languages] of Object.entries(vocabulary)) {
  for (const kinds of Object.values(languages)) {
    for (const [kind, list] of Object.entries(kinds)) learn(category, kind, list);
  }
}

for (const { id, name } of categories.filter(({ id }) => id in tradeNames)) {
  learn(id, 'trade', [name.en, name.de, ...tradeNames[id].en, ...tradeNames[id].de].join());
}

/** first word -> the phrases that start with it */
export const phrasesByFirstWord = new Map();

/** Every word that the vocabulary spells, alone or in a phrase. */
export const knownWords = new Set(wordSenses.keys());

for (const phrase of phrasesByWords.values()) {
  const [first] = phrase.words;
  if (!phrasesByFirstWord.has(first)) phrasesByFirstWord.set(first, []);
  phrasesByFirstWord.get(first).push(phrase);
  phrase.words.forEach((word) => knownWords.add(word));
}
