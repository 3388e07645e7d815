import { ctx as routes } from 'expo-router/_ctx';

/** Fetches the other screens once the first is up, so that they open offline too. */
export function preloadRoutes() {
  const whenIdle = window.requestIdleCallback ?? setTimeout;
  whenIdle(() => Promise.allSettled(routes.keys().map(routes)));
}
