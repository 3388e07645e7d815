import { doubleTap } from '#mobile/constants/double-tap';

const { reach, within } = doubleTap;

/** Covers the spot for a moment, so that a second tap reaches no control, link or field there. */
export function claimTap(event) {
  const { clientX, clientY } = event?.nativeEvent?.changedTouches?.[0] ?? event?.nativeEvent ?? {};
  // Keys and screen readers press without pointing.
  if (!clientX && !clientY) return true;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${clientX - reach}px`,
    top: `${clientY - reach}px`,
    width: `${2 * reach}px`,
    height: `${2 * reach}px`,
    cursor: 'pointer',
    touchAction: 'manipulation',
  });
  // The focus stays where the first tap put it.
  cover.addEventListener('mousedown', (second) => second.preventDefault());
  document.body.append(cover);
  // A busy page handles the taps that waited before it draws the next frame.
  setTimeout(() => requestAnimationFrame(() => cover.remove()), within);
  return true;
}
