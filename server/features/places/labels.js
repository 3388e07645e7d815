import { germanTowns } from './german-names.js';
import { districtAt, nameOf, placeAt } from './place.js';

export function townName(place, language) {
  const name = nameOf(place);
  const { code } = place.region.country;
  return (language === 'de' && germanTowns[code]?.[name]) || name;
}

function cityAround({ index, id, region }) {
  const city = index.cities?.[id] >= 0 && placeAt(index.towns, index.cities[id]);
  return city && city.region === region ? city : undefined;
}

function describe({ place, town = cityAround(place), point = place }, language, withDistrict) {
  const { region, index, id } = place;
  const name = townName(place, language);
  const wider = town ? townName(town, language) : withDistrict ? districtAt(index, id) : '';
  // "City and Borough of Leeds" says nothing of Leeds, nor "Hamburg" of Hamburg Eppendorf.
  const within = !wider.includes(nameOf(place)) && !name.startsWith(wider) && wider;
  const parts = new Set([name, within, region.name[language], region.country.name[language]]);
  const [, ...area] = [...parts].filter(Boolean);
  return {
    label: [name, ...area].join(', '),
    name,
    area: area.join(', '),
    lat: point.lat,
    lng: point.lng,
  };
}

/**
 * Each `{ place, town?, point? }` with its region and country. Its county is added where two would
 * read alike, and for the small places that only postcodes name. A label never holds the postcode,
 * since it is stored as a home's name.
 */
export function describePlaces(found, language) {
  const labels = found.map((one) => describe(one, language).label);
  return found.map((one, at) => {
    const hasNamesake = labels.some((label, other) => other !== at && label === labels[at]);
    return describe(one, language, hasNamesake || Boolean(one.place.index.twins));
  });
}
