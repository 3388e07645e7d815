import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import exampleMobiles from 'libphonenumber-js/examples.mobile';
import punycode from 'punycode/punycode.js';
import { withoutMarks, withWesternDigits } from './digits.js';

const LONGEST_EMAIL = 254;
const LONGEST_SHORT_CODE = 6;

const mailbox = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u;
const domainLabel = /^[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?$/u;
const nationalNumber = /^(?!\W*00)(?:[\s()./-]*\d){7,15}[\s()./-]*$/;

// Argentina's mobiles take a 9 from abroad and none at home. Brazil's gained a 9, which old
// address books lack. Each pattern matches a number with or without it.
const optionalNine = [/^(\+54)9?([1-3]\d{9})$/, /^(\+55\d\d)9?([6-9]\d{7})$/];

// Mexico dropped the prefixes of its mobiles in 2019, and people still write them.
const mexicanPrefix = /^(?:(?:\+|00)521|04[45])(\d{10})$/;

const tidy = (typed) =>
  withoutMarks(String(typed ?? ''))
    .trim()
    .replace(/^(?:mailto|tel):/i, '');

function knownCountry(region) {
  const country = region?.toUpperCase();
  return country && isSupportedCountry(country) ? country : undefined;
}

function isEmail(text) {
  const [name, domain, ...more] = text.split('@');
  const labels = domain.split('.');
  return (
    text.length <= LONGEST_EMAIL &&
    more.length === 0 &&
    name.split('.').every((part) => mailbox.test(part)) &&
    labels.length > 1 &&
    labels.every((label) => domainLabel.test(label))
  );
}

// Six digits are a service's short code, except where people's own numbers are that short.
function isShortCode(number) {
  const { length } = number.nationalNumber;
  const usual = exampleMobiles[number.country]?.length ?? Infinity;
  return length <= LONGEST_SHORT_CODE && length < usual;
}

// Many browsers say "US" wherever they are, and Ireland's 087 123 4567 has a US number's length.
const keptForeignZero = ({ number }) => number.startsWith('+10');

function withoutMexicanPrefix(text, country) {
  const [prefixed, rest] = text.replace(/[\s()./-]/g, '').match(mexicanPrefix) ?? [];
  return prefixed && (country === 'MX' || !prefixed.startsWith('04')) ? `+52${rest}` : text;
}

/** The number to dial, in E.164, or null. A national number is read as dialled in `region`. */
export function toE164(typed, region) {
  const country = knownCountry(region);
  const text = withoutMexicanPrefix(withWesternDigits(tidy(typed)).replace(/^[\s(]+/, ''), country);
  const options = { defaultCountry: country, extract: false };
  // People write 00 for + even where their own country dials out differently.
  const readings = [text, text.replace(/^00/, '+')]
    .map((reading) => parsePhoneNumberFromString(reading, options))
    .filter((number) => number?.isPossible() && !isShortCode(number) && !keptForeignZero(number));
  // A possible number is enough: new ranges open faster than an installed app learns of them.
  return (readings.find((number) => number.isValid()) ?? readings[0])?.number ?? null;
}

export const phoneNumbersIn = (text, region) => findPhoneNumbersInText(text, knownCountry(region));

function phoneForms(number) {
  const [, start, end] = optionalNine.map((pattern) => number.match(pattern)).find(Boolean) ?? [];
  return start ? [`${start}9${end}`, start + end] : [number];
}

// Some browsers turn "bücher" into "xn--bcher-kva" as it is typed.
function emailForms(address) {
  try {
    return [punycode.toUnicode(address), punycode.toASCII(address)];
  } catch {
    return [address];
  }
}

/** Every way to write one number or address. The first is the one that is kept. */
const formsOf = { phone: phoneForms, email: emailForms };

function identifier(kind, written) {
  const [value] = formsOf[kind](written);
  return { kind, value, ...(value !== written && { written }) };
}

/**
 * One spelling for each person: `{ kind, value }`, with `written` if another form was typed, or
 * `{ problem: 'invalid' | 'needsCountry' }`.
 */
export function parseIdentifier(typed, region) {
  const text = tidy(typed);
  if (text.includes('@')) {
    const email = isEmail(text) && identifier('email', text.toLowerCase());
    // A decoded domain may hold anything.
    const isPlain =
      email && isEmail(email.value) && email.value === tidy(email.value).toLowerCase();
    return isPlain ? email : { problem: 'invalid' };
  }
  const number = toE164(text, region);
  if (number) return identifier('phone', number);
  return { problem: nationalNumber.test(withWesternDigits(text)) ? 'needsCountry' : 'invalid' };
}

/** Each spelling that an account may be stored under, starting with the one that was typed. */
export const spellingsOf = ({ kind, value, written = value }) => [
  ...new Set([written, ...formsOf[kind](value)]),
];

/** A parsed identifier's `value`, with a phone number's digits in their usual groups. */
export const formatIdentifier = (value) =>
  parsePhoneNumberFromString(value, { extract: false })?.formatInternational() ?? value;
