import { Children } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { corners } from "../../design/sizes";
import { Down } from "./Flow";
import { Text } from "./Text";

export function GroupLabel({ children }) {
  return (
    <Text kind="caps" tone="inkSoft" heading={2}>
      {children}
    </Text>
  );
}

// One slice of a group's card, so that a virtualised list can draw the same card.
export function RowSlice({ index, count, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

export function RowGroup({ label, note, children }) {
  const rows = Children.toArray(children);
  return (
    <Down gap={2}>
      {label && <GroupLabel>{label}</GroupLabel>}
      <View>
        {rows.map((row, index) => (
          <RowSlice key={row.key} index={index} count={rows.length}>
            {row}
          </RowSlice>
        ))}
      </View>
      {note && (
        <Text kind="caption" tone="inkSoft">
          {note}
        </Text>
      )}
    </Down>
  );
}

const useStyles = themedStyles((palette) => ({
  slice: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderTopWidth: 0,
    borderWidth: 1,
  },
  first: {
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
}));
