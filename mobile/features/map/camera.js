// A camera is { lat, lng, zoom } on the Web Mercator map, whose world is 256 × 2^zoom points wide.
// Longitudes here may run past ±180, so that a view across that line stays in one piece.
import { degrees, radians } from '#rules/distance.js';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 17;
const EDGE_LATITUDE = 85;
const EQUATOR_KM = 40_075;
// Fitted points stay clear of the legend above them and the buttons to their right.
const MARGIN = { left: 32, right: 84, vertical: 70 };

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

export function boundsOf({ lat, lng, zoom }, { width, height }) {
  const halfWidth = (180 * width) / worldSize(zoom);
  const halfHeight = height / 2 / worldSize(zoom);
  return {
    west: lng - halfWidth,
    south: latitudeAt(northing(lat) - halfHeight),
    east: lng + halfWidth,
    north: latitudeAt(northing(lat) + halfHeight),
  };
}

export const zoomShowing = (lngSpan, width) => Math.log2((360 * width) / 256 / lngSpan);

/** The nearest camera that shows all the points, clear of the map's edges. */
export function cameraFitting(points, { width, height }, closestZoom = MAX_ZOOM) {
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
  return { lat: latitudeAt((south + north) / 2), lng: wrapLng((west + east + shift) / 2), zoom };
}

/** The camera that lifts a point above something `covered` high at the map's foot, if needed. */
export function cameraUncovering({ lat }, camera, { height }, covered) {
  const lowest = northing(camera.lat) - (height / 2 - covered) / worldSize(camera.zoom);
  const lift = lowest - northing(lat);
  return lift > 0 ? { ...camera, lat: latitudeAt(northing(camera.lat) - lift) } : null;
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
