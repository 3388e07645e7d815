import * as Location from 'expo-location';

const TIMEOUT_MS = 12_000;
const RECENT_MS = 2 * 60_000;

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS, requiredAccuracy: 500 })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { point: { lat: coords.latitude, lng: coords.longitude } };
}

/** Where the device is: `{ point }`, or `{ problem: 'denied' | 'off' | 'timeout' }`. */
export async function locateDevice() {
  let timer;
  try {
    // With location switched off, iOS reports every app as denied, so this is asked first.
    if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'denied' };
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, TIMEOUT_MS, { problem: 'timeout' });
    });
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return { problem: 'off' };
  } finally {
    clearTimeout(timer);
  }
}
