// @alone: the other tests run unstyled. This one compiles the classes as Metro does for a phone,
// since NativeWind there is a runtime of its own, where a browser only reads CSS.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { colorScheme } from 'nativewind';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { colors, layout, radii } from '#rules/tokens.js';
import { currentAccount } from '#mobile/platform/session-state';
import { currentPath, launchApp, server } from './support/app';

const { anaWithSaved, everyScreen } = globalThis.fixtures;

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  },
);
injectData(
  cssToReactNativeRuntime(css.toString(), { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
);

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const asRgba = (hex) =>
  `rgba(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')}, 1)`;

afterEach(() => {
  jest.restoreAllMocks();
  act(() => colorScheme.set('light'));
});

test('classes give the tokens in light and dark, and a pressed control shows it', async () => {
  const { ana } = await anaWithSaved(server);
  await launchApp({ user: ana, url: '/saved' });
  await screen.findByText('Pat Plumber');
  for (const scheme of ['light', 'dark']) {
    act(() => colorScheme.set(scheme));
    expect(styleOf(screen.getByText('Pat Plumber'))).toMatchObject({
      color: asRgba(colors[scheme].heading),
      fontSize: 16,
    });
    expect(styleOf(screen.getByLabelText('Pat Plumber'))).toMatchObject({
      backgroundColor: asRgba(colors[scheme].card),
      borderRadius: radii.card,
      padding: 12,
    });
  }
  const call = () => screen.getByRole('button', { name: 'Call Pat Plumber' });
  expect(styleOf(call())).toMatchObject({ width: layout.touchTarget, height: layout.touchTarget });
  fireEvent(call(), 'pressIn');
  expect(styleOf(call()).opacity).toBeLessThan(1);
});

test('every screen draws with no crash and no complaint from React or NativeWind', async () => {
  const complaints = ['log', 'warn'].map((level) => jest.spyOn(console, level));
  for (const { user, routes } of (await everyScreen(server)).visits) {
    await launchApp({ user });
    for (const route of routes) {
      if (user?.onboarded) act(() => router.navigate(route));
      await waitFor(() => expect(route).toMatch(new RegExp(`^${currentPath()}(\\?|$)`)));
      await waitFor(() => expect(currentAccount()?.queryClient.isFetching() ?? 0).toBe(0));
      expect([route, screen.queryByText('This screen ran into a problem')]).toEqual([route, null]);
      if (router.canDismiss()) act(() => router.dismissAll());
    }
  }
  expect(complaints.flatMap(({ mock }) => mock.calls.map(([message]) => message))).toEqual([]);
});
