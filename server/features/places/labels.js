import { around } from 'geokdbush';
import { distanceKm } from '#rules/distance.js';
import { formatPoint } from '#rules/map-links.js';
import { germanTowns } from './german-names.js';
import { pointOf } from './place-index.js';
import { textAt } from './text-list.js';

// Further out than this, a town's name would mislead.
const NAMED_WITHIN_KM = 100;

export function townName(index, id, language) {
  const name = textAt(index.names, id);
  const { country } = index.regions[index.regionOf[id]];
  return (language === 'de' && germanTowns[country.code]?.[name]) || name;
}

function describe(index, id, language, district) {
  const region = index.regions[index.regionOf[id]];
  const name = townName(index, id, language);
  const parts = new Set([name, district, region.name[language], region.country.name[language]]);
  const [, ...area] = [...parts].filter(Boolean);
  return { label: [name, ...area].join(', '), name, area: area.join(', '), ...pointOf(index, id) };
}

/** Places with their region and country, and their district too where two would read alike. */
export function describePlaces(index, ids, language) {
  const places = ids.map((id) => describe(index, id, language));
  return places.map((place, at) =>
    places.some((other) => other !== place && other.label === place.label)
      ? describe(index, ids[at], language, textAt(index.districts, index.districtOf[ids[at]]))
      : place,
  );
}

/** The point itself, under the name of the nearest place. */
export function namePoint(index, point, language) {
  const [id] = around(index.tree, point.lng, point.lat, 1);
  if (distanceKm(point, pointOf(index, id)) <= NAMED_WITHIN_KM) {
    return { ...describe(index, id, language), ...point };
  }
  const label = formatPoint(point, 2);
  return { label, name: label, area: '', ...point };
}
