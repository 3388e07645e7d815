import { useState } from 'react';

/** The rows on screen stay where they are; those that are gone leave, and later pages join. */
function keepPlaces(shown, fresh, takesFreshCards) {
  const freshById = new Map(fresh.map((card) => [card.id, card]));
  const shownIds = new Set(shown.map(({ id }) => id));
  const lastShown = fresh.reduce((last, { id }, at) => (shownIds.has(id) ? at : last), -1);
  const kept = shown
    .filter(({ id }) => freshById.has(id))
    .map((card) => (takesFreshCards ? freshById.get(card.id) : card));
  return [...kept, ...fresh.slice(lastShown + 1)];
}

// A withdrawal changes the ranking too, but is no news.
function hasGains(shown, fresh) {
  const scores = new Map(shown.map(({ id, trustScore }) => [id, trustScore]));
  return fresh.some(({ id, trustScore }) => trustScore > (scores.get(id) ?? 0));
}

/**
 * Holds a list still while it is `inUse`, and tells whether a newer ranking waits. Cards may
 * change in place only while nobody is looking, since a taller one would push the rest down.
 */
export function useSteadyRows(fresh, { listKey, inUse, isVisible }) {
  const [shown, setShown] = useState({ listKey, inUse, fresh, rows: fresh });
  let { rows } = shown;
  if (shown.fresh !== fresh || shown.listKey !== listKey || shown.inUse !== inUse) {
    rows = inUse && shown.listKey === listKey ? keepPlaces(rows, fresh, !isVisible) : fresh;
    setShown({ listKey, inUse, fresh, rows });
  }
  return { rows, hasNews: rows !== fresh && hasGains(rows, fresh) };
}
