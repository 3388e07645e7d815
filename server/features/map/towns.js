import { townName } from '#server/features/places/labels.js';
import { placeAt } from '#server/features/places/place.js';
import { worldShifts } from './world-shifts.js';

const GRID = 20;
// From this many degrees, a cell of the grid is larger than the square that a landmark stands for.
const WIDE = 30;

function townsWithin({ tree, landmarks, lats, lngs }, west, south, east, north) {
  if (Math.max(east - west, north - south) < WIDE) return tree.range(west, south, east, north);
  return landmarks.filter(
    (id) => lngs[id] >= west && lngs[id] <= east && lats[id] >= south && lats[id] <= north,
  );
}

/** The largest town in each cell of a grid over the bounds, largest first. */
export function cropTowns(index, bounds, language) {
  const { west, south, east, north } = bounds;
  const largest = new Map();
  for (const shift of worldShifts(bounds)) {
    for (const id of townsWithin(index, west - shift, south, east - shift, north)) {
      const column = Math.floor((GRID * (index.lngs[id] + shift - west)) / (east - west));
      const row = Math.floor((GRID * (index.lats[id] - south)) / (north - south));
      const cell = row * (GRID + 1) + column;
      const rival = largest.get(cell);
      if (!rival || index.weights[id] > index.weights[rival.id]) largest.set(cell, { id, shift });
    }
  }
  return [...largest.values()]
    .sort((a, b) => index.weights[b.id] - index.weights[a.id])
    .map(({ id, shift }) => ({
      name: townName(placeAt(index, id), language),
      lat: index.lats[id],
      lng: index.lngs[id] + shift,
      isCity: index.weights[id] >= Math.log10(250_000),
    }));
}
