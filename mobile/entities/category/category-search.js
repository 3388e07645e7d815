import { all, holding, matcherOf } from '#rules/search/matcher.js';
import { suggestCategories } from '#rules/search/suggest.js';
import { nameWords, splitWords } from '#rules/search/words.js';

// The search vocabulary comes with this file, so nothing that Home needs may import it.

const wordsByCategory = new WeakMap();

function wordsOf(category) {
  if (!wordsByCategory.has(category)) {
    const names = [category.names, category.otherNames ?? {}].flatMap(Object.values).flat();
    wordsByCategory.set(category, nameWords(names.join(' ')));
  }
  return wordsByCategory.get(category);
}

/** The ids of the categories that a text is about, then of those with such a name. */
function findCategories(categories, text) {
  const isNamed = matcherOf(all(splitWords(text).map((word) => holding(word))));
  const named = categories.filter((category) => isNamed({ words: wordsOf(category) }));
  return [...new Set([...suggestCategories(text), ...named.map(({ id }) => id)])];
}

export const categorySearch = { findCategories, suggestCategories };
