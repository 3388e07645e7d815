import { create } from 'zustand';

// Chromium sends no change event to a query that is read between the switch and the next frame.
// react-native-web reads its own at every render, so this one is read only once.
const query = matchMedia('(prefers-color-scheme: dark)');

export const useIsDark = create(() => query.matches);

query.addEventListener('change', ({ matches }) => useIsDark.setState(matches, true));
