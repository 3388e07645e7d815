// Calls whose arguments matter only to a library's phone code.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { QueriedImage } from '#mobile/features/media/PrivateImage';
import { GalleryImage } from '#mobile/features/profile/GalleryImage';
import { readEntries, writeEntries } from '#mobile/platform/cache-store';
import { pickFile } from '#mobile/platform/pickers';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));

test.each([
  ['bare', true],
  ['storeClient', Platform.OS === 'ios'],
])('a picked document is copied only where the copy can be read (%s)', async (where, isCopied) => {
  Constants.executionEnvironment = where;
  expect(await pickFile()).toBeNull();
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(isCopied);
});

test('many cached entries come back whole, from reads of a few keys each', async () => {
  const pairs = Array.from({ length: 601 }, (_, at) => [`entry:${at}`, String(at)]);
  await writeEntries(pairs);
  AsyncStorage.multiGet.mockClear();
  expect(await readEntries('entry:')).toEqual(pairs);
  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([250, 250, 101]);
});

test('a screen reader stops at a photo only if it has a label', () => {
  const photo = { url: '/photo.jpg' };
  render(
    <>
      <GalleryImage isPublic photo={photo} label="Public" />
      <QueriedImage query={{ data: 'file:///photo.jpg' }} label="Private" />
      <GalleryImage isPublic photo={photo} />
    </>,
  );
  const stops = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.accessible,
  );
  expect(stops.map(({ props }) => props.accessibilityLabel)).toEqual(['Public', 'Private']);
});
