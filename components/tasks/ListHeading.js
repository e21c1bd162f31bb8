import { StyleSheet } from "react-native";
import { TOUCH_SIZE, step } from "../../design/sizes";
import { Across } from "../ui/Flow";
import { Text } from "../ui/Text";

export function ListHeading({ title, note, tone, children }) {
  return (
    <Across gap={2} style={styles.heading}>
      <Across grow wrap style={styles.words}>
        <Text kind="section" heading={2} tone={tone}>
          {title}
        </Text>
        {note ? (
          <Text kind="option" tone="inkSoft">
            {note}
          </Text>
        ) : null}
      </Across>
      {children}
    </Across>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_SIZE },
  words: {
    alignItems: "baseline",
    columnGap: step(2),
    paddingVertical: step(2),
  },
});
