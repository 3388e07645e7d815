import { stemmer as english } from '@orama/stemmers/english';
import { stemmer as snowballGerman } from '@orama/stemmers/german';

// Snowball's German stemmer leaves verbs, participles and "-in" alone, so those are undone here.
const german = (word) => snowballGerman(word.replace(/(e[lr]|au|ur)n$/, '$1'));
const masculine = (word) => word.replace(/(er|eur|[a-z]{4}[tfgh])in(nen)?$/, '$1');
const withoutVerbEnding = (word) => word.replace(/^(.{3,}?)(e?t|end)(e[mnrs]?)?$/, '$1');
const withoutParticiple = (word) =>
  word.replace(
    /^(ab|an|auf|aus|ein|um|zu|zuruck|durch|weg|vor|nach)?(?:ge|zu)(?=.{2,}(t|[elru]n)(e[mnrs]?)?$)/,
    '$1',
  );

/** What a word of the vocabulary is filed under. "Schneider" is kept apart from "schneiden". */
export const entryStem = {
  en: english,
  de: (word) => (word.endsWith('er') ? word : german(word)),
};

/** The stems that a typed word could have. */
export const typedStems = {
  en: (word) => [word, word.replace(/^(.{4,})y$|(eed)ing$/, '$1$2')].map(english),
  de(word) {
    const forms = [masculine(word), withoutParticiple(word)];
    const stems = [word, ...forms, ...forms.map(withoutVerbEnding)].map(german);
    return [...stems, masculine(word).replace(/er[ns]$/, 'er')];
  },
};

export function sharedStart(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

// Words that share a stem and so many letters are about the same thing.
const SAME_START = 8;

const adds = (ending) => (word, entry) => {
  const shared = sharedStart(word, entry);
  return (
    shared >= SAME_START || (/^[ey]?$/.test(entry.slice(shared)) && ending.test(word.slice(shared)))
  );
};
const isGermanNounForm = adds(/^(e?[mnrs]?|ern|in|innen)$/);

/** A stem is not enough: "animation" is no form of "animal", nor "dachte" of "Dach". */
export const isFormOf = {
  en: adds(/^(e?[sd]|ie[sd]|[a-z]?(ed|ing|y))$/),
  de: (word, entry) =>
    (/[elru]n$|t$/.test(entry) && !entry.startsWith(word)) || isGermanNounForm(word, entry),
};
