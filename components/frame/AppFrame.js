import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles, usePalette } from "../../context/palette";
import { StarFlights } from "../tasks/StarFlights";
import { Down } from "../ui/Flow";
import { KeyboardClearance } from "../ui/KeyboardClearance";
import { ToastHost } from "../ui/ToastHost";
import { OfflineBanner } from "./OfflineBanner";

// Keeps every screen clear of the status bar, the sides and the keyboard. Each screen minds the bottom edge.
export function AppFrame({ children }) {
  const styles = useStyles();
  const { scheme, page } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const navigatorTheme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [page, scheme]);

  useEffect(() => {
    setBackgroundColorAsync(page);
  }, [page]);

  return (
    <GestureHandlerRootView style={styles.frame}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <KeyboardClearance
        testID="app-frame"

        style={[
          styles.frame,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <OfflineBanner />
        <Down grow>
          <ThemeProvider value={navigatorTheme}>{children}</ThemeProvider>
          <ToastHost />
        </Down>
      </KeyboardClearance>
      <StarFlights />
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  // A browser draws its scroll bars and date field by `colorScheme`.
  frame: {
    backgroundColor: palette.page,
    flex: 1,
    ...Platform.select({
      web: { colorScheme: palette.scheme, overflow: "clip" },
    }),
  },
}));
