import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { isInExpoGo } from '#mobile/platform/expo-go';
import { BundledMap } from './BundledMap';
import { NativeMap } from './NativeMap';

// On Android react-native-maps crashes without a Google key. Expo Go uses its own in place of ours,
// and with that the map stays black (expo/expo#49323).
const hasNativeMap = () =>
  Platform.OS === 'ios' ||
  (!isInExpoGo() && Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey));

/**
 * Draws `markers` for a MapFrame's `view`. `onPointPress` gets the point of a tap on the map, or
 * of a dropped pin.
 */
export function MapSurface(props) {
  return hasNativeMap() ? <NativeMap {...props} /> : <BundledMap {...props} />;
}
