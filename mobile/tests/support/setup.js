import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

for (const [name, value] of Object.entries(globalThis.nodeNetworking)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Hermes lacks these, and a library that needs one must fail here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
configure({ asyncUtilTimeout: 30_000 });

// Answers from a real server arrive when they will, not inside act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(message))
    logError(message, ...details);
};
