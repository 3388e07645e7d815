import { useEffect, useMemo } from 'react';

// A text field is left out, since focusing one would open a touch screen's keyboard.
const keyboardFocus = () => document.querySelector(':focus-visible:not(input, textarea)');

/** When `away` ends and nothing has the focus, it returns to where the keyboard had left it. */
export function useFocusReturn(away) {
  // Read while rendering, before a field with autoFocus takes it.
  const left = useMemo(() => (away ? keyboardFocus() : null), [away]);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) left?.focus({ preventScroll: true });
    },
    [left],
  );
}
