import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { TOUCH_SIZE, corners, step } from "../../design/sizes";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// One choice among `options`: [{ value, title, label?, trailing? }].
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text kind="option" tone={chosen ? "ink" : "inkSoft"} centered>
              {option.title}
            </Text>
            {option.trailing}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    backgroundColor: palette.well,
    borderRadius: corners.control,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  segment: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: corners.control,
    borderWidth: 1,
    flexDirection: "row",
    flexGrow: 1,
    gap: step(1),
    justifyContent: "center",
    minHeight: TOUCH_SIZE,
    paddingHorizontal: step(1),
  },
  chosen: { backgroundColor: palette.card, borderColor: palette.outline },
}));
