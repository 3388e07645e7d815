const isObject = (value) => typeof value === 'object' && value !== null;

/** Whether two JSON values are equal, whatever the order of their keys. Missing is null. */
export function isSame(a, b) {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return (a ?? null) === (b ?? null);
  return Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key]));
}
