import { useCallback, useState } from 'react';

// What the controls measure with normal text, so that the list need not move once they are measured.
const USUAL_HEIGHT = 163;
const SHRUNK_HEIGHT = 60;

/**
 * For controls that lie over the top of a list, which leaves `height` free for them. They shrink
 * once the list has moved far enough to fill the room that they give up.
 */
export function useShrinkOnScroll() {
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const [isShrunk, setShrunk] = useState(false);
  return {
    height,
    isShrunk,
    covered: isShrunk ? SHRUNK_HEIGHT : height,
    // On the web, a screen that lies under another measures nothing.
    onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height),
    onScroll: ({ nativeEvent }) => setShrunk(nativeEvent.contentOffset.y > height - SHRUNK_HEIGHT),
    rest: useCallback(() => setShrunk(false), []),
  };
}
