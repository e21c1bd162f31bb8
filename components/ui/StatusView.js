import { StyleSheet } from "react-native";
import { GUTTER, step } from "../../design/sizes";
import { Emblem } from "./Avatar";
import { Down } from "./Flow";
import { Text } from "./Text";

// An empty, failed or finished state. Its children say what to do next.
export function StatusView({ icon, emoji, title, message, children }) {
  return (
    <Down gap={2} centered style={styles.status}>
      <Emblem icon={icon} emoji={emoji} size={64} />
      <Text kind="lead" heading={2} centered style={styles.title}>
        {title}
      </Text>
      <Text tone="inkSoft" centered>
        {message}
      </Text>
      <Down gap={2} style={styles.actions}>
        {children}
      </Down>
    </Down>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: "center",
    maxWidth: 360,
    paddingHorizontal: GUTTER,
    paddingVertical: step(8),
    width: "100%",
  },
  title: { marginTop: step(2) },
  actions: { alignSelf: "stretch", marginTop: step(3) },
});
