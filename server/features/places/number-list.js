const MOST_BYTES = 64 * 1024 * 1024;
const GROWTH_BYTES = 256 * 1024;

/** A typed array that grows in place, so that no outgrown copies add to the peak of memory. */
export class NumberListBuilder {
  length = 0;
  #numbers;

  constructor(TypedArray) {
    this.#numbers = new TypedArray(new ArrayBuffer(0, { maxByteLength: MOST_BYTES }));
  }

  add(number) {
    const numbers = this.#numbers;
    if (this.length === numbers.length) numbers.buffer.resize(numbers.byteLength + GROWTH_BYTES);
    numbers[this.length++] = number;
  }

  /** Returns a fixed-length copy, which is faster to read, and gives the memory back. */
  finish() {
    const fixed = this.#numbers.slice(0, this.length);
    this.#numbers.buffer.resize(0);
    return fixed;
  }

  /** The same, with the number that was at `order[at]` in each position. */
  finishInOrder(order) {
    return this.finish().map((_, at, numbers) => numbers[order[at]]);
  }
}
