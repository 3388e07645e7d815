import { readFileSync } from 'node:fs';
import { fold } from '#rules/fold.js';
import { languages } from '#rules/search/lexicon.js';
import { typedStems } from '#rules/search/stems.js';

// Hunspell's lists hold dictionary forms, one a line, so an inflected word is found by its stem.
const endings = { en: ['', 'e', 'y'], de: ['', 'e', 'en', 'n'] };
// They also leave some prefixes and endings to their rules.
const affixes = {
  en: /^(re|un|in|de|dis|con|pro)(?=.{3})|(?<=.{3})est$/,
  de: /^(ver|be|un)(?=.{4})/,
};
const lists = new Map();

function wordsOf(language) {
  if (!lists.has(language)) {
    const folder = new URL('.', import.meta.resolve(`dictionary-${language}`));
    const text = readFileSync(new URL('index.dic', folder), 'utf8');
    const listed = (lines) => new Set(fold(lines).match(/^[a-z]+(?=\/|$)/gm));
    // The lists hold names too. Only English tells them apart, by their capital.
    const common = language === 'en' && listed(text.replace(/^[A-Z].*/gm, ''));
    lists.set(language, { all: listed(text), common });
  }
  return lists.get(language);
}

function isListed(word, language) {
  const { all } = wordsOf(language);
  return [word, word.replace(affixes[language], '')].some((form) => {
    const stems = typedStems[language](form).filter((stem) => stem !== form);
    const bases = stems.flatMap((stem) =>
      endings[language].map((end) => stem.replace(/i$/, '') + end),
    );
    return [form, ...bases].some((base) => all.has(base));
  });
}

/** Whether a folded word is English or German, or of `language` if that is known, and so no typo. */
export const isOrdinary = (word, language) =>
  (language ? [language] : languages).some((some) => isListed(word, some));

/** Whether a folded word is an English one and not only a name: "cork", but not "dublin". */
export const isCommonWord = (word) => wordsOf('en').common.has(word);
