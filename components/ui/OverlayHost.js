import { usePathname } from "expo-router";
import { Fragment, useEffect, useRef } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { themedStyles } from "../../context/palette";
import { closeOverlay, useOverlay } from "../../storage/overlay";
import { KeyboardClearance } from "./KeyboardClearance";
import { Text } from "./Text";

const TITLE_ID = "overlay-title";

// In a browser, closing on release would let the click that follows land on the page beneath.
const CLOSE_ON_TAP = Platform.select({
  web: { onClick: closeOverlay },
  default: {
    onStartShouldSetResponder: () => true,
    onResponderRelease: closeOverlay,
  },
});

// Names the overlay, and takes the focus when one overlay gives way to the next.
export function OverlayTitle(props) {
  const title = useRef(null);
  useEffect(() => {
    // A frame later, once the modal has noted where to give the focus back.
    const frame = requestAnimationFrame(() =>
      title.current?.focus?.({ preventScroll: true }),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return (
    <Text
      ref={title}
      id={TITLE_ID}
      tabIndex={-1}
      kind="lead"
      heading={2}
      {...props}
    />
  );
}

// Not a Pressable, which in a browser would take the keyboard's focus.
export function Scrim() {
  const styles = useStyles();
  return (
    <View
      testID="scrim"
      {...CLOSE_ON_TAP}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

// The modal holds the focus, and answers to Escape and Android's back button.
export function OverlayHost() {
  const styles = useStyles();
  const { content, serial } = useOverlay();
  const pathname = usePathname();
  useEffect(() => closeOverlay, [pathname]);

  if (!content) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={TITLE_ID}
      onRequestClose={closeOverlay}
      onShow={Keyboard.dismiss}
    >
      <KeyboardClearance style={styles.fill}>
        <GestureHandlerRootView
          onAccessibilityEscape={closeOverlay}
          style={styles.fill}
        >
          <Fragment key={serial}>{content}</Fragment>
        </GestureHandlerRootView>
      </KeyboardClearance>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
}));
