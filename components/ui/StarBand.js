import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { step } from "../../design/sizes";
import { grouped } from "../../rules/wording/numbers";
import { Across, Down } from "./Flow";
import { Star } from "./Stars";
import { Text } from "./Text";

// A screen's one large number, between hairlines.
export function StarBand({ stars, title, caption, starRef, children }) {
  const styles = useStyles();
  return (
    <Across gap={3} style={styles.band}>
      <Across
        accessible
        role="group"
        aria-label={`${title}: ${grouped(stars)}. ${caption}`}
        grow
        wrap
        style={styles.summary}
      >
        <Across gap={2}>
          <View ref={starRef} collapsable={false}>
            <Star size={28} />
          </View>
          <Text kind="figure" testID="star-total">
            {grouped(stars)}
          </Text>
        </Across>
        <Down style={styles.words}>
          <Text kind="strong">{title}</Text>
          <Text kind="option" tone="inkSoft">
            {caption}
          </Text>
        </Down>
      </Across>
      {children}
    </Across>
  );
}

const useStyles = themedStyles((palette) => ({
  band: {
    borderBottomWidth: 1,
    borderColor: palette.line,
    borderTopWidth: 1,
    minHeight: step(20),
    paddingVertical: step(2),
  },
  summary: { columnGap: step(3) },
  words: { flexBasis: step(28), flexGrow: 1 },
}));
