import { StyleSheet } from "react-native";
import { column, step } from "../../design/sizes";
import { monthAndYear } from "../../rules/wording/dates";
import { RoundButton } from "../ui/Button";
import { Across, Down } from "../ui/Flow";
import { Text } from "../ui/Text";

export function MonthSelector({ month, onEarlier, onLater }) {
  return (
    <Across style={styles.selector}>
      <RoundButton
        icon="back"
        label="Previous month"
        disabled={!onEarlier}
        onPress={onEarlier}
      />
      <Down grow>
        <Text kind="section" heading={2} aria-live="polite" centered>
          {monthAndYear(month)}
        </Text>
      </Down>
      <RoundButton
        icon="forward"
        label="Next month"
        disabled={!onLater}
        onPress={onLater}
      />
    </Across>
  );
}

const styles = StyleSheet.create({
  selector: { ...column, paddingHorizontal: step(3) },
});
