import { doubleTap } from '#mobile/constants/double-tap';

let last = null;

/** False for the second half of a double tap, whichever control has come to lie under it. */
export function claimTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  // A screen reader presses without touching.
  if (pageX === undefined) return true;
  const isSecond =
    last !== null &&
    timestamp - last.timestamp < doubleTap.within &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) <= doubleTap.reach;
  last = { pageX, pageY, timestamp };
  return !isSecond;
}
