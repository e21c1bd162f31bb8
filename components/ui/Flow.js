import { StyleSheet, View } from "react-native";
import { step } from "../../design/sizes";

// `gap` is in steps of the spacing scale. `grow` takes the room that is left.

export function Down({ gap = 0, grow, centered, style, ...rest }) {
  return (
    <View
      style={[
        gap > 0 && { gap: step(gap) },
        grow && styles.grow,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

export function Across({ wrap, style, ...rest }) {
  return (
    <Down
      centered
      style={[styles.across, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: "row" },
  centered: { alignItems: "center" },
  grow: { flex: 1 },
  wrap: { flexWrap: "wrap" },
});
