import { createContext, useContext, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { scrim } from '#rules/tokens.js';
import { useFocusReturn } from '#mobile/hooks/useFocusReturn';

const InsideBackdrop = createContext(false);

/** Dims the whole window and holds the focus. Escape and Android's back button call `onDismiss`. */
export function Backdrop({ label, onDismiss, children }) {
  const stacked = useContext(InsideBackdrop);
  useFocusReturn(true);

  // KeyboardAvoidingView makes no room for a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  const content = (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: scrim }}
      onAccessibilityEscape={onDismiss}
    >
      <InsideBackdrop value>{children}</InsideBackdrop>
    </KeyboardAvoidingView>
  );

  // Told to dismiss a modal that presents another, iOS dismisses only the upper one, and the lower
  // then swallows every touch. An overlay is no modal, but it covers pickers and share sheets too.
  if (stacked && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}
