const KM_PER_MILE = 1.609344;
const REGIONS_WITH_MILES = new Set(['US', 'GB', 'LR', 'MM', 'PR', 'GU', 'VI', 'AS', 'MP']);

/** The unit on a region's road signs: 'mi' or 'km'. */
export const distanceUnit = (region) => (REGIONS_WITH_MILES.has(region) ? 'mi' : 'km');

export const toKm = (amount, unit) => (unit === 'mi' ? amount * KM_PER_MILE : amount);

/**
 * A distance as it is worth telling. Homes are rounded to about a kilometre, so there are no
 * decimals, and anything nearer is only "under 1".
 */
export function roundDistance(km, unit) {
  const exact = km / toKm(1, unit);
  if (exact < 1) return { amount: 1, isUnder: true };
  const step = exact < 100 ? 1 : exact < 1000 ? 10 : 100;
  return { amount: Math.round(exact / step) * step, isUnder: false };
}
/** A radius in the unit that it was chosen in, which a whole number of miles gives away. */
export function chosenRadius(km) {
  const miles = Math.round(km / KM_PER_MILE);
  const isMiles = !Number.isInteger(km) && Math.abs(toKm(miles, 'mi') - km) < 0.01;
  return isMiles ? { amount: miles, unit: 'mi' } : { amount: Math.round(km), unit: 'km' };
}
