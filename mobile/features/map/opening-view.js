import { distanceKm } from '#rules/distance.js';
import { LOCAL_KM } from '#rules/trust.js';
import { lngNear } from './camera.js';

const MAJORITY = 0.6;
const FEW = 3;

const at = (numbers, position) => [...numbers].sort((a, b) => a - b)[position];
const median = (numbers) => at(numbers, Math.floor(numbers.length / 2));

/**
 * The points that a map should open on: where most pins are, and the centre if it is near. One
 * friend's tip at the other end of the country would otherwise shrink the rest to one bubble.
 */
export function mainPoints(pins, center) {
  if (pins.length <= FEW) return [center, ...pins];
  const middle = {
    lat: median(pins.map(({ lat }) => lat)),
    lng: median(pins.map(({ lng }) => lngNear(lng, center.lng))),
  };
  const distances = pins.map((pin) => distanceKm(middle, pin));
  const reachKm = 2 * at(distances, Math.max(FEW, Math.ceil(MAJORITY * pins.length)) - 1);
  const isCenterNear = distanceKm(middle, center) <= Math.max(reachKm, LOCAL_KM);
  return [
    ...(isCenterNear ? [center] : []),
    ...pins.filter((_, rank) => distances[rank] <= reachKm),
  ];
}
