import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '#rules/tokens.js';
import { useBottomInset } from './useBottomInset';

export const FloatingTabsContext = createContext(false);

export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, layout.gutter);

/** The padding that keeps a screen's last row clear of the tab bar and the home bar. */
export function useBottomSpace() {
  const bottom = useBottomInset();
  const tabBarTop = useTabBarOffset() + layout.tabBarHeight;
  return (useContext(FloatingTabsContext) ? tabBarTop : bottom) + layout.gutter;
}
