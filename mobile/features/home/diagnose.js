import { feedModes, radiusChoicesKm } from '#rules/trust.js';
import { kmOfChoice } from '#mobile/entities/place/radius';

const radii = [...radiusChoicesKm, null];

/** The smallest radius, from `radiusKm` on, that holds anybody. */
function firstWithResults(counts, radiusKm) {
  return radii
    .slice(radii.indexOf(radiusKm))
    .map((radius) => ({ radiusKm: radius, count: counts[radius ?? 'any'] }))
    .find(({ count }) => count > 0);
}

/** How many Local lists besides these `cards`, at the least radius from `radiusKm` that has any. */
export function moreInLocal(cards, localCounts, radiusKm) {
  const inLocal = cards.filter(({ localCount, covers }) => localCount > 0 && covers);
  const others = radii.map((radius) => {
    const km = radius ? kmOfChoice(radius) : Infinity;
    const key = radius ?? 'any';
    return [key, localCounts[key] - inLocal.filter(({ distanceKm }) => distanceKm <= km).length];
  });
  return firstWithResults(Object.fromEntries(others), radiusKm);
}

/** For an empty feed: each single change that would bring results, and how many. */
export function waysOut({ filters: { mode, category }, radii: chosen, overview }) {
  const otherMode = feedModes.find((candidate) => candidate !== mode);
  const elsewhere = firstWithResults(overview[otherMode], chosen[otherMode]);
  const wider = firstWithResults(overview[mode], chosen[mode]);
  const inOtherCategories = Object.values(overview.categories).reduce((sum, n) => sum + n, 0);
  return [
    elsewhere && { change: 'mode', mode: otherMode, ...elsewhere },
    wider && { change: 'radius', mode, ...wider },
    category && inOtherCategories > 0 && { change: 'category', count: inOtherCategories },
  ].filter(Boolean);
}
