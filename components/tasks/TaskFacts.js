import { usePeople } from "../../hooks/useGroup";
import { spaceIdOf } from "../../rules/spaces";
import { holderOf } from "../../rules/taskList";
import { fullDay } from "../../rules/wording/dates";
import { nameInList } from "../../rules/wording/people";
import {
  doneLabel,
  dueLabel,
  repeatLabel,
  rotationSentence,
  turnLabel,
} from "../../rules/wording/tasks";
import { showOverlay } from "../../storage/overlay";
import { assigneeName } from "../assignment/AssigneeAvatar";
import { HandOverSheet } from "../assignment/HandOverSheet";
import { Down } from "../ui/Flow";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Stars } from "../ui/Stars";
import { Text } from "../ui/Text";

function statusOf(task, today, people) {
  if (task.completion) return doneLabel(task, people);
  if (task.section === "upcoming") return "Upcoming";
  return (today && dueLabel(task, today)) ?? "Due today";
}

export function TaskFacts({ task, today }) {
  const people = usePeople(spaceIdOf(task));
  const repeats = task.repeat !== "none";
  return (
    <>
      <Down gap={2}>
        <Text
          kind="caps"
          tone={task.section === "overdue" ? "alert" : "inkSoft"}
        >
          {statusOf(task, today, people)}
        </Text>
        <Text kind="title" heading={2} selectable verbatim>
          {task.title}
        </Text>
        {task.notes ? (
          <Text selectable verbatim>
            {task.notes}
          </Text>
        ) : null}
      </Down>
      <RowGroup
        note={
          task.rotation &&
          rotationSentence(task.rotation, holderOf(task), people)
        }
      >
        <Row
          title="Stars"
          trailing={<Stars count={task.stars} kind="strong" />}
        />
        <Row title="Repeat" value={repeatLabel(task)} />
        {repeats && (
          <Row
            title={task.section === "overdue" ? "Was due" : "Next due"}
            value={fullDay(
              task.completion ? task.nextDate : task.occurrenceDate,
            )}
          />
        )}
        {(task.dueDate || !repeats) && (
          <Row
            title={repeats ? "Starts" : "Due date"}
            value={task.dueDate ? fullDay(task.dueDate) : "No date"}
          />
        )}
        {task.groupId && (
          <Row
            title="Assigned to"
            caption={task.rotation && turnLabel(task, people)}
            value={assigneeName(task.assigneeId, people)}
            onPress={
              task.status === "open"
                ? () => showOverlay(<HandOverSheet task={task} />)
                : undefined
            }
          />
        )}
        {task.groupId && (
          <Row
            title="Added by"
            value={nameInList(people.find(task.ownerId), people.myId)}
          />
        )}
      </RowGroup>
    </>
  );
}
