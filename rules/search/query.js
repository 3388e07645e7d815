import { oneEditAway, SHORTEST_WITH_TYPO } from '../fold.js';
import { isPadding, noWordList, stopWords, troubleWords } from './common-words.js';
import { tradeWords } from './entry-words.js';

import { lexicon } from './lexicon.js';
import { all, any, bounded, fields, holding, needlesOf, spelledAs } from './matcher.js';

import { findTrades } from './trades.js';

// How a search is read: the trade decides the list, and a stray word hides nobody.

const MOST_WORDS = 12;
// More words than this are a sentence, not somebody's name.
const MOST_IN_NAME = 3;
const MOST_NARROWING = 2;
const SHORTEST_SPECIALITY = 5;
// "car" is not the start of "careful".
const isShort = (word) => word.length <= 4;

const isTelling = ({ parts, joined }) => Boolean(joined) || !parts.every(isPadding);
const withoutStopWords = (source) =>
  source.joined
    ? { ...source, parts: source.parts.filter((part) => !stopWords.has(part)) }
    : source;
const holdingAll = (sources, options) =>
  bounded(all(sources.slice(0, MOST_WORDS).map((source) => holding(source, options))));
const reading = (condition, more) => ({
  condition,
  categories: [],
  narrowedBy: [],
  sought: needlesOf(condition),
  ...more,
});

// Most searches end before the reading that lists hundreds of misspellings.
function lazyReading(conditionOf) {
  let made;
  const read = () => (made ??= reading(conditionOf()));
  return {
    ...reading(all([])),
    get condition() {
      return read().condition;
    },
    get sought() {
      return read().sought;
    },
  };
}

/** Every spelling one slip away. Beside another word, even "Ror" may be "Rohr". */
export const slipsOf = (word, wordCount) =>
  word.length >= SHORTEST_WITH_TYPO - (wordCount > 1 ? 1 : 0) ? oneEditAway(word) : [];

/** No trade is named: every word must be in some text, as typed or else with a typo forgiven. */
function textReadings(sources, mayBeTypo) {
  const telling = sources
    .filter(isTelling)
    .map(withoutStopWords)
    .filter(({ parts }) => parts.length > 0);
  if (telling.length === 0) {
    // A common word alone may be the start of a name.
    const inName = holdingAll(sources, { field: fields.name });
    return [reading(sources.length > 0 ? any([inName, holdingAll(sources)]) : any([]))];
  }
  const typosOf = (word) => (mayBeTypo(word) ? slipsOf(word, telling.length) : []);
  const isForgivable = telling.some(({ parts }) => parts.some(mayBeTypo));
  return [
    reading(holdingAll(telling)),
    ...(isForgivable ? [lazyReading(() => holdingAll(telling, { typosOf }))] : []),
  ];
}

/** The speciality that an entry is, or starts with as "Klavierunterricht" does. */
function specialityAt(entry) {
  for (
    let length = entry.length;
    length >= Math.min(entry.length, SHORTEST_SPECIALITY);
    length -= 1
  ) {
    const groups = lexicon().specialitiesByWord.get(entry.slice(0, length));
    if (groups) return { word: entry.slice(0, length), groups };
  }
  return { word: entry, groups: [] };
}

/** Not every music teacher teaches piano, so a speciality must be in the professional's texts. */
function specialitiesIn({ tokens, categories }) {
  return tokens
    .flatMap((token) => token.members ?? [token])
    .flatMap(({ entry, source, compound }) => {
      const { word, groups } = specialityAt(entry);
      const group = groups.find(({ category }) => categories.includes(category));
      if (!group) return [];
      const label = compound || word !== entry ? source.typed.slice(0, word.length) : source.typed;
      return { label, condition: any(group.words.map((word) => holding({ parts: [word] }))) };
    })
    .slice(0, MOST_NARROWING);
}

/** The stretches that say nothing about any trade. */
function leftoversIn({ sources, tokens, evidence }) {
  const understood = new Set(
    [
      ...tokens.filter(({ senses, isGuess }) => senses.length > 0 && !isGuess),
      ...evidence.flatMap((one) => one.tokens),
    ]
      .flatMap((token) => token.members ?? [token])
      .map(({ source }) => source),
  );
  const isStray = (word) => troubleWords.has(word) || /^\d+$/.test(word);
  return sources.filter(
    (one) => isTelling(one) && !understood.has(one) && !one.parts.every(isStray),
  );
}

/** A word or two more narrow a trade only to those whose name or services hold them all. */
const titleWordsIn = ({ leftovers, language }, isOrdinary) =>
  (leftovers.length <= MOST_NARROWING ? leftovers : []).map((source) => {
    const isWhole = source.parts.every((part) => isOrdinary(part, language));
    const inEither = [fields.name, fields.service].map((field) =>
      holding(source, { field, isWhole }),
    );
    return { label: source.typed, condition: any(inEither), sought: holding(source, { isWhole }) };
  });

/** The readings that narrow `whole`, the narrowest first. */
function narrowedReadings(found, isOrdinary, whole, categories) {
  const [specialities, inTitles] = [specialitiesIn(found), titleWordsIn(found, isOrdinary)];
  const ways = [inTitles.length > 0 ? [...specialities, ...inTitles] : [], specialities];
  return ways
    .filter((by) => by.length > 0)
    .map((by) =>
      reading(all([whole, ...by.map(({ condition }) => condition)]), {
        categories,
        narrowedBy: by.map(({ label }) => label),
        sought: needlesOf(any(by.map(({ sought, condition }) => sought ?? condition))),
        wholeTrade: categories.length > 0 ? whole : undefined,
      }),
    );
}

function tradeReadings(found, isOrdinary) {
  const { categories, evidence, sources, leftovers, isGuess, isConfident } = found;
  const offered = [...categories.map((id) => fields.trade + id), ...tradeWords(evidence)];
  const inTrade = any([{ trades: categories }, spelledAs([...new Set(offered)])]);
  // A card shows a service that holds the problem's words. The trade's name would be no news.
  const problemWords = evidence
    .filter(({ isName, tokens }) => !isName && tokens.length === 1)
    .flatMap(({ tokens: [token] }) => token.members ?? [token])
    .map(({ entry }) => holding({ parts: [entry] }, { isWhole: isShort(entry) }));

  // "Paul Rohr" may be a name and "Schneider" is one, whatever their trade.
  const telling = sources.filter(isTelling);
  const mayBeName = telling.length > 0 && telling.length <= MOST_IN_NAME;
  const isNameFirst = mayBeName && (isGuess || leftovers.length > 0);
  const byName = holdingAll(telling, { field: fields.name, isWhole: !isNameFirst });
  const inTexts = holdingAll(telling);
  const inServices = all(
    telling.map((source) =>
      holding(source, { field: fields.service, isWhole: isShort(source.parts[0]) }),
    ),
  );
  const besides = !mayBeName ? [] : isGuess ? [inTexts] : [byName, inServices];
  // But "Dublin Plumbers Ltd" must not take the place of every other plumber.
  const unless = all([{ trades: categories }, byName]);
  return [
    ...(isNameFirst ? [reading(byName, { sought: needlesOf(inTexts), unless })] : []),
    ...(mayBeName && !isConfident ? [reading(inTexts)] : []),
    ...narrowedReadings(found, isOrdinary, inTrade, categories),
    reading(any([inTrade, ...besides]), {
      categories,
      sought: needlesOf(any([...problemWords, ...(isGuess ? besides : [])])),
      relaxed: !isConfident || specialitiesIn(found).length > 0,
    }),
  ];
}

/** The trades of a text, unless one faint hint among unknown words is all there is to go by. */
export function readTrades(text, isOrdinary = noWordList) {
  const found = findTrades(text, isOrdinary);
  const leftovers = leftoversIn(found);
  const hints = found.evidence.filter(({ category }) => category === found.categories[0]);
  const isTooFaint = !found.isConfident && hints.length < 2 && leftovers.length > 0;
  return { ...found, leftovers, categories: isTooFaint ? [] : found.categories };
}

/**
 * The ways to read a search. The first that finds anyone counts, or else the last; one is passed
 * over if its `unless` finds anyone too. Each has a `condition` for the matcher, the `categories`
 * that it lists, and the words that these are `narrowedBy`, with the condition for the
 * `wholeTrade`. It is `relaxed` if it left a word out. `sought` are the needles worth marking.
 *
 * `isOrdinary(word, language)` says what is no typo. `ignore` may hold "trade" and "words".
 */
export function readQuery(text, { isOrdinary = noWordList, ignore = [] } = {}) {
  const found = readTrades(text, isOrdinary);
  const { sources, tokens, categories, language } = found;
  const understood = new Set(
    tokens.filter(({ senses, isGuess }) => senses.length > 0 && !isGuess).map(({ word }) => word),
  );
  const mayBeTypo = (word) => !understood.has(word) && !isOrdinary(word, language);
  if (categories.length === 0) return textReadings(sources, mayBeTypo);

  const everyone = all([]);
  const readings = ignore.includes('trade')
    ? [...narrowedReadings(found, isOrdinary, everyone, []), reading(everyone)]
    : tradeReadings(found, isOrdinary);
  return ignore.includes('words') ? [{ ...readings.at(-1), relaxed: false }] : readings;
}

/**
 * The `reading` of `text` that counts in a database, with its `sql`. `sqlOf(condition)` makes that,
 * and `findsAnyone(sql)` tries it.
 */
export async function chooseReading(text, options, { sqlOf, findsAnyone }) {
  const readings = readQuery(text, options);
  const isPassedOver = async ({ unless }) => unless && findsAnyone(await sqlOf(unless));
  for (const reading of readings) {
    const sql = await sqlOf(reading.condition);
    if (reading === readings.at(-1) || ((await findsAnyone(sql)) && !(await isPassedOver(reading))))
      return { reading, sql };
  }
}
