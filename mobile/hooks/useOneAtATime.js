import { useRef } from 'react';

/** Gives `run(action)`, which does nothing while the promise of an earlier action is unsettled. */
export function useOneAtATime() {
  const isBusy = useRef(false);
  return (action) => {
    if (isBusy.current) return;
    const result = action();
    if (typeof result?.then !== 'function') return result;
    isBusy.current = true;
    return result.finally(() => (isBusy.current = false));
  };
}
