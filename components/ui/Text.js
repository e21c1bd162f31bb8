import { Text as NativeText, StyleSheet } from "react-native";
import { themedStyles } from "../../context/palette";
import { MAX_TEXT_SCALE, textKinds } from "../../design/type";

// `heading` is the level, where the text is one.
export function Text({
  kind = "body",
  tone = "ink",
  heading,
  centered,
  lines,
  style,
  ...rest
}) {
  const tones = useTones();
  return (
    <NativeText
      role={heading && "heading"}
      aria-level={heading}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      numberOfLines={lines}
      style={[
        styles.text,
        styles[kind],
        tones[tone],
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...textKinds,
  text: { flexShrink: 1, maxWidth: "100%", minWidth: 0, textAlign: "left" },
  centered: { textAlign: "center" },
});

const useTones = themedStyles((palette) => ({
  ink: { color: palette.ink },
  inkSoft: { color: palette.inkSoft },
  onInk: { color: palette.onInk },
  goldInk: { color: palette.goldInk },
  alert: { color: palette.alert },
}));
