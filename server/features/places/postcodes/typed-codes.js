import { englishStreetWords } from '../address-words.js';

// The letters on cars, which people still put before a code: "D-10115".
const countryOfPrefix = {
  A: 'AT',
  B: 'BE',
  D: 'DE',
  E: 'ES',
  F: 'FR',
  I: 'IT',
  L: 'LU',
  N: 'NO',
  P: 'PT',
  S: 'SE',
  UK: 'GB',
  USA: 'US',
  IRL: 'IE',
};

const shape = (pattern) =>
  new RegExp(
    String.raw`(?<![\p{L}\d])(?:(?<prefix>[A-Z]{1,2}|USA|IRL)[-–] ?)?${pattern}(?![\p{L}\d])`,
    'giu',
  );

// `area` is the part that is kept of a code which names a few houses; `rest` is what follows it.
const shapes = [
  { country: 'CA', pattern: shape(String.raw`(?<area>[A-Z]\d[A-Z])[ -]?(?<rest>\d[A-Z]\d)`) },
  {
    country: 'GB',
    pattern: shape(String.raw`(?<area>[A-Z]{1,2}\d[A-Z\d]?)[ -]*(?<rest>\d[A-Z]{2})`),
  },
  {
    country: 'IE',
    pattern: shape(
      String.raw`(?<area>[A-Z][\dO][\dW])[ -]?(?<rest>(?=[A-Z\d]{0,3}\d)[A-Z][A-Z\d]{3}|[AC-FHKNPRTV-Y]{4})`,
    ),
  },
  { country: 'US', pattern: shape(String.raw`(?<area>\d{5})[-– ]?(?<rest>\d{4})`) },
  {
    country: 'NL',
    pattern: shape(
      String.raw`(?<area>\d{4}) ?(?!ST|TH|ND|RD|AT|CH)(?<rest>[A-Z]{2})(?=,|$| \p{L}{4})(?<=[A-Z]{2})`,
    ),
    mayBeWord: true,
  },
  { pattern: shape(String.raw`(?<area>\d{2,5}-\d{3,4}|^\d{3} \d{2}$)`) },
  { pattern: shape(String.raw`(?:(?<letters>^[ADF] |[A-Z]{1,2}))?(?<area>\d{4,8})`) },
  { pattern: shape(String.raw`(?<area>[A-Z]{1,2}\d[A-Z\d]?)(?: \d[A-Z]?$)?`) },
];

const streetWords = englishStreetWords.trim().split(/\s+/).join('|');
const HOUSE_AND_STREET = new RegExp(String.raw`^\d+ (?:[^\s,]+ ){1,4}?(?:${streetWords})\b`, 'i');

const NUMBER_OF_A_DOOR =
  /\b(?:flat|apt|apartment|unit|suite|block|building|room|box|postfach|top)\W*$/i;

const plainCode = (code) => code.toUpperCase().replace(/[^A-Z\d]/g, '');

function codeFrom({ country }, { prefix, letters = prefix, area, rest }) {
  const typed = letters && plainCode(letters);
  // "D8" is how Dubliners write D08, and the O of "DO2" is a zero.
  const key = plainCode(area).replace(/^D(?:O?)(\d)$/, 'D0$1');
  return { key, country: country ?? countryOfPrefix[typed] ?? typed, isFull: Boolean(rest) };
}

/** Takes what may be postcodes out of a text: `{ rest, codes: [{ key, country, isFull }] }`. */
export function takePostcodes(text) {
  const codes = [];
  let rest = text.normalize('NFKC');
  if (!/\d/.test(rest)) return { rest, codes };
  const isHouseNumber = (at, groups) =>
    at === 0 && /^\d+$/.test(groups.area) && HOUSE_AND_STREET.test(rest);
  for (const one of shapes) {
    rest = rest.replace(one.pattern, (whole, ...details) => {
      const [at, , groups] = details.slice(-3);
      // "1010 am Ring" and "2000 de la Paz" hold words, which are not typed in capitals.
      const holdsWord = one.mayBeWord && whole !== whole.toUpperCase() && whole !== rest;
      if (holdsWord || isHouseNumber(at, groups) || NUMBER_OF_A_DOOR.test(rest.slice(0, at)))
        return whole;
      codes.push(codeFrom(one, groups));
      return ',';
    });
  }
  return { rest, codes };
}

/** What a code from a file is filed under: of one that names a few houses, only its first part. */
export function areaKey(country, code) {
  if (/^[A-Z\d]{1,4}$|^\d{5,7}$/.test(code)) return code;
  const [typed] = takePostcodes(code).codes;
  // France's files add "CEDEX 01" for large customers.
  return typed?.country === country
    ? typed.key
    : plainCode(code.replace(/ (?:CEDEX|SP|AIR).*/i, ''));
}
