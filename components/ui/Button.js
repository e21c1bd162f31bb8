import { ActivityIndicator } from "react-native";
import { themedStyles, usePalette } from "../../context/palette";
import { TOUCH_SIZE, corners, step } from "../../design/sizes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONES = {
  primary: "onInk",
  secondary: "ink",
  quiet: "ink",
  destructive: "alert",
};

// A pending button ignores presses but is not disabled, which would drop the keyboard's focus.
export function Button({
  title,
  kind = "primary",
  icon,
  pending,
  grow,
  onPress,
  ...rest
}) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-busy={pending}
      onPress={() => pending || onPress()}
      style={[styles.button, styles[kind], grow && styles.grow]}
      {...rest}
    >
      {pending ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text kind="strong" tone={tone} centered>
        {title}
      </Text>
    </Touchable>
  );
}

export function RoundButton({ icon, kind = "quiet", children, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles[kind], styles.round]} {...rest}>
      <Icon name={icon} size={22} tone={TONES[kind]} />
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    alignItems: "center",
    borderRadius: corners.control,
    flexDirection: "row",
    gap: step(2),
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: step(12),
    paddingHorizontal: step(4),
    paddingVertical: step(2),
  },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: palette.ink },
  secondary: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: 1,
  },
  destructive: {
    backgroundColor: palette.alertWash,
    borderColor: palette.alert,
    borderWidth: 1,
  },
  quiet: { minHeight: TOUCH_SIZE, paddingHorizontal: step(1) },
  round: {
    alignItems: "center",
    borderRadius: corners.round,
    height: TOUCH_SIZE,
    justifyContent: "center",
    width: TOUCH_SIZE,
  },
}));
