import { ctx as routes } from 'expo-router/_ctx';

async function loadEverything() {
  await Promise.allSettled(routes.keys().map(routes));
  performance.mark('routes-loaded');
  // With the worker, the app also starts offline. Browsers allow one on HTTPS and localhost only.
  if (!__DEV__) await navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/worker.js`);
}

/** Fetches the other screens once the first is up, so that they open offline too. */
export function preloadRoutes() {
  const start = () => loadEverything().catch(() => {});
  if (window.requestIdleCallback) requestIdleCallback(start, { timeout: 1000 });
  else setTimeout(start, 1000);
}
