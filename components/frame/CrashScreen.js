import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { useServices } from "../../context/services";
import { goToToday } from "../../services/navigation";
import { closeOverlay } from "../../storage/overlay";
import { BackToToday } from "../ui/BackToToday";
import { StatusView } from "../ui/StatusView";

export function CrashScreen({ error, retry }) {
  const styles = useStyles();
  const { crashReports } = useServices();

  useEffect(() => {
    hideSplash();
    closeOverlay();
    crashReports.recordError(error);
  }, [crashReports, error]);

  function recover() {
    retry();
    goToToday();
  }

  return (
    <View role="main" style={styles.screen}>
      <StatusView
        icon="alert"
        title="Something went wrong"
        message="This screen couldn't be shown. Your tasks and stars are safe."
      >
        <BackToToday onPress={recover} />
      </StatusView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { backgroundColor: palette.page, flex: 1, justifyContent: "center" },
}));
