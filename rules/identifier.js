import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import exampleMobiles from 'libphonenumber-js/examples.mobile';

const LONGEST_EMAIL = 254;
const LONGEST_SHORT_CODE = 6;

// Address books wrap what one copies from them in invisible direction marks.
const invisible = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const mailbox = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u;
const domainLabel = /^[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?$/u;
const nationalNumber = /^(?:[\s()./-]*\p{Nd}){5,15}[\s()./-]*$/u;

const tidy = (typed) =>
  String(typed ?? '')
    .normalize('NFKC')
    .replace(invisible, '')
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

/** The number in E.164, or null. A national number is read as dialled in `region`. */
export function toE164(typed, region) {
  const text = tidy(typed).replace(/^[\s(]+/, '');
  const options = { defaultCountry: knownCountry(region), extract: false };
  // People write 00 for + even where their own country dials out differently.
  const readings = [text, text.replace(/^00/, '+')]
    .map((reading) => parsePhoneNumberFromString(reading, options))
    .filter((number) => number?.isPossible() && !isShortCode(number));
  // A possible number is enough: new ranges open faster than an installed app learns of them.
  return (readings.find((number) => number.isValid()) ?? readings[0])?.number ?? null;
}

/** One spelling for each person: `{ kind, value }`, or `{ problem: 'invalid' | 'needsCountry' }`. */
export function parseIdentifier(typed, region) {
  const text = tidy(typed);
  if (text.includes('@')) {
    const value = text.toLowerCase();
    return isEmail(value) ? { kind: 'email', value } : { problem: 'invalid' };
  }
  const value = toE164(text, region);
  if (value) return { kind: 'phone', value };
  const lacksCountry = !knownCountry(region) && nationalNumber.test(text);
  return { problem: lacksCountry ? 'needsCountry' : 'invalid' };
}

/** A parsed identifier's `value`, with a phone number's digits in their usual groups. */
export const formatIdentifier = (value) =>
  parsePhoneNumberFromString(value, { extract: false })?.formatInternational() ?? value;
