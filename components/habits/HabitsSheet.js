import { useState } from "react";
import { GOOD_HABITS, HABIT_THEMES } from "../../constants/goodHabits";
import { useActiveSpace } from "../../hooks/useSpaces";
import { useTasksQuery } from "../../hooks/useTasks";
import { counted, dotted } from "../../rules/wording/numbers";
import { repeatLabel } from "../../rules/wording/tasks";
import { openNewTask } from "../../services/navigation";
import { afterClosing } from "../../storage/overlay";
import { Emblem } from "../ui/Avatar";
import { Chips } from "../ui/Chip";
import { Across } from "../ui/Flow";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Sheet, SheetRows } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { useSearchBox } from "../ui/useSearchBox";

const THEME_OPTIONS = [
  { value: null, title: "All" },
  ...HABIT_THEMES.map((theme) => ({ value: theme, title: theme })),
];

// An added habit can be added again: another member may want their own.
function HabitRow({ habit, isAdded, spaceId }) {
  const caption = dotted(repeatLabel(habit), counted(habit.stars, "star"));
  const action = isAdded ? "Added" : "Add";
  const tone = isAdded ? "inkSoft" : "ink";
  return (
    <Row
      title={habit.title}
      caption={dotted(habit.theme, caption)}
      label={`${action} ${habit.title}, ${caption}`}
      leading={<Emblem emoji={habit.emoji} />}
      trailing={
        <Across gap={1}>
          <Icon name={isAdded ? "check" : "add"} size={16} tone={tone} />
          <Text kind="option" tone={tone}>
            {action}
          </Text>
        </Across>
      }
      onPress={afterClosing(() =>
        openNewTask({ space: spaceId, habit: habit.id }),
      )}
    />
  );
}

export function HabitsSheet() {
  const space = useActiveSpace();
  const [theme, setTheme] = useState(null);
  const added = new Set(
    useTasksQuery(space.id).data?.tasks.map((task) => task.habitTemplateId),
  );
  const { found, box } = useSearchBox(GOOD_HABITS, {
    label: "Search habits",
    textOf: (habit) => `${habit.title} ${habit.theme}`,
  });

  return (
    <Sheet
      title="Good habits"
      subtitle={space.name && `Add one to ${space.name}`}
      header={
        <>
          {box}
          <Chips
            compact
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={setTheme}
          />
        </>
      }
    >
      <SheetRows
        data={found.filter((habit) => !theme || habit.theme === theme)}
        renderRow={(habit) => (
          <HabitRow
            habit={habit}
            isAdded={added.has(habit.id)}
            spaceId={space.id}
          />
        )}
      />
    </Sheet>
  );
}
