import { StyleSheet, View } from "react-native";
import { step } from "../../design/sizes";
import { Down } from "./Flow";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// A row that opens something ends in a chevron, unless it is given another `trailing`.
export function Row({
  title,
  caption,
  value,
  icon,
  leading,
  trailing,
  destructive,
  onPress,
  ...rest
}) {
  const tone = destructive ? "alert" : "ink";
  const opens = onPress && !destructive && trailing === undefined;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row} {...rest}>
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <Down style={styles.words}>
        <Text kind="row" tone={tone}>
          {title}
        </Text>
        {caption ? (
          <Text kind="caption" tone="inkSoft">
            {caption}
          </Text>
        ) : null}
      </Down>
      {value ? (
        <Text tone="inkSoft" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {opens ? <Icon name="forward" size={18} tone="inkSoft" /> : trailing}
    </Frame>
  );
}

export function ChoiceRow({ chosen, trailing, ...rest }) {
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      trailing={
        <>
          {chosen && <Icon name="check" weight={2.5} />}
          {trailing}
        </>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: step(3),
    minHeight: step(13),
    paddingHorizontal: step(4),
    paddingVertical: step(3),
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { flexShrink: 0, maxWidth: "60%", textAlign: "right" },
});
