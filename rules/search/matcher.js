import {
  formsOf,
  isUnspaced,
  RUN_LENGTH,
  runsOf,
  SHORTEST_TAIL,
  splitWords,
  TAIL_MARK,
} from './words.js';

/*
 * The one matcher. server/core/words.js says the same in SQL, and a property test holds it to this.
 *
 * A condition is `{ all }`, `{ any }`, `{ trades }` or a needle. A needle finds the stored words
 * that start with its `prefix`, and those spelled as one of its `spellings`.
 */

/** What a stored word starts with, by where it comes from. */
export const fields = { anywhere: '', name: '@', service: '$', trade: '#' };

export const all = (conditions) => (conditions.length === 1 ? conditions[0] : { all: conditions });
export const any = (conditions) => (conditions.length === 1 ? conditions[0] : { any: conditions });
export const spelledAs = (spellings) => ({ prefix: null, findsTails: false, spellings });

function needleFor(word, { field = fields.anywhere, isWhole = false, typosOf = () => [] }) {
  if (isUnspaced(word)) {
    const runs = runsOf(word, RUN_LENGTH);
    return all(runs.map((run) => ({ prefix: field + run, findsTails: false, spellings: [] })));
  }
  const inField = (spellings) => spellings.map((spelling) => field + spelling);
  if (isWhole) return spelledAs(inField([word, `${word}s`]));
  // Inside other words, few letters are found by chance: "tom" in "customer".
  const wholeTail = word.length === SHORTEST_TAIL ? [word + TAIL_MARK] : [];
  return {
    prefix: field + word,
    findsTails: word.length > SHORTEST_TAIL,
    spellings: inField([...wholeTail, ...typosOf(word)]),
  };
}

/** The condition for one typed stretch, from `splitWords`. "Karl-Heinz" also finds "Karlheinz". */
export function holding({ parts, joined }, options = {}) {
  const apart = all(parts.map((part) => needleFor(part, options)));
  return bounded(joined ? any([apart, needleFor(joined, options)]) : apart);
}

const MOST_NEEDLES = 16;

/**
 * Leaves out needles past the limit. One typed stretch can hold hundreds, and the database's
 * time to plan a search grows much faster than their number.
 */
export function bounded(condition) {
  let count = 0;
  const ofThoseLeft = (join) => (parts) =>
    parts.some(Boolean) ? join(parts.filter(Boolean)) : null;
  const kept = reduceCondition(condition, {
    all: ofThoseLeft(all),
    any: ofThoseLeft(any),
    trades: (trades) => ({ trades }),
    needle: (needle) => (++count > MOST_NEEDLES ? null : needle),
  });
  return kept ?? condition;
}

/** Reduces a condition, given what to make of each kind. */
export function reduceCondition(condition, by) {
  const each = (conditions) => conditions.map((one) => reduceCondition(one, by));
  if (condition.all) return by.all(each(condition.all));
  if (condition.any) return by.any(each(condition.any));
  return condition.trades ? by.trades(condition.trades) : by.needle(condition);
}

export const needlesOf = (condition) =>
  reduceCondition(condition, {
    all: (lists) => lists.flat(),
    any: (lists) => lists.flat(),
    trades: () => [],
    needle: (needle) => [needle],
  });

/** A test of one stored word. */
function finderOf({ prefix, findsTails, spellings }) {
  const spelled = new Set(spellings);
  return (word) =>
    spelled.has(word) ||
    (prefix !== null && word.startsWith(prefix) && (findsTails || !word.endsWith(TAIL_MARK)));
}

/** A test of an entry's `categories` and stored `words`. */
export const matcherOf = (condition) =>
  reduceCondition(condition, {
    all: (tests) => (entry) => tests.every((test) => test(entry)),
    any: (tests) => (entry) => tests.some((test) => test(entry)),
    trades: (ids) => (entry) => entry.categories.some((id) => ids.includes(id)),
    needle(needle) {
      const finds = finderOf(needle);
      return ({ words }) => words.some(finds);
    },
  });

/** The `[start, end]` of each word in a text that one of the needles finds. */
export function marksIn(text, needles) {
  const finders = needles.map(finderOf);
  return splitWords(text)
    .filter((source) => formsOf(source).some((form) => finders.some((finds) => finds(form))))
    .map(({ start, end }) => [start, end]);
}
