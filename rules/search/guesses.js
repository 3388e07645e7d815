import { isPadding, noWordList, troubleWords } from './common-words.js';
import { lexicon, sensesOf } from './lexicon.js';
import { sharedStart } from './stems.js';
import { tokenOf } from './tokens.js';

// What a word that the vocabulary lacks may have been meant as.

const SHORTEST = { start: 3, typo: 5, plainTypo: 7, word: 3 };
const LONGEST_TYPO = 30;
const ending = /(s|e[nrd]?|in|ing)$/;

const isOneLetterChanged = (a, b) =>
  a.length === b.length && [...a].filter((letter, at) => letter !== b[at]).length === 1;

const heaviest = (entries, language) => {
  const weightOf = (entry) => Math.max(...sensesOf(entry, language).map(({ weight }) => weight));
  return entries
    .filter((entry) => weightOf(entry) > 0)
    .sort((a, b) => weightOf(b) - weightOf(a))[0];
};

function isOneSlipApart(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  const at = sharedStart(a, b);
  const isRestSame = (skipA, skipB) => a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && isRestSame(2, 2);
  return isRestSame(1, 1) || isRestSame(1, 0) || isRestSame(0, 1) || isSwap;
}

// Slips rarely hit the first letter, and allowing them there turns "Peter" into "meter".
function correction(word, language) {
  const slipsOf = (typed) =>
    lexicon()
      .byInitial.get(typed[0])
      ?.filter(
        (entry) =>
          (typed.length > SHORTEST.word || entry.length > typed.length) &&
          isOneSlipApart(typed, entry),
      ) ?? [];
  const mayBeInflected = word.length > SHORTEST.plainTypo && ending.test(word);
  return (
    heaviest(slipsOf(word), language) ??
    (mayBeInflected ? heaviest(slipsOf(word.replace(ending, '')), language) : undefined)
  );
}

/** The senses of every trade's name that starts so. */
const completions = (start) =>
  lexicon()
    .names.filter(({ entry }) => entry.startsWith(start))
    .map(({ sense }) => sense);

/**
 * The tokens, with a typo put right and a last word that is still being typed completed. A word
 * that is understood or ordinary is never respelled, nor a short one once the trade `isKnown`.
 */
export function withGuesses(tokens, { language, isOrdinary, isKnown }) {
  const telling = tokens.filter(({ word }) => !isPadding(word));
  const hasTrouble = telling.some(({ word }) => troubleWords.has(word));
  const shortest = isKnown ? SHORTEST.plainTypo : hasTrouble ? SHORTEST.word : SHORTEST.typo;

  return tokens.map((token) => {
    const word = token.compound ?? token.word;
    const isUnderstood = token.compound
      ? !token.isGuess
      : token.senses.length > 0 || lexicon().spelled.has(word);
    if (isUnderstood || isPadding(word) || troubleWords.has(word)) return token;

    // Short words are so often words of the other language that only the text's own counts.
    const mayBeTypo = !isOrdinary(word, word.length < SHORTEST.typo ? language : null);
    if (!isKnown && token === tokens.at(-1) && (mayBeTypo || telling.length === 1)) {
      const senses = word.length >= SHORTEST.start ? completions(word) : [];
      if (senses.length > 0) return { ...token, senses, isGuess: true };
    }
    const meant =
      mayBeTypo &&
      word.length >= shortest &&
      word.length <= LONGEST_TYPO &&
      correction(word, language);
    // One other letter often makes another word, such as "message" of "massage".
    const isRisky =
      meant && isOrdinary === noWordList && !hasTrouble && isOneLetterChanged(word, meant);
    return meant && !isRisky ? { ...tokenOf(meant, token.source, language), isGuess: true } : token;
  });
}
