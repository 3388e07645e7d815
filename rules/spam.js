import { withWesternDigits } from './digits.js';
import { foldedWords } from './fold.js';

// Endings that are also words ("it", "me", "in") count only with a path, because people
// often leave out the space after a full stop.
const domainEndings = [
  'com|net|org|info|biz|io|co|xyz|app|dev|shop|online',
  'uk|ie|de|ch|eu|fr|nl|pt|pl|cz|dk|fi|gr|hu|ro|ru|ua|tr|cn|jp|au|nz|ca|br',
].join('|');
// For the same reason, "Great service.Online booking was easy" is two sentences.
const unspacedFullStop = /(\p{Ll})\.(?!(?:Com|Net|Org)\b)(?=\p{Lu}\p{Ll})/gu;
// So is "great job.online booking", unless it is introduced as an address.
const sentenceStartingLikeEnding =
  /(?<!\b(?:visit|see|at|on|via|auf|unter|siehe) )(?<![\p{L}\d.-])(\p{L}+)\.(?=(?:online|shop|app|info) \p{L})/giu;
const productNames = /\b(?:(?:asp|vb|ado)\.net|socket\.io)\b(?![./]\w)/gi;
const links = [
  /\b(?:https?|ftp):\/\/|\bjavascript:\S|\bwww\s?\./i,
  new RegExp(
    `[\\p{L}\\d-]{2,}(?:\\.| ?[([]dot[)\\]] ?)(?:${domainEndings})(?![\\p{L}\\d'’-])`,
    'iu',
  ),
  /[a-z\d-]+\.[a-z]{2,6}\/[a-z\d@]/i,
  /\w dot (?:com|net|org)\b/i,
];

const addresses = [
  /[\p{L}\d._+-](?:@| ?[([]at[)\]] ?)[\p{L}\d-]+(?:\.| ?[([]dot[)\]] ?)\p{L}{2}/iu,
  /(?:^|\s)@[a-z][\w.]{2}/i,
];

const date =
  /(?<!\d[./])\b(?:\d{1,2}([./-])\d{1,2}\1(?:19|20)?\d\d|(?:19|20)\d\d-\d\d-\d\d)\b(?![./-]?\d)/g;
const spacedDate = /(?<!\d\. ?)\b\d{1,2}\. ?\d{1,2}\. (?:19|20)?\d\d\b(?!\. ?\d)/g;
const timeOrPrice = /(?<!\d\.)\b\d{1,4}[.:]\d\d\b(?![.:]?\d)/g;
const yearList = /\b(?:19|20)\d\d(?:[ /-]{1,3}(?:19|20)\d\d)+\b/g;
const digitRun = /\+?\d(?:[ ()./-]{0,3}\d)+/g;

const clockTime = '(?:[01]\\d|2[0-4])(?:00|15|30|45)';
const thousands = '[1-9]\\d{0,2}(?:[. ]\\d{3})+';
/** Runs of digits that are as long as a phone number: opening hours, price ranges, round sums. */
const otherFigures = [
  new RegExp(`^(?:${clockTime} ?- ?${clockTime}[ /]*)+$`),
  new RegExp(`^${thousands} ?- ?${thousands}$`),
  /^[1-9][\d. ]*0 ?- ?[1-9][\d. ]*00$/,
  /^[1-9]\d{0,2}(?:[. ]\d{3})+[. ]000$/,
];

export function hasPhoneNumber(text) {
  const rest = [date, spacedDate, timeOrPrice, yearList].reduce(
    (left, figure) => left.replace(figure, '|'),
    text,
  );
  return (rest.match(digitRun) ?? []).some(
    (run) =>
      run.match(/\d/g).length >= (/^[+0]/.test(run) ? 7 : 9) &&
      !otherFigures.some((pattern) => pattern.test(run)),
  );
}

const keyboardRows = [
  'qwertyuiop',
  'qwertzuiop',
  'azertyuiop',
  'asdfghjkl',
  'zxcvbnm',
  'yxcvbnm',
  'abcdefghijk',
  'ицукенгшщзх',
  'фывапролджэ',
].flatMap((row) => [row, [...row].reverse().join('')]);

const alongKeyboard = (letters) => keyboardRows.some((row) => row.includes(letters));

function isMostlyKeyboardRuns(word) {
  const inRun = new Set();
  for (let at = 0; at + 4 <= word.length; at += 1) {
    if (alongKeyboard(word.slice(at, at + 4))) [0, 1, 2, 3].forEach((step) => inRun.add(at + step));
  }
  return inRun.size > word.length * 0.6;
}

// Vowels are judged in Latin script only, with "r" as one for Czech and Croatian.
const isUnpronounceable = (word) =>
  /^[a-z]{4,}$/.test(word) && (!/[aeiouyr]/.test(word) || /[^aeiouyr]{7}/.test(word));

const isNoiseWord = (word) =>
  isMostlyKeyboardRuns(word) ||
  isUnpronounceable(word.replace(/(.)\1{2,}/g, '$1').replace(/s?ch/g, 'x')) ||
  /^[asdfghjkl]{9,}$/.test(word) ||
  /^(.{1,3})\1{2,}.?$/u.test(word);

const rating = /\d ?\/ ?(?:5|10)\b|[⭐★🌟]{3}/u;
const MOST_PLAIN_REPEATS = 4;

/** One word said again and again: a few times, or with the commas of someone who means it. */
const isEmphasis = (words, text) =>
  words.length > 1 &&
  !alongKeyboard(words[0]) &&
  (words.length <= MOST_PLAIN_REPEATS || /[,!] /.test(text));

function isNoise(text) {
  const words = foldedWords(text).filter((word) => /\p{L}/u.test(word));
  const letters = words.join('');
  if (letters.length < 2) return !rating.test(text);
  if (/^(.{1,12})\1{3,}$/u.test(letters) && !isEmphasis(words, text)) return true;
  return words.filter(isNoiseWord).join('').length > letters.length * 0.6;
}

/** Why a recommendation's text can't be verified, or null if it reads like a person's words. */
export function spamReason(typed) {
  const text = withWesternDigits(typed);
  if (addresses.some((pattern) => pattern.test(text))) return 'contact';
  const spaced = text
    .replace(productNames, ' ')
    .replace(unspacedFullStop, '$1. ')
    .replace(sentenceStartingLikeEnding, '$1. ');
  if (links.some((pattern) => pattern.test(spaced))) return 'link';
  if (hasPhoneNumber(text)) return 'contact';
  return isNoise(text) ? 'noise' : null;
}

// Anyone might honestly write "Great work, highly recommended" twice.
const DISTINCTIVE_WORDS = 7;
const DISTINCTIVE_LETTERS = 45;

/** Equal for texts that differ only in case, accents and punctuation; null for short praise. */
export function textFingerprint(text) {
  const words = foldedWords(text);
  const isDistinctive =
    words.length >= DISTINCTIVE_WORDS || words.join('').length >= DISTINCTIVE_LETTERS;
  return isDistinctive ? words.join(' ') : null;
}
