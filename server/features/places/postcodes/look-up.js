import { placeAt } from '../place.js';
import { equalTo } from '../prefix-ranges.js';

/** The places that share a typed code, each with the code's own `point` there. */
export function lookUpPostcode(postal, { key, country, isFull }) {
  const { from, to } = equalTo(postal.codes, key);
  const found = [];
  for (let at = from; at < to; at += 1) {
    const place = placeAt(postal, postal.codePlaces[at]);
    const { code } = place.region.country;
    if (country && code !== country) continue;
    const point = { lat: postal.codeLats[at], lng: postal.codeLngs[at] };
    found.push({ place, point, isFull, isImported: postal.imported.includes(code) });
  }
  return found;
}
