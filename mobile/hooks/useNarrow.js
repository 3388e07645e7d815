import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;

/** Whether a line holds fewer words than on a usual phone: the screen is small, or the text large. */
export function useNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_BELOW;
}
