import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { themedStyles, usePalette } from "../../context/palette";
import { corners, step } from "../../design/sizes";

export function Meter({ label, value, max }) {
  const styles = useStyles();
  const palette = usePalette();
  const percent = max > 0 ? Math.min(100, Math.floor((100 * value) / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <LinearGradient
        colors={[palette.goldBright, palette.gold]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    backgroundColor: palette.line,
    borderRadius: corners.round,
    height: step(2),
    overflow: "hidden",
  },
  fill: { borderRadius: corners.round, height: "100%" },
}));
