import { View } from 'react-native';

// No dragging here, which keeps Reanimated and Gesture Handler out of the web bundle.
export function SheetPanel({ header, style, children }) {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
