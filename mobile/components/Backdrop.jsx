import { KeyboardAvoidingView, Modal } from 'react-native';
import { scrim } from '../../rules/tokens.js';

/** Dims the whole window and holds the focus. Escape and Android's back button call `onDismiss`. */
export function Backdrop({ label, onDismiss, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: scrim }}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
