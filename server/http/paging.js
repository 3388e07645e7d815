import { z } from 'zod';
import { limits } from '#rules/limits.js';
import { problem } from '#rules/input/describe.js';

export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** A time inside a cursor. */
export const cursorTime = z.iso
  .datetime()
  .regex(/^2/)
  .transform((text) => new Date(text));

function readCursor(text) {
  try {
    return JSON.parse(Buffer.from(text, 'base64url'));
  } catch {
    return undefined;
  }
}

/** `limit` and `cursor` for a query string. The cursor arrives as the values of `keyShapes`. */
export const paging = (...keyShapes) => ({
  limit: z.coerce.number().int().min(1).max(limits.pageSize).default(20),
  cursor: z
    .string()
    .transform((text, check) => {
      const { data } = z.tuple(keyShapes).safeParse(readCursor(text));
      if (!data) check.addIssue(problem('Load the list from its start.', 'Lade die Liste neu.'));
      return data;
    })
    .optional(),
});

/** The rows to ask for: one more than a page, which tells whether another follows. */
export const rowsFor = ({ limit, cursor }) => ({ count: limit + 1, after: cursor });

/** Cuts a page from `limit + 1` rows. `keyOf` gives the values that the next page starts after. */
export function page(rows, limit, keyOf) {
  const items = rows.slice(0, limit);
  const key = rows.length > limit && JSON.stringify(keyOf(items.at(-1)));
  return { items, nextCursor: key ? Buffer.from(key).toString('base64url') : null };
}
