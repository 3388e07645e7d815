import { useEffect } from 'react';
import { create } from 'zustand';
import { localError } from '#mobile/platform/api-error';
import { useOffline } from '#mobile/platform/reachability';
import { ErrorState } from './QueryState';

/** The shell fills this: on a phone with the `parts`, in a browser with a way to `load` them. */
export const useDeferred = create(() => ({ parts: null, failed: false, load: null }));

function Waiting() {
  const { failed, load } = useDeferred();
  const offline = useOffline();
  useEffect(() => void load(), [load, offline]);
  return failed ? <ErrorState error={localError('offline')} onRetry={load} /> : null;
}

/** A part from features/shell/deferred-screens.js, which a browser fetches after Home. */
export const deferred = (name) =>
  function Deferred(props) {
    const Part = useDeferred((state) => state.parts?.[name]);
    return Part ? <Part {...props} /> : <Waiting />;
  };
