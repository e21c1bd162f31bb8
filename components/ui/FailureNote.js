import { themedStyles } from "../../context/palette";
import { TOUCH_SIZE, corners, step } from "../../design/sizes";
import { Button } from "./Button";
import { Across } from "./Flow";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function FailureNote({ failure, onRetry }) {
  const styles = useStyles();
  if (!failure) return null;
  return (
    <Across gap={2} style={styles.note}>
      <Icon name="alert" size={18} tone="alert" />
      <Text kind="option" tone="alert" style={styles.message}>
        {failure.message}
      </Text>
      {failure.canRetry && (
        <Button kind="quiet" title="Retry" onPress={onRetry} />
      )}
    </Across>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    backgroundColor: palette.alertWash,
    borderRadius: corners.control,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: step(3),
  },
  message: { flex: 1, paddingVertical: step(2) },
}));
