import { z } from 'zod';

/** In lower case, as the database gives it back, so that ids compare as text. */
export const id = z.guid().toLowerCase();
