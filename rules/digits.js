const digit = /^\p{Nd}$/u;

// Unicode lays each script's digits out from zero to nine, and some of those rows touch.
function valueOf(character) {
  let before = 0;
  while (digit.test(String.fromCodePoint(character.codePointAt(0) - before - 1))) before += 1;
  return before % 10;
}

// Address books, emoji keyboards and right-to-left text leave marks that nobody sees.
const invisible = /[\p{Cf}\ufe00-\ufe0f]|\u20e3/gu;

/** Typed or pasted text in its plain forms, without invisible marks. */
export const withoutMarks = (typed) => typed.normalize('NFKC').replace(invisible, '');

/** The same, with the digits of any script as 0 to 9. */
export const withWesternDigits = (typed) => withoutMarks(typed).replace(/(?!\d)\p{Nd}/gu, valueOf);
