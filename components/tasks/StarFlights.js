import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { create } from "zustand";
import { durations } from "../../design/motion";
import { pause } from "../../services/pause";
import { Star } from "../ui/Stars";

const SIZE = 28;
const RISE = 72;

// `total` is the view that stars fly to, while one is on screen.
const useFlights = create(() => ({ flights: [], total: null, launched: 0 }));

export function setStarTotal(total) {
  useFlights.setState({ total });
}

function centreOf(view) {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) =>
      resolve({ x: x + width / 2, y: y + height / 2 }),
    ),
  );
}

export async function launchStar(view) {
  const { total } = useFlights.getState();
  const [from, target] = await Promise.all([
    centreOf(view),
    total && centreOf(total),
  ]);
  const to = target
    ? { x: target.x, y: Math.max(0, target.y) }
    : { x: from.x, y: from.y - RISE };
  useFlights.setState(({ flights, launched }) => ({
    flights: [...flights, { key: launched, from, to }],
    launched: launched + 1,
  }));
  await pause(2 * durations.flight);
  useFlights.setState(({ flights }) => ({ flights: flights.slice(1) }));
}

function Flight({ flight }) {
  const { from, to } = flight;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durations.flight,
        easing: Easing.inOut(Easing.quad),
      }),
    );
  }, [progress]);

  // It rises before it crosses, which bends its path.
  const path = useAnimatedStyle(() => {
    const share = progress.get();
    return {
      opacity: interpolate(share, [0, 0.9, 1], [1, 1, 0]),
      transform: [
        { translateX: from.x + (to.x - from.x) * share * share },
        { translateY: from.y + (to.y - from.y) * share },
        { scale: interpolate(share, [0, 0.4, 1], [0.8, 1.5, 1]) },
        { rotate: `${share * -144}deg` },
      ],
    };
  });

  return (
    <Animated.View testID="flying-star" style={[styles.star, path]}>
      <Star size={SIZE} />
    </Animated.View>
  );
}

export function StarFlights() {
  const flights = useFlights((state) => state.flights);
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {flights.map((flight) => (
        <Flight key={flight.key} flight={flight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: "hidden", pointerEvents: "none" },
  star: { left: -SIZE / 2, position: "absolute", top: -SIZE / 2 },
});
