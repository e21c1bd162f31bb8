import { themedStyles } from "../../context/palette";
import { TOUCH_SIZE, corners, step } from "../../design/sizes";
import { Across } from "./Flow";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function Chip({
  title,
  chosen,
  role = "radio",
  compact,
  kind = "option",
  ...rest
}) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      style={[styles.chip, compact && styles.compact, chosen && styles.chosen]}
      {...rest}
    >
      <Text kind={kind} tone={chosen ? "onInk" : "ink"}>
        {title}
      </Text>
    </Touchable>
  );
}

// One choice among `options`: [{ value, title }].
export function Chips({ label, options, value, onChange, ...rest }) {
  return (
    <Across role="radiogroup" aria-label={label} gap={2} wrap>
      {options.map((option) => (
        <Chip
          key={option.title}
          title={option.title}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          {...rest}
        />
      ))}
    </Across>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    alignItems: "center",
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: corners.round,
    borderWidth: 1,
    justifyContent: "center",
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: step(3),
  },
  compact: { flexGrow: 1, paddingHorizontal: step(1) },
  chosen: { backgroundColor: palette.ink, borderColor: palette.ink },
}));
