import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { step } from "../../design/sizes";
import { shortWeekday } from "../../rules/wording/dates";
import { Down } from "../ui/Flow";
import { Text } from "../ui/Text";

const EMPTY_BAR = 2;

// One bar a day, scaled to `most`. A `small` chart has no figures, and fits in a row.
export function WeekChart({ days, stars, most = Math.max(...stars), small }) {
  const styles = useStyles();
  const weekdays = days.map(shortWeekday);
  const tallest = small ? step(7) : step(28);
  const label = `Stars by day: ${weekdays.map((weekday, index) => `${weekday} ${stars[index]}`).join(", ")}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, small ? styles.small : styles.large]}
    >
      {stars.map((count, index) => (
        <Down key={days[index]} gap={small ? 0 : 1} grow centered>
          {!small && count > 0 && (
            <Text kind="option" tone="goldInk" allowFontScaling={false}>
              {count}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              count > 0 && styles.earned,
              { height: EMPTY_BAR + (tallest * count) / Math.max(most, 1) },
            ]}
          />
          <Text kind="caption" tone="inkSoft" allowFontScaling={false}>
            {small ? weekdays[index][0] : weekdays[index]}
          </Text>
        </Down>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { alignItems: "flex-end", flexDirection: "row" },
  small: { gap: step(1), height: step(12), width: step(28) },
  large: { gap: step(2), minHeight: step(40) },
  bar: {
    backgroundColor: palette.line,
    borderRadius: 3,
    maxWidth: step(8),
    width: "100%",
  },
  earned: { backgroundColor: palette.gold },
}));
