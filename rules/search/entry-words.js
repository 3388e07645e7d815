import { stopWords } from './common-words.js';
import { fields } from './matcher.js';
import { findTrades } from './trades.js';
import { nameWords, textWords } from './words.js';

const inField = (field, words) => words.map((word) => field + word);

/** "#gardening" for evidence that is the trade's name, and "#gardening:hedge" for another word. */
export const tradeWords = (evidence) =>
  evidence
    .filter(({ tokens }) => tokens.length === 1)
    .map(({ category, isName, tokens: [{ entry }] }) =>
      isName ? fields.trade + category : `${fields.trade}${category}:${entry}`,
    );

// Many professionals call their services alike, and a long Saved list reads thousands at once.
const MOST_REMEMBERED = 2000;
const remembered = new Map();

/** What each part of a service's name, such as "Hedges and fences", is surely about. */
export function tradesOfService(service) {
  if (!remembered.has(service)) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    const found = service
      .split(/[,;&+/]| (?:and|und) /i)
      .map((part) => findTrades(part))
      .filter(({ isGuess, categories }) => !isGuess && categories.length > 0);
    remembered.set(
      service,
      found.map(({ categories, evidence }) => ({ categories, words: tradeWords(evidence) })),
    );
  }
  return remembered.get(service);
}

/** The words that a professional, or anything like one, is found by. */
export function entryWords({ categories = [], name = '', services = [], texts = [] }) {
  const otherTrades = services
    .flatMap(tradesOfService)
    .filter((found) => !found.categories.some((id) => categories.includes(id)));
  const [inName, inServices] = [nameWords(name), textWords(services.join(' '))];
  return [
    ...new Set([
      ...inName.filter((word) => !stopWords.has(word)),
      ...inServices,
      ...textWords(texts.join(' ')),
      ...inField(fields.name, inName),
      ...inField(fields.service, inServices),
      ...otherTrades.flatMap(({ words }) => words),
    ]),
  ];
}
