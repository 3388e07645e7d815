import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DRAG_TO_CLOSE = 120;

/** Slides in from below, and closes when its header is dragged down. */
export function SheetPanel({ header, style, onDragClosed, children }) {
  const offset = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DRAG_TO_CLOSE) onDragClosed();
    });
  const { width, maxWidth, height, flexShrink, ...surface } = style;
  const fill = { flexGrow: 1, flexShrink: 1 };
  return (
    <Animated.View entering={SlideInDown} style={{ width, maxWidth, height, flexShrink }}>
      <Animated.View style={[fill, surface, dragged]}>
        <GestureHandlerRootView style={fill}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>{header}</View>
          </GestureDetector>
          {children}
        </GestureHandlerRootView>
      </Animated.View>
    </Animated.View>
  );
}
