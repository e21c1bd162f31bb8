import { StyleSheet, Switch, View } from "react-native";
import { usePalette } from "../../context/palette";

export function SwitchLook({ on }) {
  const { card, ink, outline } = usePalette();
  return (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={on}
        thumbColor={card}
        ios_backgroundColor={outline}
        trackColor={{ false: outline, true: ink }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
