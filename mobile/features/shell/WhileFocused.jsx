import { useIsFocused } from 'expo-router';
import { Platform, View } from 'react-native';
import { useFocusReturn } from '#mobile/hooks/useFocusReturn';

/** In a browser a screen that was left stays in the page, where the keyboard would still reach it. */
export function WhileFocused({ children }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  useFocusReturn(hidden);
  return <View style={[{ flex: 1 }, hidden && { visibility: 'hidden' }]}>{children}</View>;
}
