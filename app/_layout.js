import { Stack } from "expo-router";
import { AppFrame } from "../components/frame/AppFrame";
import { CrashScreen } from "../components/frame/CrashScreen";
import { SessionGate } from "../components/frame/SessionGate";
import { PaletteProvider } from "../context/palette";

// The tabs lie under every direct link, so Back always has somewhere to go.
export const unstable_settings = {
  anchor: "(tabs)",
  screenErrorBoundary: CrashScreen,
};

// On iOS only the edge swipes back, since a swipe across a row completes it.
const SCREENS = { headerShown: false, fullScreenGestureEnabled: false };

export function ErrorBoundary(props) {
  return (
    <PaletteProvider>
      <CrashScreen {...props} />
    </PaletteProvider>
  );
}

export default function AppLayout() {
  return (
    <PaletteProvider>
      <AppFrame>
        <SessionGate>
          <Stack screenOptions={SCREENS} />
        </SessionGate>
      </AppFrame>
    </PaletteProvider>
  );
}
