import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '#rules/time.js';
import { retryDelay } from './retry.js';
import { watchDeviceNetwork } from './device-network';
import { serverUrl } from './server-address';

// "Online" means that our server answers: no signal and a dead server look the same to a user.
// The flag lives in react-query's manager, so that queries refetch when it turns true.

const PROBE_TIMEOUT = 6 * SECOND;

let watching = false;
let nextProbe;
let failedProbes = 0;

const isOnline = () => onlineManager.isOnline();

export const onReconnect = (listener) => onlineManager.subscribe((online) => online && listener());

export const onForeground = (listener) => focusManager.subscribe((shown) => shown && listener());

export const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

export const useOffline = () => !useSyncExternalStore(onlineManager.subscribe, isOnline);

function cancelProbe() {
  clearTimeout(nextProbe);
  nextProbe = undefined;
}

export function reportReachable() {
  cancelProbe();
  failedProbes = 0;
  onlineManager.setOnline(true);
}

export function reportUnreachable() {
  onlineManager.setOnline(false);
  if (watching) nextProbe ??= setTimeout(probeServer, retryDelay(failedProbes));
}

export async function probeServer() {
  cancelProbe();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT);
  const response = await fetch(`${serverUrl}/health`, { signal: controller.signal }).catch(
    () => null,
  );
  clearTimeout(timer);
  if (response?.ok) return reportReachable();
  failedProbes += 1;
  reportUnreachable();
}

export function watchReachability() {
  watching = true;
  onlineManager.setEventListener(() =>
    watchDeviceNetwork((connected) => (connected ? probeServer() : reportUnreachable())),
  );
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !isOnline()) probeServer();
  });
  probeServer();
  return () => {
    watching = false;
    appState.remove();
    cancelProbe();
  };
}
