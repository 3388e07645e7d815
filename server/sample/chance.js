/** A seeded source of choices, so that every demo shows the same town. */
export function createChance(seed) {
  let state = seed;
  // Mulberry32.
  function fraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  const integer = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  const shuffled = (items, weightOf = () => 1) =>
    items
      .map((item) => ({ item, rank: fraction() ** (1 / weightOf(item)) }))
      .sort((a, b) => b.rank - a.rank)
      .map(({ item }) => item);

  return {
    integer,
    shuffled,
    between: (min, max) => min + fraction() * (max - min),
    happens: (likelihood) => fraction() < likelihood,
    pick: (items) => items[integer(0, items.length - 1)],
    some: (items, count, weightOf) => shuffled(items, weightOf).slice(0, count),
  };
}
