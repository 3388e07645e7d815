import { z } from 'zod';
import { line } from '#rules/input/text.js';
import { limits } from '#rules/limits.js';
import { isPadding } from '#rules/search/common-words.js';
import { splitWords } from '#rules/search/words.js';
import { homeOf } from '#server/core/users.js';
import { optional } from '#server/http/query.js';
import { findPlace } from './place-in-search.js';

export const searchFields = {
  q: optional(line({ max: limits.searchText })),
  ignore: optional(
    z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(z.enum(['trade', 'words', 'place']))),
  ).describe('Parts of the reading of `q` to leave out, with commas between: trade, words, place'),
};

/** The town that a request's `q` names, and the words left to search for. */
export async function placeAndWords(request) {
  const { q, ignore = [] } = request.query;
  if (!q) return { place: null, words: '' };
  const { user, language } = request;
  const { place, rest } = await findPlace(q, { near: homeOf(user), language });
  const isOnlyPlace = place && splitWords(rest).every(({ parts }) => parts.every(isPadding));
  return { place: ignore.includes('place') ? null : place, words: isOnlyPlace ? '' : rest };
}
