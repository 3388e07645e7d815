export { AppFrame as default } from '../features/shell/AppFrame';
export { CrashScreen as ErrorBoundary } from '../features/shell/Fallbacks';

// A screen opened from a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
