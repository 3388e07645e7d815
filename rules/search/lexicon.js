import { categories } from '../categories.js';
import { fold } from '../fold.js';
import { falseFriends } from './common-words.js';
import { entryStem, isFormOf, sharedStart, typedStems } from './stems.js';
import { specialities, vocabulary } from './vocabulary/index.js';
import { tradeNames } from './vocabulary/trade-names.js';

// The vocabulary, arranged for looking words up. An entry is a folded word, or a unit such as
// "washing_machine". A sense is
// `{ category, weight, isName }`.

/** How strongly each kind of entry speaks for its category. */
export const weights = { person: 16, activity: 11, sure: 10, clear: 6, hints: 2.5 };
// A phrase outweighs its words, so that "move a piano" is not a music lesson.
const PHRASE_BONUS = 2.5;
// A word this long is not in both languages by chance.
const SHORTEST_LOAN_WORD = 8;

export const languages = ['en', 'de'];
const activity = /^[^_]+(ing|ung|ance|ics?|ical|arbeiten)$|^solar$/;

const perLanguage = (make) => ({ en: make(), de: make() });
const push = (map, key, value) => map.get(key)?.push(value) ?? map.set(key, [value]);
const folded = (text) => fold(text).replaceAll('-', '');
const entriesOf = (list = '') =>
  folded(list)
    .replace(/\|\s+/g, '|')
    .split(/,\s*/)
    .filter(Boolean)
    .map((entry) => entry.split(/\s+/));

// Phones build this at their first search, so nothing is stemmed until a typed word starts like it.
function build() {
  const [senses, wordsByStart] = [perLanguage(() => new Map()), perLanguage(() => new Map())];
  const spelledIn = perLanguage(() => new Set());
  const [unitsByStart, phrasesByEntry, specialitiesByWord] = [new Map(), new Map(), new Map()];
  const [spelled, byInitial, names] = [new Set(), new Map(), []];

  function file(language, entry) {
    if (spelledIn[language].has(entry)) return;
    spelledIn[language].add(entry);
    if (entry.includes('_')) {
      const words = entry.split('_');
      words.forEach((word) => file(language, word));
      push(unitsByStart, words[0], { entry, words, language });
    } else {
      if (!spelled.has(entry)) push(byInitial, entry[0], entry);
      spelled.add(entry);
      push(wordsByStart[language], entry.slice(0, 2), entry);
    }
  }

  function learnWord(language, entry, sense) {
    file(language, entry);
    const earlier = senses[language]
      .get(entry)
      ?.find(({ category }) => category === sense.category);
    if (!earlier) push(senses[language], entry, sense);
    // A trade's name that is listed again, as "Handwerker" is, takes the weight given there.
    else if (earlier.isName) earlier.weight = sense.weight;
  }

  function learn(language, entry, category, weight) {
    if (entry.length === 1) {
      entry[0].split('|').forEach((word) => learnWord(language, word, { category, weight }));
      return;
    }
    const slots = entry.map((slot) => slot.split('|'));
    const phrase = { category, weight: weight + PHRASE_BONUS, language, slots };
    slots.forEach((slot) => slot.forEach((word) => file(language, word)));
    slots[0].forEach((word) => push(phrasesByEntry, word, phrase));
  }

  for (const language of languages) {
    for (const { id: category, name } of categories.filter(({ id }) => id in tradeNames)) {
      for (const text of [name[language], ...tradeNames[category][language]]) {
        const entry = folded(text).replaceAll(' ', '_');
        const weight = activity.test(entry) ? weights.activity : weights.person;
        const sense = { category, weight, isName: true };
        learnWord(language, entry, sense);
        if (!entry.includes('_')) names.push({ entry, sense });
      }
    }
    for (const [category, lists] of Object.entries(vocabulary)) {
      for (const kind of ['sure', 'clear', 'hints']) {
        for (const entry of entriesOf(lists[language][kind]))
          learn(language, entry, category, weights[kind]);
      }
    }
  }
  for (const [category, list] of Object.entries(specialities)) {
    for (const words of entriesOf(list).map(([group]) => group.split('|'))) {
      words.forEach((word) => push(specialitiesByWord, word, { category, words }));
    }
  }
  return {
    names,
    byInitial,
    senses,
    spelled,
    spelledIn,
    wordsByStart,
    unitsByStart,
    phrasesByEntry,
    specialitiesByWord,
  };
}

let built;
export const lexicon = () => (built ??= build());

const stemmed = perLanguage(() => new Map());

function entriesWithStem(language, stem) {
  const start = stem.slice(0, 2);
  const words = lexicon().wordsByStart[language].get(start);
  if (!words) return [];
  if (!stemmed[language].has(start)) {
    const byStem = new Map();
    words.forEach((word) => push(byStem, entryStem[language](word), word));
    stemmed[language].set(start, byStem);
  }
  return stemmed[language].get(start).get(stem) ?? [];
}

/** The entries that a typed word may be, by language, in a text of `language` or of an unknown one. */
export function entriesFor(word, language) {
  function inLanguage(some) {
    const isOwn = !language || some === language;
    if (!isOwn && word.length < SHORTEST_LOAN_WORD) return falseFriends.has(word) ? [] : [word];
    return [word, ...typedStems[some](word).flatMap((stem) => entriesWithStem(some, stem))];
  }
  return { en: inLanguage('en'), de: inLanguage('de') };
}

/** Everything in any of several results of `entriesFor`. */
export const joinForms = (...all) => ({
  en: all.flatMap(({ en }) => en),
  de: all.flatMap(({ de }) => de),
});

export const exactly = (entry) => ({ en: [entry], de: [entry] });

/** The senses of an entry as spelled: those in the text's language, or else the other's. */
export function sensesOf(entry, language) {
  const listed = (some) => lexicon().senses[some].get(entry) ?? [];
  if (!language) return languages.flatMap(listed);
  const own = listed(language);
  return own.length > 0 || falseFriends.has(entry) ? own : languages.flatMap(listed);
}

/** The entry that a typed word is, or is a form of, with its senses. */
export function lookUp(word, language, forms = entriesFor(word, language)) {
  const senses = sensesOf(word, language);
  if (senses.length > 0) return { entry: word, senses };
  const [closest] = languages
    .flatMap((some) =>
      forms[some]
        .filter((entry) => lexicon().senses[some].has(entry) && isFormOf[some](word, entry))
        .map((entry) => ({ entry, senses: sensesOf(entry, some) })),
    )
    .sort(
      (a, b) =>
        sharedStart(word, b.entry) - sharedStart(word, a.entry) || a.entry.length - b.entry.length,
    );
  return closest ?? null;
}
