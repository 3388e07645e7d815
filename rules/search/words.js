import { fold, foldLetters } from '../fold.js';
import { stopWords } from './common-words.js';

// How a text becomes words. A change here changes what is stored: see server/features/word-index.

/** Ends a stored word that is the tail of a longer one: "wartung-" from "Heizungswartung". */
export const TAIL_MARK = '-';
export const SHORTEST_TAIL = 4;
/** Scripts without spaces are stored as every run of this many letters. */
export const RUN_LENGTH = 8;
const LONGEST_WORD = 40;
const SHORTEST_HEAD = 3;
const SHORTEST_COMPOUND = 8;

// Thai, Lao, Burmese, Khmer, kana and Hangul. A Chinese ideograph is a word by itself.
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\uac00-\\ud7af';
const scriptChange = new RegExp(`[\\u3400-\\u9fff]|[${UNSPACED}]+`, 'g');
const unspaced = new RegExp(`^[${UNSPACED}]`);
const word = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
// Words with a hyphen, or Persian's invisible one, between them.
const chain = /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['’\-‐‑\u200c](?=[\p{L}\p{N}]))*/gu;
const hyphen = /[-‐‑\u200c]/;

export const isUnspaced = (text) => unspaced.test(text);

// Most words are plain letters, which need none of the slower steps.
const isPlain = (text) => text.length <= LONGEST_WORD && /^[a-z0-9]+$/i.test(text);

const clip = (text) =>
  isPlain(text) && !/[aou]e/.test(text)
    ? text
    : [...fold(text).normalize('NFC')].slice(0, LONGEST_WORD).join('');
const spelling = (part) => (isUnspaced(part) ? part : clip(part));

const plainParts = (text) =>
  foldLetters(text)
    .normalize('NFC')
    .replace(/['’]/g, '')
    .replace(scriptChange, ' $& ')
    .match(word) ?? [];

/**
 * Each stretch of `text` between spaces and punctuation: where it is, its folded `parts`, and for
 * "Anne-Marie" also the parts `joined`.
 */
export const splitWords = (text) =>
  [...text.matchAll(chain)]
    .map(({ 0: typed, index: start }) => {
      const plain = isPlain(typed) ? [typed.toLowerCase()] : plainParts(typed);
      const joined = hyphen.test(typed) && !plain.some(isUnspaced) ? clip(plain.join('')) : null;
      return { typed, start, end: start + typed.length, plain, parts: plain.map(spelling), joined };
    })
    .filter(({ parts }) => parts.length > 0);

// Where a German word could begin, unless only an ending is left.
const wordStart =
  /^(?!ung|lich|keit|heit|isch|erin|ier|ation)(sch[lmnrw]?|s[pt]r?|pf[lr]?|[bfgkp][lr]|[cdt]r|[cprt]h|kn|zw|qu|[b-df-hj-np-tvwz])?[aeiouy]/;
// "recommended" does not hold "mended", but "Hundetraining" holds "training".
const englishEnding = /(ed|ing|ly|ful|ness|ous|able|ive|ies|ates?|ments?|ers)$/;

function tailsOf(part) {
  // Arabic joins its article to the word.
  if (/^ال.../.test(part)) return [part.slice(2)];
  if (part.length < SHORTEST_COMPOUND || part.length > LONGEST_WORD) return [];
  const shortest = englishEnding.test(part) ? SHORTEST_COMPOUND : SHORTEST_TAIL;
  const tails = [];
  for (let cut = SHORTEST_HEAD; cut <= part.length - shortest; cut += 1) {
    if (wordStart.test(part.slice(cut))) tails.push(clip(part.slice(cut)) + TAIL_MARK);
  }
  return tails;
}

/** Runs of `RUN_LENGTH` letters, one starting at every `step`th. */
export function runsOf(text, step = 1) {
  const runs = [];
  for (let at = 0; at < text.length; at += step) runs.push(text.slice(at, at + RUN_LENGTH));
  return runs;
}

/** What a search can find one stretch of text by. */
export const formsOf = ({ plain, joined }) => [
  ...plain.flatMap((part) => (isUnspaced(part) ? runsOf(part) : [clip(part), ...tailsOf(part)])),
  ...(joined ? [joined] : []),
];

/** Every word of a name counts, even one such as "An" that other texts leave out. */
export const nameWords = (name) => [...new Set(splitWords(name).flatMap(formsOf))];

export const textWords = (text) => nameWords(text).filter((form) => !stopWords.has(form));
