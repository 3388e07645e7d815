import { useLayoutEffect, useRef } from 'react';

/** A ref to the newest value, for Leaflet's listeners, which are added only once. */
export function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
