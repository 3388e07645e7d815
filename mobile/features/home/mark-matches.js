import { fold, foldedWords, oneEditAway } from '#rules/fold.js';
import { fillerWords, stopWords } from '#rules/search/common-words.js';

const SHORTEST_TYPO = 5;
// A card shows two lines, so a late match needs the text before it cut short.
const WORDS_BEFORE = 4;

/** Splits a text into `{ text, isMatch }` parts, starting shortly before the first match. */
export function markMatches(text, query) {
  const words = foldedWords(query).filter((word) => !stopWords.has(word) && !fillerWords.has(word));
  const typos = new Set(words.filter((word) => word.length >= SHORTEST_TYPO).flatMap(oneEditAway));
  const matches = (folded) => typos.has(folded) || words.some((word) => folded.startsWith(word));

  // Splitting on a group leaves words and the gaps between them in turn.
  const parts = text
    .split(/([\p{L}\p{N}\p{M}]+)/u)
    .map((part) => ({ text: part, isMatch: matches(fold(part)) }));
  const start = parts.findIndex((part) => part.isMatch) - 2 * WORDS_BEFORE;
  return start > 1 ? [{ text: '…', isMatch: false }, ...parts.slice(start)] : parts;
}
