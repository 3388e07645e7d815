import { entryWords } from './entry-words.js';
import { matcherOf } from './matcher.js';
import { readQuery } from './query.js';

/** What `searchAmong` needs of a row, which costs far more to work out than to search. */
export const searchEntry = (described) => ({
  categories: described.categories ?? [],
  words: entryWords(described),
});

/**
 * The rows that a search finds, in their order. `describe(row)` gives `{ categories, name,
 * services, texts }`, or a `searchEntry` made from that earlier.
 */
export function searchAmong(rows, query, describe, options) {
  const entries = rows.map(describe).map((entry) => (entry.words ? entry : searchEntry(entry)));
  for (const { condition, unless } of readQuery(query, options)) {
    const matches = matcherOf(condition);
    const found = rows.filter((_, at) => matches(entries[at]));
    if (found.length > 0 && !(unless && entries.some(matcherOf(unless)))) return found;
  }
  return [];
}
