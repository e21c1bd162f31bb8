import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { column, step } from "../../design/sizes";
import { Down } from "./Flow";

// Pins a screen's main action to its foot.
export function ActionBar({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Down gap={2} style={column}>
        {children}
      </Down>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    borderTopColor: palette.line,
    borderTopWidth: 1,
    paddingVertical: step(3),
  },
}));
