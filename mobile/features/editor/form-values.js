import { roundToArea } from '#rules/distance.js';

const USUAL_RADIUS_KM = 25;

const blankValues = (me) => ({
  category: '',
  otherCategories: [],
  bio: '',
  services: [],
  socialLinks: [],
  lat: me.homeLat,
  lng: me.homeLng,
  areaLabel: me.homeLabel ?? '',
  radiusKm: USUAL_RADIUS_KM,
  published: false,
  exactAddress: false,
});

export function isExact(point) {
  const { lat, lng } = roundToArea(point);
  return lat !== point.lat || lng !== point.lng;
}

/** What the form starts from: the saved profile, or the user's home area. */
export function valuesOf(profile, me) {
  if (!profile) return blankValues(me);
  const blank = blankValues(me);
  const values = Object.keys(blank).map((name) => [name, profile[name] ?? blank[name]]);
  return { ...Object.fromEntries(values), exactAddress: isExact(profile) };
}

/** The point is public, so the exact one leaves the device only when the user chose to show it. */
export const withPublicPoint = (profile, exactAddress) =>
  exactAddress ? profile : { ...profile, ...roundToArea(profile) };
