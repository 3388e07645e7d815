import { categoryById, categoryIds } from '#rules/categories.js';
import { foldedWords, oneEditAway, SHORTEST_WITH_TYPO } from '#rules/fold.js';
import { parseQuery } from '#rules/search/query.js';

// Folding costs far more than matching, so each row is folded once.
const foldedRows = new WeakMap();

function wordsOf(row) {
  if (!foldedRows.has(row)) {
    const { displayName, category, services = [] } = row.professional ?? {};
    const categoryNames = Object.values(categoryById[category]?.name ?? {});
    const texts = [displayName, row.note, ...categoryNames, ...services.map(({ name }) => name)];
    foldedRows.set(row, foldedWords(texts.join(' ')));
  }
  return foldedRows.get(row);
}

/** Folds rows ahead of the first keystroke. */
export const prepareSearch = (rows) => rows.forEach(wordsOf);

const startsAWord = (typed) => (words) => words.some((word) => word.startsWith(typed));

function allowingTypos(typed) {
  const spellings = new Set(typed.length < SHORTEST_WITH_TYPO ? [] : oneEditAway(typed));
  return (words) => words.some((word) => word.startsWith(typed) || spellings.has(word));
}

function matching(rows, terms, matcherFor) {
  const tests = terms.map(({ words, categories }) => {
    const matchers = words.map(matcherFor);
    return (row) =>
      categories.includes(row.professional?.category) ||
      matchers.every((matches) => matches(wordsOf(row)));
  });
  return rows.filter((row) => tests.every((test) => test(row)));
}

/** Rows whose name, services, note or trade match. Typos count only if nothing else does. */
export function searchSaved(rows, query) {
  const typed = query.trim();
  if (!typed) return rows;
  const { terms } = parseQuery(typed);
  // Emoji and punctuation are not words, but notes hold them.
  if (terms.length === 0) return rows.filter(({ note }) => note.includes(typed));
  const exact = matching(rows, terms, startsAWord);
  return exact.length > 0 ? exact : matching(rows, terms, allowingTypos);
}

const ascending = (a, b) => (a < b ? -1 : Number(a > b));
const byRecency = (a, b) => ascending(b.savedAt, a.savedAt);
const distanceOf = ({ professional }) => professional?.distanceKm ?? Infinity;
const byDistance = (a, b) => ascending(distanceOf(a), distanceOf(b)) || byRecency(a, b);
const trustOf = ({ professional }) => professional?.trustScore ?? -1;
const byTrust = (a, b) => trustOf(b) - trustOf(a) || byDistance(a, b);

const comparators = { recent: byRecency, trust: byTrust, distance: byDistance };

export const savedOrders = Object.keys(comparators);

export const sortSaved = (rows, order) => [...rows].sort(comparators[order]);

/** Sections in the usual order of categories. Rows that have none come last, under null. */
export function groupSaved(rows) {
  const sections = new Map([...categoryIds, null].map((category) => [category, []]));
  for (const row of rows)
    (sections.get(row.professional?.category) ?? sections.get(null)).push(row);
  return [...sections]
    .filter(([, members]) => members.length > 0)
    .map(([category, members]) => ({ category, rows: members }));
}
