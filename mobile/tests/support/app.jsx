import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { currentAccount, useSession } from '#mobile/platform/session-state';
import { clearTokens, writeTokens } from '#mobile/platform/token-store';

const routes = getMockContext(path.join(__dirname, '../../app'));
let running = null;

function setNetwork(state, isConnected) {
  globalThis.networkSwitch.switchTo(state);
  act(() => NetInfo.announce({ isConnected }));
}

/** Makes people through the server's API, whatever the app's network is doing. */
export const server = globalThis.people;

export const network = {
  /** No signal. */
  cut: () => setNetwork('down', false),
  /** A signal, but the server refuses connections. */
  stopServer: () => setNetwork('down', true),
  /** Connections open, but nothing ever answers. */
  stall: () => globalThis.networkSwitch.switchTo('silent'),
  restore: () => setNetwork('up', true),
};

export const currentPath = () => store.getRouteInfo().pathname;

/** Ends the app as the system would: only what is on the device's storage stays. */
export async function quitApp() {
  if (!running) return;
  await currentAccount()?.cacheStored();
  const unmount = running.unmount;
  running = null;
  unmount();
  await waitUntil(() => useSession.getState().phase === 'starting' && !currentAccount());
  onlineManager.setOnline(true);
}

async function waitUntil(condition) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 10));
}

/** A cold start of the whole app, signed in as `user` if given, else as it was left. */
export async function launchApp({ user, url = '/' } = {}) {
  await quitApp();
  if (user) {
    const { accessToken, refreshToken } = user.session;
    await writeTokens({ userId: user.id, accessToken, refreshToken });
  }
  running = render(<ExpoRoot context={routes} location={url} />);
  await waitFor(() => expect(useSession.getState().phase).not.toBe('starting'));
  return screen;
}

afterEach(async () => {
  await quitApp();
  globalThis.networkSwitch.switchTo('up');
  await clearTokens();
  await AsyncStorage.clear();
});
