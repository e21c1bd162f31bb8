import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { corners, step } from "../../design/sizes";

// On Android and the web the stock switch's thumb overhangs its track, and would vanish against a card.
export function SwitchLook({ on }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    backgroundColor: palette.outline,
    borderRadius: corners.round,
    padding: step(1),
    width: step(12),
  },
  on: { alignItems: "flex-end", backgroundColor: palette.ink },
  thumb: {
    backgroundColor: palette.card,
    borderRadius: corners.round,
    height: step(5),
    width: step(5),
  },
}));
