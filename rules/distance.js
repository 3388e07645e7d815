export const EARTH_RADIUS_KM = 6371;

export const radians = (angle) => (angle * Math.PI) / 180;
export const degrees = (angle) => (angle * 180) / Math.PI;

// As a point on the unit sphere, a place needs no special case at the poles or longitude 180.
export const unitVector = ({ lat, lng }) => ({
  x: Math.cos(radians(lat)) * Math.cos(radians(lng)),
  y: Math.cos(radians(lat)) * Math.sin(radians(lng)),
  z: Math.sin(radians(lat)),
});

export function distanceKm(from, to) {
  const a = unitVector(from);
  const b = unitVector(to);
  const chord = Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2));
}

/** How far a professional is from a place, and whether their own radius covers it. */
export function reachOf(professional, place) {
  const km = distanceKm(professional, place);
  // To the millimetre, as the server compares, so that both agree at the very edge.
  return { km, covers: Math.round(km * 1e6) <= professional.radiusKm * 1e6 };
}

// About a kilometre: enough to rank by, too coarse to give away an address.
export const roundToArea = ({ lat, lng }) => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});
