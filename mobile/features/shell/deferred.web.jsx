import { useDeferred } from '#mobile/components/deferred';

export { deferred } from '#mobile/components/deferred';

async function load() {
  try {
    useDeferred.setState({ parts: await import('./deferred-screens'), failed: false });
    performance.mark('routes-loaded');
  } catch {
    useDeferred.setState({ failed: true });
  }
}

useDeferred.setState({ load });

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
