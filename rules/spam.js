import { foldedWords } from './fold.js';

// Endings that are also words ("it", "me", "in") count only with a path, because people
// often leave out the space after a full stop.
const domainEndings = [
  'com|net|org|info|biz|io|co|xyz|app|dev|shop|online',
  'uk|ie|de|ch|eu|fr|nl|pt|pl|cz|dk|fi|gr|hu|ro|ru|ua|tr|cn|jp|au|nz|ca|br',
].join('|');
// For the same reason, "Great service.Online booking was easy" is two sentences.
const unspacedFullStop = /(\p{Ll})\.(?!(?:Com|Net|Org)\b)(?=\p{Lu}\p{Ll})/gu;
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
const timeOrPrice = /(?<!\d\.)\b\d{1,4}[.:]\d\d\b(?![.:]?\d)/g;
const yearList = /\b(?:19|20)\d\d(?:[ /-]{1,3}(?:19|20)\d\d)+\b/g;
const digitRun = /\+?\p{Nd}(?:[ ()./-]{0,3}\p{Nd})+/gu;
const priceRange = /^[1-9][\d. ]*0 ?- ?[1-9][\d. ]*00$/;

function hasPhoneNumber(text) {
  const rest = text.replace(date, '|').replace(timeOrPrice, '|').replace(yearList, '|');
  return (rest.match(digitRun) ?? []).some((run) => {
    const digits = run.match(/\p{Nd}/gu).length;
    return !priceRange.test(run) && digits >= (/^[+0]/.test(run) ? 7 : 9);
  });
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

function isNoise(text) {
  const words = foldedWords(text).filter((word) => /\p{L}/u.test(word));
  const letters = words.join('');
  if (letters.length < 2 || /^(.{1,12})\1{3,}$/u.test(letters)) return true;
  return words.filter(isNoiseWord).join('').length > letters.length * 0.6;
}

/** Why a recommendation's text can't be verified, or null if it reads like a person's words. */
export function spamReason(typed) {
  const text = typed.normalize('NFKC').replace(/[\u200b-\u200d\u2060\u00ad]/g, '');
  if (addresses.some((pattern) => pattern.test(text))) return 'contact';
  const spaced = text.replace(unspacedFullStop, '$1. ');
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
