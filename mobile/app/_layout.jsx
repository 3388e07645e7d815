export { AppFrame as default } from '#mobile/features/shell/AppFrame';
export { CrashScreen as ErrorBoundary } from '#mobile/features/shell/Fallbacks';

// A screen opened from a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
