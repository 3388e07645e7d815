const MARKUP = Symbol('markup');

const entities = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&#34;', "'": '&#39;' };

/** Marks text as markup. Never for anything that a user wrote. */
export const trusted = (text) => ({ [MARKUP]: text, toString: () => text });

function toMarkup(value) {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (value === null || value === undefined || value === false) return '';
  return value[MARKUP] ?? String(value).replace(/[&<>"']/g, (character) => entities[character]);
}

const withoutIndent = (text) => text.replace(/\s*\n\s*/g, ' ').replace(/> </g, '><');

/** A template tag that escapes every value but another template's result. */
export const html = (strings, ...values) =>
  trusted(strings.map((text, index) => withoutIndent(text) + toMarkup(values[index])).join(''));
