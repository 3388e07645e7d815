import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locateDevice } from '#mobile/platform/location';
import { currentPath, launchApp, server } from './support/app';
import { press } from './support/gestures';

const mockAnimateToRegion = jest.fn();
const mockWebView = { props: null };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

// Expo's bridge to the bundled map is the real one; only the web view under it stands in.
jest.mock('@expo/dom-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function injectJavaScript(script) {
    const { detail } = JSON.parse(script.match(/\{"detail".*\}/)[0]);
    if (detail.type === '$$props') mockWebView.props = detail.data.props;
  }
  function WebView({ ref, onMessage }) {
    useImperativeHandle(ref, () => ({ injectJavaScript }));
    return <View testID="web-view" onMessage={onMessage} />;
  }
  return { WebView };
});

jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'file:///android_asset/www.bundle' }));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: {} },
}));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

const HOBART = { lat: -42.88, lng: 147.33 };
const LAUNCESTON = { lat: -41.44, lng: 147.13 };
const PAIR = '2 professionals, with picks from your circle';
const NELL = 'Nell Near, Plumbing, recommended in your circle';

let ana;
let nell;

beforeAll(async () => {
  ana = await server.signUp({ name: 'Ana', home: HOBART });
  const friend = await server.signUp({ name: 'Bea', home: HOBART });
  await Promise.all([server.connect(ana, friend), ana.get('/places?q=Hobart')]);
  const spots = {
    'Nell Near': HOBART,
    'Ned Next': { ...HOBART, lng: 147.36 },
    'Fay Far': LAUNCESTON,
  };
  for (const [name, spot] of Object.entries(spots)) {
    const professional = await server.signUpProfessional({ name, ...spot, areaLabel: 'Tasmania' });
    await server.recommend(friend, professional);
    nell ??= professional;
  }
});

async function showMap({ hasGoogleMapsKey, executionEnvironment = 'standalone' }) {
  Constants.executionEnvironment = executionEnvironment;
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  await launchApp({ user: ana });
  await press('Show map');
  const layOut = (view, height) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height } } });
  layOut(await screen.findByLabelText('Map'), 720);
  layOut(screen.getByTestId('map-controls'), 100);
}

async function openNellFromMiniCard() {
  const miniCard = within(await screen.findByLabelText('Selected professional'));
  fireEvent.press(await miniCard.findByText('Recommended by Bea'));
  await waitFor(() => expect(currentPath()).toBe(`/pro/${nell.professionalId}`));
}

test('on the native map a cluster zooms, and a pin leads to the profile and the map app', async () => {
  await showMap({ hasGoogleMapsKey: Platform.OS === 'android' });
  const map = screen.getByTestId('native-map');
  const { latitude, latitudeDelta } = map.props.initialRegion;
  expect(latitude - latitudeDelta / 2).toBeLessThan(HOBART.lat);
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(LAUNCESTON.lat);
  fireEvent(map, 'mapReady');

  fireEvent.press(screen.getByLabelText(PAIR));
  const [region] = mockAnimateToRegion.mock.lastCall;
  expect(region.latitudeDelta).toBeLessThan(latitudeDelta / 4);
  fireEvent(map, 'regionChangeComplete', region);
  fireEvent.press(screen.getByLabelText(NELL));
  await openNellFromMiniCard();

  await press(/\bmaps?\b/i);
  const addresses = {
    ios: 'https://maps.apple.com/?ll=-42.880000,147.330000&q=Tasmania',
    android: 'geo:-42.880000,147.330000?q=-42.880000,147.330000(Tasmania)',
  };
  expect(Linking.openURL).toHaveBeenLastCalledWith(addresses[Platform.OS]);
});

if (Platform.OS === 'android') {
  test('markers keep their order and new ones come last, as the native map needs', async () => {
    await showMap({ hasGoogleMapsKey: true });
    const map = screen.getByTestId('native-map');
    const keys = () => map.props.children.map(({ key }) => key);
    const before = keys();
    fireEvent.press(screen.getByLabelText(PAIR));
    screen.getByLabelText(NELL);
    const kept = before.filter((key) => keys().includes(key));
    expect(kept.length).toBeGreaterThan(0);
    expect(keys().slice(0, kept.length)).toEqual(kept);
  });

  test('a paused map, which would miss a change, gets none and then starts anew', async () => {
    await showMap({ hasGoogleMapsKey: true });
    const map = () => screen.getByTestId('native-map');
    const first = map();
    const showApp = (isShown) => act(() => focusManager.setFocused(isShown));
    showApp(false);
    showApp(true);
    expect(map() === first).toBe(true);

    showApp(false);
    fireEvent.press(screen.getByLabelText(PAIR));
    expect(screen.queryByLabelText(NELL)).toBeNull();
    const { latitudeDelta } = first.props.initialRegion;
    showApp(true);
    screen.getByLabelText(NELL);
    expect(map().props.initialRegion.latitudeDelta).toBeLessThan(latitudeDelta / 4);
  });

  test('Expo Go gets the bundled map, with or without a key', async () => {
    await showMap({ hasGoogleMapsKey: true, executionEnvironment: 'storeClient' });
    await screen.findByTestId('web-view');
    expect(screen.queryByTestId('native-map')).toBeNull();
  });

  test('without a Google key, the bundled map takes its place', async () => {
    await showMap({ hasGoogleMapsKey: false });
    expect(screen.queryByTestId('native-map')).toBeNull();
    await waitFor(() => expect(mockWebView.props.towns?.[0].name).toBe('Hobart'));
    expect(mockWebView.props.land).not.toEqual([]);

    function tapMarker(label) {
      const { id } = mockWebView.props.markers.find((marker) => marker.label === label);
      const call = { uid: '1', actionId: 'onMarkerPress', args: [id] };
      const data = JSON.stringify({ type: '$$native_action', data: call });
      fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
    }
    tapMarker(PAIR);
    tapMarker(NELL);
    await openNellFromMiniCard();
  });
}

test('the picker says why there is no position, and names one when there is', async () => {
  await launchApp({ user: ana });
  await press(/Change where to look/);

  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await press('Use my current position');
  await screen.findByText(/location is switched off/);

  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Use my current position');
  await screen.findByText(/isn’t allowed to see your location/);

  const coords = { latitude: LAUNCESTON.lat, longitude: LAUNCESTON.lng };
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });
  await press('Use my current position');
  await screen.findByRole('button', { name: /Near Launceston/ });
  await screen.findByText(/under 1 mi/);
});

test('a position that never comes times out', async () => {
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const locating = locateDevice();
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect(await locating).toEqual({ problem: 'timeout' });
});
