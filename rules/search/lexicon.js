import { categories } from '../categories.js';
import { falseFriends } from './common-words.js';
import { entryStem, isFormOf, sharedStart, typedStems } from './stems.js';
import { specialities, vocabulary } from './vocabulary/index.js';
import { tradeNames } from './vocabulary/trade-names.js';
import { splitWords } from './words.js';

// The vocabulary, arranged for looking words up. A key is a word as spelled, or "en:" or "de:" and
// a stem. A sense is `{ category, weight, isName }`.

/** How strongly each kind of entry speaks for its category. */
export const weights = { person: 16, activity: 11, sure: 10, clear: 6, hints: 2.5 };
// A phrase outweighs its words, so that "move a piano" is not a music lesson.
const PHRASE_BONUS = 2.5;
// A word this long is not in both languages by chance.
const SHORTEST_LOAN_WORD = 8;

export const languages = ['en', 'de'];
const activity = /(ing|ung|ance|ics?|ical|arbeiten|solar)$/;

const wordsOf = (text) =>
  splitWords(text.replaceAll('_', ' ')).map((one) => one.joined ?? one.parts[0]);
const entriesOf = (list = '') =>
  list
    .replace(/\|\s+/g, '|')
    .split(',')
    .map((entry) => entry.trim().split(/\s+/));
const push = (map, key, value) => map.get(key)?.push(value) ?? map.set(key, [value]);

function build() {
  const senses = { en: new Map(), de: new Map() };
  const spelled = new Set();
  const spelledIn = { en: new Set(), de: new Set() };
  const [entriesByStem, unitsByStart, phrasesByKey, specialitiesByWord] = [1, 2, 3, 4].map(
    () => new Map(),
  );
  const known = { en: new Map(), de: new Map() };

  /** Files a word, or a unit such as "washing_machine", and gives its keys. */
  function file(language, text) {
    if (known[language].has(text)) return known[language].get(text);
    const words = wordsOf(text);
    const entry = words.join('_');
    const stems = words.map((word) => `${language}:${entryStem[language](word)}`);
    words.forEach((word) => [spelled, spelledIn[language]].forEach((set) => set.add(word)));
    if (words.length > 1) push(unitsByStart, stems[0], { entry, words, stems });
    const keys = words.length > 1 ? [entry] : [entry, stems[0]];
    known[language].set(text, keys);
    return keys;
  }

  function learnWord(language, text, sense) {
    const [entry, stem] = file(language, text);
    if (!senses[language].has(entry)) {
      senses[language].set(entry, new Map());
      if (stem) push(entriesByStem, stem, { entry, language });
    }
    // A trade's name that is listed again, as "Handwerker" is, takes the weight given there.
    const byCategory = senses[language].get(entry);
    const earlier = byCategory.get(sense.category);
    if (!earlier || earlier.isName) byCategory.set(sense.category, { ...earlier, ...sense });
  }

  function learn(language, slots, { category, weight }) {
    const choices = slots.map((slot) => slot.split('|').filter(Boolean));
    if (slots.length === 1) {
      return choices[0].forEach((text) => learnWord(language, text, { category, weight }));
    }
    const keys = choices.map((texts) => new Set(texts.flatMap((text) => file(language, text))));
    const phrase = { category, weight: weight + PHRASE_BONUS, slots: keys };
    keys[0].forEach((key) => push(phrasesByKey, key, phrase));
  }

  for (const language of languages) {
    for (const { id: category, name } of categories.filter(({ id }) => id in tradeNames)) {
      for (const text of [name[language], ...tradeNames[category][language]]) {
        const weight =
          /^\S+$/.test(text) && activity.test(text) ? weights.activity : weights.person;
        learnWord(language, text, { category, weight, isName: true });
      }
    }
    for (const [category, lists] of Object.entries(vocabulary)) {
      for (const kind of ['sure', 'clear', 'hints']) {
        for (const slots of entriesOf(lists[language][kind])) {
          learn(language, slots, { category, weight: weights[kind] });
        }
      }
    }
  }
  for (const [category, list] of Object.entries(specialities)) {
    for (const [group] of entriesOf(list)) {
      const words = group.split('|').flatMap(wordsOf);
      words.forEach((word) => push(specialitiesByWord, word, { category, words }));
    }
  }
  const names = languages
    .flatMap((language) => [...senses[language]])
    .filter(([entry]) => !entry.includes('_'))
    .flatMap(([entry, byCategory]) => [...byCategory.values()].map((sense) => ({ entry, sense })))
    .filter(({ sense }) => sense.isName);
  return {
    names,
    senses,
    spelled,
    spelledIn,
    entriesByStem,
    unitsByStart,
    phrasesByKey,
    specialitiesByWord,
  };
}

let built;
/** Built on first use, since a screen may import this and never search. */
export const lexicon = () => (built ??= build());

/** The keys of a typed word in a text of `language`, which is null if unknown. */
export function keysOf(word, language) {
  const isOwn = (some) => !language || some === language || word.length >= SHORTEST_LOAN_WORD;
  const stems = languages
    .filter(isOwn)
    .flatMap((some) => typedStems[some](word).map((stem) => `${some}:${stem}`));
  return [...new Set(language && falseFriends.has(word) ? stems : [word, ...stems])];
}

/** The senses of an entry as spelled: those in the text's language, or else the other's. */
export function sensesOf(entry, language) {
  const listed = (some) => [...(lexicon().senses[some].get(entry)?.values() ?? [])];
  if (!language) return languages.flatMap(listed);
  const own = listed(language);
  return own.length > 0 || falseFriends.has(entry) ? own : languages.flatMap(listed);
}

/** The entry that a typed word is, or is a form of, with its senses. */
export function lookUp(word, language) {
  const senses = sensesOf(word, language);
  if (senses.length > 0) return { entry: word, senses };
  const [closest] = keysOf(word, language)
    .flatMap((key) => lexicon().entriesByStem.get(key) ?? [])
    .filter((found) => isFormOf[found.language](word, found.entry))
    .sort(
      (a, b) =>
        sharedStart(word, b.entry) - sharedStart(word, a.entry) || a.entry.length - b.entry.length,
    );
  return closest
    ? { entry: closest.entry, senses: sensesOf(closest.entry, closest.language) }
    : null;
}
