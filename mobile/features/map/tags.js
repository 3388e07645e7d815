import { drawnAt, lngNear } from './camera.js';
import { frameOf, sides } from './marker-frames.js';

const NAMED = 3;
const DISC_REACH = 18;
// The legend's row.
const NOTES_HEIGHT = 44;

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < a.reachX + b.reachX && Math.abs(a.y - b.y) < a.reachY + b.reachY;

/**
 * Tags for the centre, and for the groups in view that hold the best pins. Each takes a side where
 * it covers nothing. Without one a group goes unnamed, but never the centre or the best.
 */
export function tagsFor({ groups, center, centerName, nameOf }, { camera, size, covered }) {
  const middle = drawnAt(camera, camera.zoom);
  function onScreen({ lat, lng }) {
    const { x, y } = drawnAt({ lat, lng: lngNear(lng, camera.lng) }, camera.zoom);
    return { x: size.width / 2 + x - middle.x, y: size.height / 2 - (y - middle.y) };
  }
  const isInView = ({ x, y, reachX = 0, reachY = 0 }) =>
    x >= reachX &&
    x <= size.width - reachX &&
    y >= covered.top + NOTES_HEIGHT + reachY &&
    y <= size.height - covered.bottom - reachY;
  const taken = groups.map((group) => ({
    ...onScreen(group),
    reachX: DISC_REACH,
    reachY: DISC_REACH,
  }));

  function place(of, label, { lat, lng }, order, isNeeded) {
    const { x, y } = onScreen({ lat, lng });
    const options = order.map((side) => {
      const { width, height, right, down } = frameOf({ kind: 'tag', label, side });
      return { side, x: x + right, y: y + down, reachX: width / 2, reachY: height / 2 };
    });
    const clashes = (box) =>
      taken.filter((other) => overlap(box, other)).length + (isInView(box) ? 0 : 2);
    const [box] = options.sort((a, b) => clashes(a) - clashes(b));
    if (clashes(box) > 0 && !isNeeded) return [];
    taken.push(box);
    const id = `tag ${of} ${box.side} ${label}`;
    return [{ kind: 'tag', id, of, lat, lng, label, side: box.side }];
  }

  const best = groups.filter((group) => isInView(onScreen(group))).sort((a, b) => a.rank - b.rank);
  return [
    ...place('centre', centerName, center, ['above', 'left', 'right', 'below'], true),
    ...best
      .slice(0, NAMED)
      .flatMap((group, at) => place(group.id, nameOf(group), group, Object.keys(sides), at === 0)),
  ];
}
