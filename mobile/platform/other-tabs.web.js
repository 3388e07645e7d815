/** Calls back with `{ key, newValue }` when another tab writes. A null key means all was cleared. */
export function watchOtherTabs(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

// Pages without HTTPS have no locks.
export const inTurnWithOtherTabs = (name, task) =>
  navigator.locks ? navigator.locks.request(name, task) : task();
