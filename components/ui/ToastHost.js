import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { themedStyles } from "../../context/palette";
import { TAB_BAR_HEIGHT, TOUCH_SIZE, corners, step } from "../../design/sizes";
import { hideToast } from "../../services/toasts";
import { Across } from "./Flow";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

function Message({ text, actionLabel, onAction }) {
  const styles = useStyles();
  function act() {
    hideToast();
    onAction();
  }
  return (
    <Across
      role="region"
      aria-label="Message"
      testID="toast"
      gap={2}
      style={styles.toast}
    >
      <Text kind="option" tone="onInk" style={styles.text}>
        {text}
      </Text>
      {onAction && (
        <Touchable onPress={act} style={styles.action}>
          <Text kind="strong" tone="onInk">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Across>
  );
}

// A hidden toast would otherwise stay within reach of the keyboard.
const KINDS = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <Message text={text1} {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={KINDS}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + step(6)}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    backgroundColor: palette.ink,
    borderRadius: corners.control,
    maxWidth: 440,
    paddingHorizontal: step(4),
    width: "90%",
  },
  text: { flex: 1, paddingVertical: step(4) },
  action: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
  },
}));
