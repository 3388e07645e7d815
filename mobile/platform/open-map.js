import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { mapLink } from '#rules/map-links.js';

/** Shows `{ lat, lng, label }` in the device's map app, or in the browser where it has none. */
export const openMap = (place) =>
  Linking.openURL(mapLink(Platform.OS, place)).catch(() => Linking.openURL(mapLink('web', place)));
