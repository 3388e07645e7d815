import { foldedWords } from '#rules/fold.js';

/** A `short` name is "Frankfurt" or "NYC"; an `ending` is "Homburg" for Bad Homburg. */
export const nameKinds = { main: 0, other: 1, ending: 2, short: 3, district: 4 };

const shortForms = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

const longForms = new Map(
  Object.entries({
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    gt: 'great',
    pt: 'port',
    lk: 'lake',
    pk: 'park',
    hts: 'heights',
    spgs: 'springs',
    bch: 'beach',
    berg: 'bergisch',
    schwab: 'schwabisch',
    wr: 'wiener',
  }),
);

/** What joins a name to its river or region, also as cut short in "Rothenburg o.d. Tauber". */
export const joiningWords = new Set(
  foldedWords('am an auf bei der dem den im in ob vor upon on under the sur a b d i o u v ad od'),
);

export const keyOf = (name) => foldedWords(name).join('');

/** What folded words are filed under: run together, with "Saint" cut short, no "upon", "N" in full. */
export function nameKeys(words) {
  const full = words.join('');
  if (words.length < 2) return full ? [full] : [];
  const short = words.map((word) => shortForms.get(word) ?? word);
  const bare = short.filter(
    (word, at) => at === 0 || at === words.length - 1 || !joiningWords.has(word),
  );
  const long = words.map((word) => longForms.get(word) ?? word);
  return [...new Set([full, short.join(''), bare.join(''), long.join('')])];
}

const ADDITION =
  /\s*[(/]|[ -](?:am|an de[rm]|auf|bei|im|in|ob|vor|upon|on|under|by|sur|en)[ -]| (?:Town|City|Spa)$/;

/** "Frankfurt am Main" as the name that people use, and the words that tell it from others. */
export function splitName(name) {
  const at = name.search(ADDITION);
  if (at <= 0) return null;
  const addition = foldedWords(name.slice(at)).filter((word) => !joiningWords.has(word));
  return { short: foldedWords(name.slice(0, at)), addition };
}
