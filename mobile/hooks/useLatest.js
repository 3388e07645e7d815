import { useLayoutEffect, useRef } from 'react';

/** A ref to the newest value, for listeners and effects that must not start over when it changes. */
export function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
