// Letters that Unicode does not split into a base letter and an accent.
const plainLetters = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  // Persian and Arabic keyboards give different forms of one letter.
  ی: 'ي',
  ى: 'ي',
  ے: 'ي',
  ک: 'ك',
  ة: 'ه',
  ە: 'ه',
  ہ: 'ه',
  ٱ: 'ا',
};
const unsplitLetter = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g');
const accent = /[\u0300-\u036f\u064b-\u065f\u0670\ufe00-\ufe0f]|\u0640/g;

/** Text in lower case and without accents. */
export const foldLetters = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(accent, '')
    .replace(unsplitLetter, (letter) => plainLetters[letter]);

/** Text as search compares it: "MÜNCHEN", "Muenchen" and "munchen" all fold alike. */
export const fold = (text) => foldLetters(text).replace(/([aou])e+/g, '$1');

// Chinese and Japanese are written without spaces, so each ideograph is a word.
const ideograph = /[\u3400-\u9fff]/g;

export const foldedWords = (text) =>
  fold(text)
    .replace(/['’]/g, '')
    .replace(ideograph, ' $& ')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];

/** One slip turns a shorter word into too many others. */
export const SHORTEST_WITH_TYPO = 4;

const LATIN = 'abcdefghijklmnopqrstuvwxyz';

/** Every spelling that one slip (a letter dropped, added, changed or swapped) leads to. */
export function oneEditAway(word) {
  const letters = [...word];
  const alphabet = new Set([...LATIN, ...letters]);
  const spellings = new Set();
  for (let at = 0; at <= letters.length; at += 1) {
    const head = letters.slice(0, at).join('');
    const [first = '', second = '', ...rest] = letters.slice(at);
    const tail = rest.join('');
    spellings.add(head + second + tail).add(head + second + first + tail);
    for (const letter of alphabet) {
      spellings.add(head + letter + second + tail).add(head + letter + first + second + tail);
    }
  }
  spellings.delete(word);
  return [...spellings];
}
