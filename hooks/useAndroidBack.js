import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

// For a step that is not a route, where the back button would otherwise leave the app.
export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
