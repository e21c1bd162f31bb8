import { ActivityIndicator } from "react-native";
import { usePalette } from "../../context/palette";
import { usePeople } from "../../hooks/useGroup";
import { useWeekLoads } from "../../hooks/useTasks";
import { EVERYONE } from "../../rules/taskDraft";
import { counted } from "../../rules/wording/numbers";
import { ChoiceRow } from "../ui/Row";
import { Sheet, SheetRows } from "../ui/Sheet";
import { useSearchBox } from "../ui/useSearchBox";
import { AssigneeAvatar, assigneeName } from "./AssigneeAvatar";

// In a larger group, Anyone and Everyone would be lost below the names.
const SHORT_LIST = 5;

export function assigneeChoices({ members, myId }, extras) {
  const others = members
    .map(({ userId }) => userId)
    .filter((userId) => userId !== myId);
  return others.length > SHORT_LIST
    ? [myId, ...extras, ...others]
    : [myId, ...others, ...extras];
}

function captionFor(assigneeId, { tasks, stars }) {
  if (assigneeId === null) return "Open until someone takes it";
  if (assigneeId === EVERYONE) return "Each member gets their own copy";
  if (tasks === 0) return "Nothing due in the next 7 days";
  return `${counted(tasks, "task")}, ${counted(stars, "star")} in the next 7 days`;
}

export function AssigneeSheet({
  groupId,
  choices,
  value,
  pendingChoice,
  onChoose,
  footer,
  ...rest
}) {
  const palette = usePalette();
  const people = usePeople(groupId);
  const loadOf = useWeekLoads(groupId);
  const nameOf = (assigneeId) => assigneeName(assigneeId, people);
  const { found, box } = useSearchBox(choices, {
    label: "Search members",
    textOf: nameOf,
  });

  return (
    <Sheet rows={choices.length + (footer ? 1.6 : 0.5)} header={box} {...rest}>
      <SheetRows
        data={found.map((assigneeId) => ({
          id: String(assigneeId),
          assigneeId,
        }))}
        renderRow={({ assigneeId }) => (
          <ChoiceRow
            title={nameOf(assigneeId)}
            caption={captionFor(assigneeId, loadOf(assigneeId))}
            leading={<AssigneeAvatar assigneeId={assigneeId} people={people} />}
            trailing={
              assigneeId === pendingChoice && (
                <ActivityIndicator aria-label="Saving" color={palette.ink} />
              )
            }
            chosen={assigneeId === value}
            onPress={() => onChoose(assigneeId)}
          />
        )}
      />
      {footer}
    </Sheet>
  );
}
