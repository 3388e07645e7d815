import { View } from 'react-native';

// CSS does the animating here, which keeps Reanimated out of the web bundle.
export function Pulse({ children }) {
  return <View className="web:motion-safe:animate-pulse">{children}</View>;
}
