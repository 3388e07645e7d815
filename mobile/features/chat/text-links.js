import { find } from 'linkifyjs';
import { phoneNumbersIn } from '#rules/identifier.js';
import { hasPhoneNumber } from '#rules/spam.js';

const isSafe = ({ href }) => /^(?:https?|mailto):/i.test(href);

function linksIn(text, region) {
  const addresses = find(text, { defaultProtocol: 'https' }).filter(isSafe);
  const numbers = phoneNumbersIn(text, region)
    .map(({ startsAt, endsAt, number }) => ({
      start: startsAt,
      end: endsAt,
      href: `tel:${number.number}`,
    }))
    // Many a price or date would be a valid number somewhere.
    .filter(({ start, end }) => hasPhoneNumber(text.slice(start, end)))
    .filter(({ start, end }) => addresses.every((link) => end <= link.start || start >= link.end));
  return [...addresses, ...numbers].sort((one, other) => one.start - other.start);
}

/** A text as `{ text, href }` parts. Web and e-mail addresses and phone numbers have an `href`. */
export function withLinks(text, region) {
  const parts = [];
  let at = 0;
  for (const { start, end, href } of linksIn(text, region)) {
    parts.push({ text: text.slice(at, start) }, { text: text.slice(start, end), href });
    at = end;
  }
  return [...parts, { text: text.slice(at) }].filter((part) => part.text);
}
