import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const DURATION = 160;

/** A style that glides a view to `offset` below its place, or jumps for those who reduce motion. */
export function useSlide(offset) {
  const [translateY] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(translateY, {
        toValue: offset,
        duration: isReduced ? 0 : DURATION,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [translateY, offset]);
  return { transform: [{ translateY }] };
}
