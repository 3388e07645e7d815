import { Platform } from 'react-native';

// In a browser, text with no control in it can be scrolled by keyboard only if it takes focus.
export const scrollsByKeyboard = Platform.select({ web: { tabIndex: 0 } });

// A browser counts any scrolling as a drag, even the app's own, which would end the user's typing.
export const keyboardDismissMode = Platform.OS === 'web' ? 'none' : 'on-drag';
