import Supercluster from 'supercluster';
import { distanceKm } from '#rules/distance.js';
import {
  boundsOf,
  cameraFitting,
  clampZoom,
  drawnAt,
  lngNear,
  MAX_ZOOM,
  paddedBounds,
} from './camera.js';

const CLUSTER_RADIUS = 50;
// A cluster's disc and its badge.
const ROOM_FOR_A_MARKER = 46;
const ONE_SPOT_KM = 0.05;

/** Groups pins, given best first, for every zoom. */
export function clusterPins(pins) {
  const tree = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_ZOOM,
    map: ({ pin, rank }) => ({ rank, inCircle: pin.circleCount > 0 }),
    reduce: (cluster, member) => {
      cluster.inCircle ||= member.inCircle;
      cluster.rank = Math.min(cluster.rank, member.rank);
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

function groupOf({ geometry, properties }, camera) {
  const { pin, cluster_id: clusterId, point_count: count, inCircle, rank } = properties;
  const [lng, lat] = geometry.coordinates;
  const group = { lat, lng: lngNear(lng, camera.lng), rank, parts: [properties] };
  return pin
    ? { ...group, id: pin.id, count: 1, inCircle: pin.circleCount > 0, pin }
    : { ...group, id: `cluster-${clusterId}`, count, inCircle };
}

const joined = (host, guest) => ({
  id: `${host.id}+${guest.id}`,
  lat: host.lat,
  lng: host.lng,
  rank: Math.min(host.rank, guest.rank),
  count: host.count + guest.count,
  inCircle: host.inCircle || guest.inCircle,
  parts: [...host.parts, ...guest.parts],
});

// Supercluster moves each cluster to its members' middle, where it may cover a neighbour.
function withoutOverlaps(groups, zoom) {
  const kept = [];
  for (const group of groups.sort((a, b) => b.count - a.count)) {
    const { x, y } = drawnAt(group, zoom);
    const host = kept.find((at) => (at.x - x) ** 2 + (at.y - y) ** 2 < ROOM_FOR_A_MARKER ** 2);
    if (host) host.group = joined(host.group, group);
    else kept.push({ x, y, group });
  }
  return kept.map(({ group }) => group);
}

/** What to draw in and around the view: lone pins, and clusters with their count and best rank. */
export function groupsInView(tree, camera, size) {
  const { west, south, east, north } = paddedBounds(boundsOf(camera, size));
  // Near the next whole zoom, its finer clusters already have room.
  const zoom = Math.min(Math.floor(camera.zoom + 0.3), MAX_ZOOM);
  const found = tree.getClusters([west, south, east, north], zoom);
  return withoutOverlaps(
    found.map((feature) => groupOf(feature, camera)),
    camera.zoom,
  );
}

const membersOf = (tree, part) =>
  part.pin ? [part] : tree.getLeaves(part.cluster_id, Infinity).map((leaf) => leaf.properties);

/** A tap on a cluster gives the camera that parts it or, where no zoom would, its pins. */
export function openCluster(tree, { parts }, { camera, size, covered }) {
  const pins = parts
    .flatMap((part) => membersOf(tree, part))
    .sort((a, b) => a.rank - b.rank)
    .map(({ pin }) => pin);
  const partsAt =
    parts.length > 1 ? camera.zoom + 1 : tree.getClusterExpansionZoom(parts[0].cluster_id);
  if (partsAt > MAX_ZOOM || pins.every((pin) => distanceKm(pin, pins[0]) < ONE_SPOT_KM)) {
    return { pins };
  }
  const fitted = cameraFitting(pins, size, clampZoom(partsAt + 1), covered);
  return { camera: { ...fitted, zoom: Math.max(fitted.zoom, partsAt) } };
}
