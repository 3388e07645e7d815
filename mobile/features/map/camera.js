// A camera is { lat, lng, zoom } on the Web Mercator map, whose world is 256 × 2^zoom points wide.
// Longitudes here may run past ±180, so that a view across that line stays in one piece.
import { degrees, radians } from '#rules/distance.js';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 17;
const EDGE_LATITUDE = 85;
const EQUATOR_KM = 40_075;
// Fitted points stay clear of the legend above them and the buttons to their right.
const MARGIN = { left: 32, right: 84, vertical: 64 };
const PIN_MARGIN = 36;
const UNCOVERED = { top: 0, bottom: 0 };

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));
const worldSize = (zoom) => 256 * 2 ** zoom;

// How far north of the equator a latitude is drawn, in widths of the world.
const northing = (lat) =>
  Math.asinh(Math.tan(radians(clamp(lat, -EDGE_LATITUDE, EDGE_LATITUDE)))) / (2 * Math.PI);
const latitudeAt = (north) => degrees(Math.atan(Math.sinh(north * 2 * Math.PI)));

/** The copy of a longitude that lies nearest to another. */
export const lngNear = (lng, other) => lng + 360 * Math.round((other - lng) / 360);

export const wrapLng = (lng) => lngNear(lng, 0);

export const clampZoom = (zoom) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

export const pointsPerKm = ({ lat, zoom }) =>
  worldSize(zoom) / (EQUATOR_KM * Math.cos(radians(lat)));

/** Where a point is drawn on the whole map, in points east and north of 0, 0. */
export const drawnAt = ({ lat, lng }, zoom) => ({
  x: (lng / 360) * worldSize(zoom),
  y: northing(lat) * worldSize(zoom),
});

/** With `covered`, only what is not under the controls at the `top` and `bottom`. */
export function boundsOf({ lat, lng, zoom }, { width, height }, covered = UNCOVERED) {
  const halfWidth = (180 * width) / worldSize(zoom);
  const above = (points) => latitudeAt(northing(lat) + points / worldSize(zoom));
  return {
    west: lng - halfWidth,
    south: above(covered.bottom - height / 2),
    east: lng + halfWidth,
    north: above(height / 2 - covered.top),
  };
}

export function isWithinBounds({ lat, lng }, { west, south, east, north }) {
  const nearest = lngNear(lng, (west + east) / 2);
  return lat >= south && lat <= north && nearest >= west && nearest <= east;
}

export const zoomShowing = (lngSpan, width) => Math.log2((360 * width) / 256 / lngSpan);

/** The nearest camera that shows all the points, clear of the map's edges. */
export function cameraFitting(points, size, closestZoom = MAX_ZOOM, covered = UNCOVERED) {
  const [width, height] = [
    size.width,
    Math.max(size.height - covered.top - covered.bottom, size.height / 4),
  ];
  const lngs = points.map(({ lng }) => lngNear(lng, points[0].lng));
  const norths = points.map(({ lat }) => northing(lat));
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const [south, north] = [Math.min(...norths), Math.max(...norths)];
  const fitting = Math.min(
    zoomShowing(east - west, Math.max(width - MARGIN.left - MARGIN.right, width / 2)),
    zoomShowing(360 * (north - south), Math.max(height - 2 * MARGIN.vertical, height / 2)),
  );
  const zoom = clamp(Math.floor(fitting * 4) / 4, MIN_ZOOM, closestZoom);
  const shift = (360 * (MARGIN.right - MARGIN.left)) / worldSize(zoom);
  const lift = (covered.top - covered.bottom) / worldSize(zoom);
  return {
    lat: latitudeAt((south + north + lift) / 2),
    lng: wrapLng((west + east + shift) / 2),
    zoom,
  };
}

/** The nearest camera that shows a point clear of the edges and of what is `covered`, if needed. */
export function cameraUncovering(point, camera, { width, height }, covered) {
  const [spot, middle] = [{ ...point, lng: lngNear(point.lng, camera.lng) }, camera].map((place) =>
    drawnAt(place, camera.zoom),
  );
  // How far the offset lies outside its room; where there is none, from the room's middle.
  const excess = (offset, least, most) =>
    offset - (least <= most ? clamp(offset, least, most) : (least + most) / 2);
  const [across, upward] = [width / 2 - PIN_MARGIN, height / 2 - PIN_MARGIN];
  const east = excess(spot.x - middle.x, -across, across);
  const north = excess(spot.y - middle.y, covered.bottom - upward, upward - covered.top);
  if (Math.hypot(east, north) < 1) return null;
  const world = worldSize(camera.zoom);
  return {
    ...camera,
    lat: latitudeAt((middle.y + north) / world),
    lng: camera.lng + (360 * east) / world,
  };
}

/** Wider bounds on a coarse grid, so that small moves of the map ask the server nothing new. */
export function paddedBounds({ west, south, east, north }) {
  const step = 2 ** Math.floor(Math.log2(Math.min(east - west, north - south) / 3));
  const below = (value) => (Math.floor(value / step) - 1) * step;
  const above = (value) => (Math.ceil(value / step) + 1) * step;
  return {
    west: Math.max(below(west), -720),
    south: Math.max(below(south), -90),
    east: Math.min(above(east), 720),
    north: Math.min(above(north), 90),
  };
}

/** The same bounds within ±180. Across that line, west is then the larger. */
export const wrappedBounds = ({ west, east, ...latitudes }) =>
  east - west >= 360
    ? { ...latitudes, west: -180, east: 180 }
    : { ...latitudes, west: wrapLng(west), east: wrapLng(east) };
