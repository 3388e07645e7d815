export const nameKinds = { main: 0, other: 1, ending: 2 };

const shortForms = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** What folded words are filed under: run together, and also with "Saint" and the like cut short. */
export function nameKeys(words) {
  const full = words.join('');
  if (words.length < 2) return full ? [full] : [];
  const short = words.map((word) => shortForms.get(word) ?? word).join('');
  return short === full ? [full] : [full, short];
}
