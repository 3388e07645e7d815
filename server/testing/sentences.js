import { readFile } from 'node:fs/promises';
import { categoryIds } from '#rules/categories.js';
import { readQuery } from '#rules/search/query.js';
import { isOrdinary } from '#server/core/ordinary-words.js';

/**
 * Reads each sentence of a TSV file as the server does. It is `right` if the labelled category is
 * among those listed, `first` if it leads them, and `another` if only others are. A label may be "a|b" where either will do.
 */
export async function scoreSentences(file) {
  const lines = (await readFile(file, 'utf8')).split(/\r?\n/).filter((line) => line.includes('\t'));
  const rows = lines
    .map((line) => line.split('\t').slice(-2))
    .filter(([, label], at) => at > 0 || label !== 'category')
    .map(([sentence, expected]) => {
      const labels = expected.trim().split('|');
      if (!labels.every((id) => categoryIds.includes(id)))
        throw new Error(`No category ${expected}`);
      const found = readQuery(sentence, { isOrdinary }).at(-1).categories;
      const isRight = labels.some((id) =>
        id === 'other' ? found.length === 0 : found.includes(id),
      );
      return {
        sentence,
        expected,
        found,
        isRight,
        isFirst: isRight && labels.includes(found[0] ?? 'other'),
      };
    });
  const misses = rows.filter(({ isRight }) => !isRight);
  return {
    total: rows.length,
    right: rows.length - misses.length,
    first: rows.filter(({ isFirst }) => isFirst).length,
    another: misses.filter(({ found }) => found.length > 0).length,
    misses,
  };
}
