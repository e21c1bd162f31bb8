import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { usePalette } from "../../context/palette";
import { Icon } from "./Icon";
import { Text } from "./Text";

const SIZE = 56;
const TRACK = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 25,
  fill: "none",
  strokeWidth: 5,
};
const LENGTH = 2 * Math.PI * TRACK.r;

export function Ring({ done, total }) {
  const palette = usePalette();
  if (total === 0) return null;
  const share = done / total;
  return (
    <View
      accessible
      role="img"
      aria-label={`${done} of ${total} done today`}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...TRACK} stroke={palette.line} />
          {done > 0 && (
            <Circle
              {...TRACK}
              stroke={palette.ink}
              strokeDasharray={`${share * LENGTH} ${LENGTH}`}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {share === 1 ? (
        <Icon name="check" weight={3} />
      ) : (
        <Text kind="caps" allowFontScaling={false}>
          {total < 100 ? `${done}/${total}` : `${Math.floor(share * 100)}%`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: "center",
    height: SIZE,
    justifyContent: "center",
    width: SIZE,
  },
  arcs: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
