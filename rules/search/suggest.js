import { parseQuery } from './query.js';

/** The ids of the categories that a text is about, best first. Empty where it is unclear. */
export const suggestCategories = (text) => parseQuery(text).categories;
