import { knownCategoryIds } from '#rules/categories.js';
import { distanceKm } from '#rules/distance.js';
import { quoteStands } from '#rules/quotes.js';
import { searchAmong, searchEntry } from '#rules/search/among.js';
import { splitWords } from '#rules/search/words.js';

// Reading a row's words costs far more than matching them, so each row is read once.
const entries = new WeakMap();

function entryOf(row) {
  if (!entries.has(row)) {
    const {
      displayName,
      name,
      category,
      otherCategories = [],
      areaLabel,
      services = [],
    } = row.professional ?? row;
    // The note and the town are how the user knows them, so they count as much as the name.
    const entry = searchEntry({
      categories: [category, ...otherCategories],
      name: [displayName ?? name, row.note, areaLabel].join(' '),
      services: services.map((service) => service.name),
    });
    entries.set(row, entry);
  }
  return entries.get(row);
}

const ROWS_PER_TURN = 25;

/** Reads rows ahead of the first keystroke, a few at a time so that typing is not held up. */
export async function prepareSearch(rows) {
  for (let at = 0; at < rows.length; at += ROWS_PER_TURN) {
    rows.slice(at, at + ROWS_PER_TURN).forEach(entryOf);
    await new Promise((nextTurn) => setTimeout(nextTurn));
  }
}

/** Rows whose trade, name, town, services or note match. Typos count only if nothing else does. */
export function searchSaved(rows, query) {
  const typed = query.trim();
  if (!typed) return rows;
  // Emoji and punctuation are not words, but notes hold them.
  if (splitWords(typed).length === 0) return rows.filter(({ note }) => note.includes(typed));
  return searchAmong(rows, typed, entryOf);
}

const ascending = (a, b) => (a < b ? -1 : Number(a > b));
const byRecency = (a, b) => ascending(b.savedAt, a.savedAt);
const byDistance = (a, b, km) => ascending(km.get(a), km.get(b)) || byRecency(a, b);
const trustOf = ({ professional }) => professional?.trustScore ?? -1;
const byTrust = (a, b, km) => trustOf(b) - trustOf(a) || byDistance(a, b, km);

// Quotes that still stand come first, the lowest of each currency leading.
function byQuote(a, b) {
  const [x, y] = [a.latestQuote, b.latestQuote];
  if (!x || !y) return Boolean(y) - Boolean(x) || byRecency(a, b);
  const stands = (quote) => quoteStands(quote, new Date());
  return stands(y) - stands(x) || ascending(x.currency, y.currency) || x.amount - y.amount;
}

const comparators = { recent: byRecency, trust: byTrust, distance: byDistance, quote: byQuote };

export const savedOrders = Object.keys(comparators);

/** The orders that mean something for these rows. */
export const ordersFor = (rows) =>
  savedOrders.filter((order) => order !== 'quote' || rows.some((row) => row.latestQuote));

/** Distances are from `place`. */
export function sortSaved(rows, order, place) {
  const kmTo = ({ professional }) =>
    professional?.lat === undefined ? Infinity : distanceKm(place, professional);
  const km = ['trust', 'distance'].includes(order) && new Map(rows.map((row) => [row, kmTo(row)]));
  return [...rows].sort((a, b) => comparators[order](a, b, km));
}

/** Sections in the usual order of categories. Rows that have none come last, under null. */
export function groupSaved(rows) {
  const sections = new Map([...knownCategoryIds, null].map((category) => [category, []]));
  for (const row of rows)
    (sections.get((row.professional ?? row).category) ?? sections.get(null)).push(row);
  return [...sections]
    .filter(([, members]) => members.length > 0)
    .map(([category, members]) => ({ category, rows: members }));
}
