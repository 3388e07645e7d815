/** A map repeats sideways. These are the longitude shifts of the copies that may be in view. */
export function worldShifts({ west, east }) {
  const first = Math.floor(west / 360);
  const count = Math.ceil(east / 360) - first + 1;
  return Array.from({ length: count }, (_, copy) => 360 * (first + copy));
}
