import { Switch } from "react-native";
import { usePalette } from "../../context/palette";
import { Row } from "./Row";

// The whole row is a target for fingers; the switch alone is one for keyboards and screen readers.
export function SwitchRow({ title, caption, value, onChange }) {
  const palette = usePalette();
  return (
    <Row
      title={title}
      caption={caption}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={(event) =>
        event?.target?.type === "checkbox" || onChange(!value)
      }
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          thumbColor={palette.card}
          activeThumbColor={palette.card}
          ios_backgroundColor={palette.outline}
          trackColor={{ false: palette.outline, true: palette.ink }}
        />
      }
    />
  );
}
