import { useDeferred } from '#mobile/components/deferred';

export { deferred } from '#mobile/components/deferred';

const PAUSE_MS = 100;
const MOST_PAUSES = 15;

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

const pause = () => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** Lets the first screen's requests go first, which share the network and the processor with this. */
export async function loadDeferred(queryClient) {
  for (let pauses = 0; pauses < MOST_PAUSES; pauses += 1) {
    await pause();
    if (queryClient.isFetching() === 0) break;
  }
  await loadForOfflineUse().catch(() => {});
}
