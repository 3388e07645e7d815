// Many short texts in two typed arrays: a fraction of the memory of as many strings, nothing for
// the garbage collector to walk, and handed from a worker thread without a copy.
import { NumberListBuilder } from './number-list.js';

export class TextListBuilder {
  #units = new NumberListBuilder(Uint16Array);
  #starts = new NumberListBuilder(Uint32Array);

  /** Returns the text's position in the list. */
  add(text) {
    this.#starts.add(this.#units.length);
    for (let at = 0; at < text.length; at += 1) this.#units.add(text.charCodeAt(at));
    return this.#starts.length - 1;
  }

  finish() {
    this.#starts.add(this.#units.length);
    return { units: this.#units.finish(), starts: this.#starts.finish() };
  }
}

export const textCount = ({ starts }) => starts.length - 1;

export const textLength = ({ starts }, position) => starts[position + 1] - starts[position];

export function textAt({ units, starts }, position) {
  let text = '';
  for (let at = starts[position]; at < starts[position + 1]; at += 1) {
    text += String.fromCharCode(units[at]);
  }
  return text;
}

/** The list in code-unit order, and for each of its texts the position that it had before. */
export function sortTexts(list) {
  const { units, starts } = list;
  const order = new Uint32Array(textCount(list)).map((_, position) => position);
  order.sort((a, b) => {
    const shared = Math.min(textLength(list, a), textLength(list, b));
    for (let at = 0; at < shared; at += 1) {
      const difference = units[starts[a] + at] - units[starts[b] + at];
      if (difference !== 0) return difference;
    }
    return textLength(list, a) - textLength(list, b);
  });
  const sorted = { units: new Uint16Array(units.length), starts: new Uint32Array(starts.length) };
  order.forEach((from, to) => {
    let end = sorted.starts[to];
    for (let at = starts[from]; at < starts[from + 1]; at += 1) sorted.units[end++] = units[at];
    sorted.starts[to + 1] = end;
  });
  return { sorted, order };
}
