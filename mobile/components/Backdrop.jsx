import { useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { scrim } from '#rules/tokens.js';
import { useFocusReturn } from '#mobile/hooks/useFocusReturn';
import { useIsCovered } from '#mobile/hooks/useIsCovered';

let openOnIos = 0;

/**
 * Whether iOS already shows a backdrop, wherever that is mounted. Null until the first layout, by
 * when one that this replaces has gone.
 */
function useIsStackedOnIos() {
  const [isStacked, setStacked] = useState(Platform.OS === 'ios' ? null : false);
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    const isOverAnother = openOnIos > 0;
    setStacked((known) => known ?? isOverAnother);
    openOnIos += 1;
    return () => void (openOnIos -= 1);
  }, []);
  return isStacked;
}

/** Dims the whole window and holds the focus. Escape and Android's back button call `onDismiss`. */
export function Backdrop({ label, onDismiss, children }) {
  const isStacked = useIsStackedOnIos();
  const isCovered = useIsCovered();
  useFocusReturn(true);

  // KeyboardAvoidingView makes no room for a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  if (isStacked === null) return null;

  const content = (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: scrim }}
      onAccessibilityEscape={onDismiss}
    >
      {children}
    </KeyboardAvoidingView>
  );

  // iOS presents no modal beside another. Told to dismiss one that presents another, it dismisses
  // only the upper, and the lower then swallows every touch. An overlay is no modal, but it covers
  // pickers and share sheets too.
  if (isStacked) return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}
