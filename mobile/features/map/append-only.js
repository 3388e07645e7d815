import { stacking } from './marker-frames.js';

/**
 * The markers in an order in which none is ever inserted before another, each with a `key`.
 *
 * On Android, react-native-maps overwrites the marker at the position of an insert (`features.set`
 * in MapView.java), and later removes the wrong one. React Native sorts children by zIndex, so
 * whatever lies over a new marker gets a new key too, and is added again after it.
 */
export function appendOnly(earlier, markers) {
  const known = new Map(earlier.map(({ id, turn }, position) => [id, { position, turn }]));
  const positionOf = ({ id }) => known.get(id)?.position ?? earlier.length;
  let isAfterNew = false;
  return [...markers]
    .sort((a, b) => stacking[a.kind] - stacking[b.kind] || positionOf(a) - positionOf(b))
    .map((marker) => {
      isAfterNew ||= !known.has(marker.id);
      const turn = (known.get(marker.id)?.turn ?? 0) + Number(isAfterNew);
      return { ...marker, turn, key: `${marker.id} ${turn}` };
    });
}
