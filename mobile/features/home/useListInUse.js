import { useEffect, useRef, useState } from 'react';
import { SECOND } from '#rules/time.js';

const TOP_ZONE = 24;

/** Whether a list is scrolled, or was touched a moment ago. Spread the handlers to find out. */
export function useListInUse() {
  const [scrolled, setScrolled] = useState(false);
  const [touched, setTouched] = useState(false);
  const release = useRef();
  useEffect(() => () => clearTimeout(release.current), []);

  function onTouchStart() {
    clearTimeout(release.current);
    setTouched(true);
  }
  function onTouchEnd() {
    clearTimeout(release.current);
    release.current = setTimeout(() => setTouched(false), SECOND);
  }

  return {
    inUse: scrolled || touched,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TOP_ZONE),
    touchHandlers: { onTouchStart, onTouchEnd, onTouchCancel: onTouchEnd },
  };
}
