import { categories } from '../../categories.js';

export const vocabulary = Object.fromEntries(
  categories.map(({ id, name }) => [id, { en: { trade: name.en }, de: { trade: name.de } }]),
);
