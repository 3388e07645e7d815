import { lookup } from 'node:dns/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { offlineExpo } from './programs.js';

const PATIENCE_MS = 3000;

const steps = {
  online:
    'On an iPhone, Expo Go must be signed in to the same free Expo account as this computer: ' +
    'run "npx expo login" in mobile/. Android needs no account.',
  offline:
    "Expo's servers are out of reach, so its development server runs offline. " +
    'Expo Go then opens the app on Android, but not on an iPhone.',
};

/**
 * `env` for Expo's development server, and what to tell its user. Offline it names no user, which
 * Expo Go on iOS refuses; online with no network, it stops.
 */
export async function expoNetwork(findHost = lookup) {
  const found = findHost('api.expo.dev').catch(() => null);
  const isOnline = await Promise.race([found, pause(PATIENCE_MS, null, { ref: false })]);
  return isOnline
    ? { env: { EXPO_NO_TELEMETRY: '1' }, advice: steps.online }
    : { env: offlineExpo, advice: steps.offline };
}
