import { router } from "expo-router";
import { memo, useRef } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/palette";
import { ROW_HEIGHT, TOUCH_SIZE, corners, step } from "../../design/sizes";
import { usePeople } from "../../hooks/useGroup";
import { useTick } from "../../hooks/useTick";
import { spaceIdOf } from "../../rules/spaces";
import { taskCaption } from "../../rules/wording/tasks";
import { showOverlay } from "../../storage/overlay";
import { setActiveSpace } from "../../storage/preferences";
import { AssigneeAvatar, assigneeName } from "../assignment/AssigneeAvatar";
import { HandOverSheet } from "../assignment/HandOverSheet";
import { cardLook } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Star, Stars } from "../ui/Stars";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { launchStar } from "./StarFlights";
import { Swipe } from "./Swipe";
import { Tick } from "./Tick";

function Summary({ task, today, isSwiping }) {
  const styles = useStyles();
  const people = usePeople(spaceIdOf(task));

  function open() {
    setActiveSpace(spaceIdOf(task));
    router.navigate(`/tasks/${task.id}`);
  }

  return (
    <>
      <Touchable onPress={() => isSwiping || open()} style={styles.words}>
        <Text
          kind="row"
          tone={task.completion ? "inkSoft" : "ink"}
          lines={2}
          verbatim
          style={task.completion && styles.struck}
        >
          {task.title}
        </Text>
        <Text
          kind="caption"
          tone={task.section === "overdue" ? "alert" : "inkSoft"}
          lines={1}
        >
          {taskCaption(task, today, people)}
        </Text>
      </Touchable>
      {task.groupId && (
        <Touchable
          label={`Reassign ${task.title}, now with ${assigneeName(task.assigneeId, people)}`}
          onPress={() =>
            isSwiping || showOverlay(<HandOverSheet task={task} />)
          }
          style={styles.assignee}
        >
          <AssigneeAvatar
            assigneeId={task.assigneeId}
            people={people}
            size={28}
          />
        </Touchable>
      )}
      <Stars count={task.completion?.stars ?? task.stars} />
    </>
  );
}

export const TaskRow = memo(function TaskRow({ task, today }) {
  const styles = useStyles();
  const tick = useRef(null);
  const toggle = useTick(task, () => tick.current && launchStar(tick.current));

  return (
    <Swipe
      hint={task.completion ? <Icon name="undo" /> : <Star size={22} />}
      onSwipe={toggle}
    >
      {(isSwiping) => (
        <View testID="task-row" style={styles.card}>
          <Summary task={task} today={today} isSwiping={isSwiping} />
          <Tick ref={tick} task={task} onPress={() => isSwiping || toggle()} />
        </View>
      )}
    </Swipe>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { ...cardLook(palette), flexDirection: "row", minHeight: ROW_HEIGHT },
  words: {
    borderRadius: corners.card,
    flex: 1,
    gap: 2,
    justifyContent: "center",
    paddingLeft: step(4),
    paddingRight: step(1),
    paddingVertical: step(2),
  },
  struck: { textDecorationLine: "line-through" },
  assignee: {
    alignItems: "center",
    borderRadius: corners.card,
    justifyContent: "center",
    width: TOUCH_SIZE,
  },
}));
