import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useTheme } from "../../../theme";
import Icon from "../../atoms/Icon/Icon";
import { ACTION_WIDTH, useStyles } from "./styles";

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 80;

/**
 * Calls `onRemove` on a swipe to the left. The row must also offer a button for the same.
 * Gesture Handler's Swipeable mounts six animated views per row, which slows every scan.
 */
export default function SwipeToRemove({ onRemove, children }) {
  const { motionDurationMs } = useTheme();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .withTestId("swipe-to-remove")
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(Math.min(Math.max(translationX, -ACTION_WIDTH), 0));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isRemoved = isCompleted && translationX <= -REMOVAL_DISTANCE;
      // A recycling list reuses a removed row's view at once, so that one does not animate.
      offset.set(isRemoved ? 0 : withTiming(0, { duration: motionDurationMs }));
      if (isRemoved) scheduleOnRN(onRemove);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={offsetStyle}>
        {children}
        <View style={styles.action}>
          <Icon name="trash-outline" color="error" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
