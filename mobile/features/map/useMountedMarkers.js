import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useInForeground } from '#mobile/platform/reachability';
import { appendOnly } from './append-only';

const keysOf = (markers) => markers.map(({ key }) => key).join();

/**
 * The markers to give the native map, `ordered`, and a `mapKey` to mount it under.
 *
 * While Android's map is paused or under another screen it sets inserts aside and misses removals
 * (`savedFeatures` in MapView.java). So it gets no change then, and starts anew if there was one.
 */
export function useMountedMarkers(markers) {
  const [isFocused, isInForeground] = [useIsFocused(), useInForeground()];
  const isAway = Platform.OS === 'android' && !(isFocused && isInForeground);
  const [shown, setShown] = useState(() => ({
    markers,
    ordered: appendOnly([], markers),
    mapKey: 0,
    wasAway: false,
  }));

  if (isAway) {
    if (!shown.wasAway) setShown({ ...shown, wasAway: true });
  } else if (shown.wasAway || shown.markers !== markers) {
    const ordered = appendOnly(shown.ordered, markers);
    const hasMissedChange = shown.wasAway && keysOf(ordered) !== keysOf(shown.ordered);
    setShown({ markers, ordered, mapKey: shown.mapKey + Number(hasMissedChange), wasAway: false });
  }
  return shown;
}
