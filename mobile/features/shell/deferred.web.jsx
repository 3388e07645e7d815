import { useEffect } from 'react';
import { create } from 'zustand';
import { ErrorState } from '#mobile/components';
import { localError } from '#mobile/platform/api-error';
import { useOffline } from '#mobile/platform/reachability';

const useDeferred = create(() => ({ screens: null, failed: false }));

async function load() {
  try {
    useDeferred.setState({ screens: await import('./deferred-screens'), failed: false });
    performance.mark('routes-loaded');
  } catch {
    useDeferred.setState({ failed: true });
  }
}

function Waiting() {
  const failed = useDeferred((state) => state.failed);
  const offline = useOffline();
  useEffect(() => void load(), [offline]);
  return failed ? <ErrorState error={localError('offline')} onRetry={load} /> : null;
}

/** A screen whose code the browser fetches after Home's, so that Home opens sooner. */
export const deferred = (name) =>
  function Deferred(props) {
    const Screen = useDeferred((state) => state.screens?.[name]);
    return Screen ? <Screen {...props} /> : <Waiting />;
  };

async function loadForOfflineUse() {
  await load();
  // With the worker, the app also starts offline. Browsers allow one on HTTPS and localhost only.
  if (!__DEV__) await navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/worker.js`);
}

export function loadDeferred() {
  const start = () => loadForOfflineUse().catch(() => {});
  if (window.requestIdleCallback) requestIdleCallback(start, { timeout: 1000 });
  else setTimeout(start, 1000);
}
