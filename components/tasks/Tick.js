import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { corners, step } from "../../design/sizes";
import { usePendingTicks } from "../../storage/pendingTicks";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

// Of a whole row, only this redraws for a pending tick.
export function Tick({ task, ...rest }) {
  const pending = usePendingTicks((ticks) => ticks[task.id]);
  const isPending = pending !== undefined;
  const isDone = pending ?? Boolean(task.completion);
  const isEarly = !task.completion && !task.canComplete;
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={task.title}
      aria-checked={isDone}
      aria-busy={isPending}
      style={styles.target}
      {...rest}
    >
      <View
        style={[
          styles.circle,
          isEarly && styles.early,
          isDone && styles.done,
          isPending && styles.pending,
        ]}
      >
        {isDone && <Icon name="check" size={16} tone="onInk" weight={3} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    alignItems: "center",
    borderRadius: corners.card,
    justifyContent: "center",
    width: step(13),
  },
  circle: {
    alignItems: "center",
    borderColor: palette.outline,
    borderRadius: corners.round,
    borderWidth: 2,
    height: step(7),
    justifyContent: "center",
    width: step(7),
  },
  early: { borderStyle: "dotted" },
  done: { backgroundColor: palette.ink, borderColor: palette.ink },
  pending: { opacity: 0.55 },
}));
