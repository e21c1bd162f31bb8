import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { durations } from "../../design/motion";
import { useCelebrations } from "../../hooks/useCelebrations";
import { useActiveSpaceId, useSpace } from "../../hooks/useSpaces";
import { celebrationCard } from "../../rules/wording/celebrations";
import { announce } from "../../services/announce";
import { closeOverlay, showOverlay } from "../../storage/overlay";
import { Emblem } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { Star } from "../ui/Stars";

// Where each star comes to rest, from the middle.
const BURST = [
  { x: -84, y: -8, size: 22 },
  { x: -56, y: -44, size: 14 },
  { x: -62, y: 34, size: 12 },
  { x: 84, y: 4, size: 20 },
  { x: 58, y: -42, size: 16 },
  { x: 58, y: 40, size: 12 },
];

function BurstStar({ x, y, size }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durations.flight,
        easing: Easing.out(Easing.back(2)),
      }),
    );
  }, [progress]);
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { scale: progress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.star, place]}>
      <Star size={size} />
    </Animated.View>
  );
}

function CelebrationDialog({ celebration }) {
  const { name = "Your group" } = useSpace(celebration.spaceId);
  const { emoji, title, message } = celebrationCard(celebration, name);

  useEffect(() => {
    announce(`${title}. ${message}`);
  }, [message, title]);

  const art = (
    <View aria-hidden style={styles.art}>
      {BURST.map((star, index) => (
        <BurstStar key={index} {...star} />
      ))}
      <Emblem emoji={emoji} size={88} golden />
    </View>
  );

  return (
    <Dialog art={art} title={title} message={message}>
      <Button title="Continue" onPress={closeOverlay} />
    </Dialog>
  );
}

export function Celebrations() {
  useCelebrations(useActiveSpaceId(), (celebration) =>
    showOverlay(<CelebrationDialog celebration={celebration} />),
  );
  return null;
}

const styles = StyleSheet.create({
  art: {
    alignItems: "center",
    alignSelf: "stretch",
    height: 112,
    justifyContent: "center",
  },
  star: { position: "absolute" },
});
