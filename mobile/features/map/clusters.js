import Supercluster from 'supercluster';
import { distanceKm } from '../../../rules/distance.js';
import { boundsOf, cameraFitting, lngNear, MAX_ZOOM, paddedBounds } from './camera.js';

const CLUSTER_RADIUS = 50;
const ONE_SPOT_KM = 0.05;

/** Groups pins, given best first, for every zoom. */
export function clusterPins(pins) {
  const tree = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_ZOOM,
    map: ({ pin }) => ({ inCircle: pin.circleCount > 0 }),
    reduce: (cluster, member) => {
      cluster.inCircle ||= member.inCircle;
    },
  });
  return tree.load(
    pins.map((pin, rank) => ({
      type: 'Feature',
      properties: { pin, rank },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/** What to draw in and around the view: lone pins, and clusters with their count. */
export function groupsInView(tree, camera, size) {
  const { west, south, east, north } = paddedBounds(boundsOf(camera, size));
  // Near the next whole zoom, its finer clusters already have room.
  const zoom = Math.min(Math.floor(camera.zoom + 0.3), MAX_ZOOM);
  return tree.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
    const { pin, cluster_id: clusterId, point_count: count, inCircle } = properties;
    const [lng, lat] = geometry.coordinates;
    const point = { lat, lng: lngNear(lng, camera.lng) };
    return pin
      ? { ...point, id: pin.id, count: 1, inCircle: pin.circleCount > 0, pin }
      : { ...point, id: `cluster-${clusterId}`, count, inCircle, clusterId };
  });
}

/** A tap on a cluster gives the camera that parts it or, where no zoom would, its pins. */
export function openCluster(tree, clusterId, size) {
  const pins = tree
    .getLeaves(clusterId, Infinity)
    .sort((a, b) => a.properties.rank - b.properties.rank)
    .map(({ properties }) => properties.pin);
  const partsAt = tree.getClusterExpansionZoom(clusterId);
  if (partsAt > MAX_ZOOM || pins.every((pin) => distanceKm(pin, pins[0]) < ONE_SPOT_KM)) {
    return { pins };
  }
  const camera = cameraFitting(pins, size, Math.min(partsAt + 1, MAX_ZOOM));
  return { camera: { ...camera, zoom: Math.max(camera.zoom, partsAt) } };
}
