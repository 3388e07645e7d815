/** A clock that runs, and can be moved on. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds) => (offset += milliseconds),
  };
}
