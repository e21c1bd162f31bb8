import { themedStyles } from "../../context/palette";
import { corners, step } from "../../design/sizes";
import { Down } from "./Flow";

export function cardLook(palette) {
  return {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: corners.card,
    borderWidth: 1,
  };
}

export function Card({ gap = 3, golden, style, ...rest }) {
  const styles = useStyles();
  return (
    <Down
      gap={gap}
      style={[styles.card, golden && styles.golden, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardLook(palette), padding: step(4) },
  golden: { backgroundColor: palette.goldWash, borderColor: palette.gold },
}));
