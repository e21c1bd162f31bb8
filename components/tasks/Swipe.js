import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { themedStyles } from "../../context/palette";
import { durations } from "../../design/motion";
import { corners, step } from "../../design/sizes";

const START_DISTANCE = 16;
const TRIGGER_DISTANCE = 72;
const MAX_DISTANCE = 112;

// A swipe to the right uncovers `hint` and calls `onSwipe`. `children` is told whether a swipe
// is under way, because a mouse ends one with a click on whatever it dragged.
export function Swipe({ hint, onSwipe, children }) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  function release(farEnough) {
    if (farEnough) onSwipe();
    setTimeout(() => setIsSwiping(false), durations.brief);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) =>
      offset.set(Math.min(Math.max(translationX, 0), MAX_DISTANCE)),
    )
    .onEnd(({ translationX }, finished) => {
      offset.set(withTiming(0, { duration: durations.brief }));
      scheduleOnRN(release, finished && translationX > TRIGGER_DISTANCE);
    });

  return (
    <View style={styles.track}>
      {isSwiping && (
        <View style={[StyleSheet.absoluteFill, styles.hint]}>{hint}</View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    borderRadius: corners.card,
    marginBottom: step(2),
    overflow: "hidden",
  },
  hint: {
    backgroundColor: palette.goldWash,
    justifyContent: "center",
    paddingLeft: step(6),
  },
}));
