// A marker's kind is 'result' (a pin or a cluster), 'centre', 'drop' (a pin to move) or 'tag'
// (a name beside another marker). Also read inside the bundled map's web view.
import { layout } from '#rules/tokens.js';

const DISC = layout.touchTarget + 4;
const TAG = { height: 22, letter: 7, padding: 26, widest: 160, gap: 20 };

/** What lies over what. */
export const stacking = { centre: 0, result: 1, tag: 2, drop: 3 };

/** Where a tag may stand, as steps right and down from its point. */
export const sides = { below: [0, 1], above: [0, -1], right: [1, 0], left: [-1, 0] };

/** The share of a marker's width and height that lies left of and above its point. */
export const anchorOf = ({ width, height, right, down }) => ({
  x: 0.5 - right / width,
  y: 0.5 - down / height,
});

/** A marker's size, and how far `right` and `down` from its point its middle is. */
export function frameOf({ kind, label, side }) {
  if (kind !== 'tag')
    return { width: DISC, height: DISC, right: 0, down: kind === 'drop' ? -20 : 0 };
  const width = Math.min(TAG.widest, TAG.padding + label.length * TAG.letter);
  const [x, y] = sides[side];
  const { height, gap } = TAG;
  return { width, height, right: x * (gap + width / 2), down: y * (gap + height / 2) };
}
