import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const useKeyboardShown = create(() => false);

// The events that KeyboardAvoidingView follows, so that both move together.
const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${moment}Show`, () => useKeyboardShown.setState(true, true));
Keyboard.addListener(`keyboard${moment}Hide`, () => useKeyboardShown.setState(false, true));

/** The home bar's height, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardShown() ? 0 : bottom;
}
