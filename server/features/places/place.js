import { distanceKm } from '#rules/distance.js';
import { textAt } from './text-list.js';

export const pointOf = (index, id) => ({ lat: index.lats[id], lng: index.lngs[id] });

export const regionAt = (index, id) => index.regions[index.regionOf[id]];

export const districtAt = (index, id) => textAt(index.districts, index.districtOf[id]);

/**
 * A town, or a place that only the postcodes name. One that both know is the town, with what the
 * postcodes add: `postal`, for its county, and the weight of the city around it.
 */
export function placeAt(index, id) {
  const [weight, twin = -1] = [index.weights[id], index.twins?.[id]];
  if (twin < 0) {
    return {
      index,
      id,
      weight,
      lat: index.lats[id],
      lng: index.lngs[id],
      region: regionAt(index, id),
    };
  }
  const town = placeAt(index.towns, twin);
  return { ...town, weight: Math.max(weight, town.weight), postal: { index, id } };
}

export const isSamePlace = (a, b) => a.index === b.index && a.id === b.id;

export const nameOf = ({ index, id }) => textAt(index.names, id);

export const KM_PER_DEGREE = 111;

// Most places are too far by latitude alone, which spares the trigonometry.
export const isWithin = (a, b, km) =>
  Math.abs(a.lat - b.lat) * KM_PER_DEGREE <= km && distanceKm(a, b) <= km;

const widthOf = (weight) => Math.sqrt(10 ** weight);

/** How far from its middle a town of this weight has districts: 12 km for 650,000 people. */
export const builtUpKm = (weight) => Math.min(25, 3 + widthOf(weight) / 90);

/** How far away a village may still give the town in its address. */
export const surroundingsKm = (weight) => Math.min(35, 8 + widthOf(weight) / 40);
