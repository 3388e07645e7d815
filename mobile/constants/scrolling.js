import { Platform } from 'react-native';

// In a browser, text with no control in it can be scrolled by keyboard only if it takes focus.
export const scrollsByKeyboard = Platform.select({ web: { tabIndex: 0 } });
