import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const FAR_ENOUGH = 32;

/** Follows a finger that drags its `grip` downward, and calls `onSwipe` when let go far enough. */
export function SwipeAway({ grip, onSwipe, style, children }) {
  const offset = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > FAR_ENOUGH) scheduleOnRN(onSwipe);
      offset.set(withTiming(0));
    });

  return (
    <Animated.View style={[style, dragged]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{grip}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
