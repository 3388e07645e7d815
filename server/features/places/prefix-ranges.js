// A sorted text list is walked like a trie. A range is the texts `from` up to `to`, which share
// their first `depth` code units.
import { textCount } from './text-list.js';

const END = -1;

const unitAt = ({ units, starts }, position, depth) =>
  starts[position] + depth < starts[position + 1] ? units[starts[position] + depth] : END;

function firstAbove(list, from, to, depth, unit) {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (unitAt(list, middle, depth) > unit) high = middle;
    else low = middle + 1;
  }
  return low;
}

// Below, at or above zero as the list's text goes on from `depth` before, with or after `text`.
function compareAt(list, position, depth, text) {
  for (let at = 0; at < text.length; at += 1) {
    const difference = unitAt(list, position, depth + at) - text.charCodeAt(at);
    if (difference !== 0) return difference;
  }
  return 0;
}

function firstReaching(list, { from, to, depth }, text, least) {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareAt(list, middle, depth, text) >= least) high = middle;
    else low = middle + 1;
  }
  return low;
}

function follow(list, range, text) {
  const from = firstReaching(list, range, text, 0);
  const isFound = from < range.to && compareAt(list, from, range.depth, text) === 0;
  const to = isFound ? firstReaching(list, { ...range, from }, text, 1) : from;
  return { from, to, depth: range.depth + text.length };
}

const everything = (list) => ({ from: 0, to: textCount(list), depth: 0 });

export const startingWith = (list, prefix) => follow(list, everything(list), prefix);

/** The part of a range whose texts end at its depth. */
export const wholeTexts = (list, { from, to, depth }) => ({
  from,
  to: firstAbove(list, from, to, depth, END),
  depth,
});

export const equalTo = (list, text) => wholeTexts(list, startingWith(list, text));

/** The ranges that start with the text but for one letter dropped, added, changed or swapped. */
export function startingOneSlipFrom(list, text) {
  const ranges = [];
  const keep = (range) => range.from < range.to && ranges.push(range);
  let head = everything(list);
  for (let at = 0; at < text.length && head.from < head.to; at += 1) {
    const [rest, afterSlip] = [text.slice(at), text.slice(at + 1)];
    keep(follow(list, head, afterSlip));
    if (afterSlip) keep(follow(list, head, afterSlip[0] + text[at] + text.slice(at + 2)));
    // Every script's letters open some name, so a first letter is only tried as a Latin one.
    const end = at === 0 ? firstAbove(list, 0, head.to, 0, 'z'.charCodeAt(0)) : head.to;
    for (let from = wholeTexts(list, head).to; from < end;) {
      const to = firstAbove(list, from, end, at, unitAt(list, from, at));
      const branch = { from, to, depth: at + 1 };
      keep(follow(list, branch, afterSlip));
      keep(follow(list, branch, rest));
      from = to;
    }
    head = follow(list, head, text[at]);
  }
  return ranges;
}
