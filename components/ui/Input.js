import { TextInput } from "react-native";
import { themedStyles, usePalette } from "../../context/palette";
import { corners, step } from "../../design/sizes";
import { MAX_TEXT_SCALE, textKinds } from "../../design/type";

export function Input({ label, invalid, code, ...rest }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={palette.inkSoft}
      style={[
        styles.input,
        rest.multiline && styles.multiline,
        code && styles.code,
        invalid && styles.invalid,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: corners.control,
    borderWidth: 1,
    color: palette.ink,
    fontSize: textKinds.row.fontSize,
    minHeight: step(12),
    outlineColor: palette.ink,
    paddingHorizontal: step(4),
    paddingVertical: step(3),
  },
  multiline: { minHeight: step(24), textAlignVertical: "top" },
  code: {
    fontSize: textKinds.title.fontSize,
    fontWeight: "600",
    letterSpacing: step(2),
    textAlign: "center",
  },
  invalid: { borderColor: palette.alert, outlineColor: palette.alert },
}));
