import { z } from 'zod';

/** Zod checks every item before it counts them, so a huge list is first cut to one past `max`. */
export const list = (item, { max }) =>
  z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, max + 1) : value),
    z.array(item).max(max),
  );
