import { useMemo, useState } from 'react';

/** The rows on screen stay where they are; those that are gone leave, and later pages join. */
function keepPlaces(placed, fresh) {
  const freshIds = new Set(fresh.map(({ id }) => id));
  const placedIds = new Set(placed.map(({ id }) => id));
  const lastPlaced = fresh.reduce((last, { id }, at) => (placedIds.has(id) ? at : last), -1);
  return [...placed.filter(({ id }) => freshIds.has(id)), ...fresh.slice(lastPlaced + 1)];
}

// A withdrawal changes the ranking too, but is no news.
function hasGains(placed, fresh) {
  const scores = new Map(placed.map(({ id, trustScore }) => [id, trustScore]));
  return fresh.some(({ id, trustScore }) => trustScore > (scores.get(id) ?? 0));
}

/**
 * Holds a list's order while it is `inUse`, and tells whether a newer ranking waits. What a card
 * says is always the latest, so that withdrawn words go at once.
 */
export function useSteadyRows(fresh, { listKey, inUse }) {
  const [shown, setShown] = useState({ listKey, inUse, fresh, placed: fresh });
  let { placed } = shown;
  if (shown.fresh !== fresh || shown.listKey !== listKey || shown.inUse !== inUse) {
    placed = inUse && shown.listKey === listKey ? keepPlaces(placed, fresh) : fresh;
    setShown({ listKey, inUse, fresh, placed });
  }
  return useMemo(() => {
    const freshById = new Map(fresh.map((card) => [card.id, card]));
    return { rows: placed.map(({ id }) => freshById.get(id)), hasNews: hasGains(placed, fresh) };
  }, [placed, fresh]);
}
