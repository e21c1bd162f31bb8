import { Text as NativeText, StyleSheet } from "react-native";
import { themedStyles } from "../../context/palette";
import { MAX_TEXT_SCALE, textKinds } from "../../design/type";

// `heading` is the level, where the text is one. `verbatim` text is all a user's own, and runs in its
// own direction; our sentences run left to right even when they start with a Hebrew or Arabic name.
export function Text({
  kind = "body",
  tone = "ink",
  heading,
  centered,
  lines,
  verbatim,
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
      dir={verbatim ? "auto" : "ltr"}
      style={[
        styles.text,
        styles[kind],
        tones[tone],
        !verbatim && styles.ours,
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
  ours: { writingDirection: "ltr" },
  centered: { textAlign: "center" },
});

const useTones = themedStyles((palette) => ({
  ink: { color: palette.ink },
  inkSoft: { color: palette.inkSoft },
  onInk: { color: palette.onInk },
  goldInk: { color: palette.goldInk },
  alert: { color: palette.alert },
}));
