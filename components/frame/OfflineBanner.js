import { useEffect } from "react";
import { themedStyles } from "../../context/palette";
import { GUTTER, step } from "../../design/sizes";
import { announce } from "../../services/announce";
import { useIsOnline } from "../../storage/connection";
import { Across } from "../ui/Flow";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const BANNER = "Offline. Showing what's on this device.";

export function OfflineBanner() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) announce(BANNER);
  }, [isOnline]);

  if (isOnline) return null;
  return (
    <Across
      role="region"
      aria-label="Offline"
      testID="offline-banner"
      gap={2}
      style={styles.banner}
    >
      <Icon name="offline" size={16} tone="onInk" />
      <Text kind="option" tone="onInk">
        {BANNER}
      </Text>
    </Across>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    backgroundColor: palette.ink,
    justifyContent: "center",
    paddingHorizontal: GUTTER,
    paddingVertical: step(2),
  },
}));
