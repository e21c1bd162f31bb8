import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { corners, step } from "../../design/sizes";
import { Text } from "./Text";

// Its owner's label says the count in words.
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text kind="caption" tone="onInk" centered style={styles.count}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    backgroundColor: palette.ink,
    borderRadius: corners.round,
    minWidth: step(5),
    paddingHorizontal: step(1),
    paddingVertical: 2,
  },
  count: { fontWeight: "700" },
}));
