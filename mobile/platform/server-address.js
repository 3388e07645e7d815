import { Platform } from 'react-native';

const configured = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');

if (!configured && Platform.OS !== 'web') {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your Goodword server.');
}

export const serverUrl = configured || window.location.origin;

/** Turns a path from the API, such as a photo's, into an address. Others pass unchanged. */
export const absoluteUrl = (path) => (path?.startsWith('/') ? serverUrl + path : path);
