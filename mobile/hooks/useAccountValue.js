import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '#mobile/platform/session-state';

/**
 * State shared by all screens of one account, and with `persist` kept on the device until it signs
 * out. The setter takes a value or a function of the latest one; null goes back to `initial`.
 */
export function useAccountValue(name, initial, { persist = false } = {}) {
  const values = useAccount()?.values;
  const subscribe = useCallback((listener) => values?.subscribe(listener) ?? (() => {}), [values]);
  const value = useSyncExternalStore(subscribe, () => values?.get(name));
  const set = useCallback(
    (next) => {
      const given = typeof next === 'function' ? next(values.get(name)) : next;
      // The value is still on screen, so a full device is no reason to interrupt.
      values?.set(name, given, { persist }).catch(() => {});
    },
    [values, name, persist],
  );
  return [value ?? initial, set];
}
