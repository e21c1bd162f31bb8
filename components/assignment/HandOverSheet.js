import { usePeople } from "../../hooks/useGroup";
import { useHandOver } from "../../hooks/useHandOver";
import { useListedTask } from "../../hooks/useTasks";
import { useWrite } from "../../hooks/useWrite";
import { takesTurns } from "../../rules/rotation";
import { holderOf } from "../../rules/taskList";
import { nameInSentence } from "../../rules/wording/people";
import { closeOverlay, showOverlay } from "../../storage/overlay";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { ConfirmDialog } from "../ui/Dialog";
import { FailureNote } from "../ui/FailureNote";
import { AssigneeSheet, assigneeChoices } from "./AssigneeSheet";

function EndTurnsDialog({ task, assigneeId }) {
  const { find, myId } = usePeople(task.groupId);
  const handOver = useHandOver(task);
  const outcome = assigneeId
    ? `stay with ${nameInSentence(find(assigneeId), myId)}`
    : "be open to anyone";
  return (
    <ConfirmDialog
      title="Stop taking turns?"
      message={`“${task.title}” will no longer rotate. It will ${outcome}.`}
      confirmTitle="Stop turns"
      write={() => handOver(assigneeId)}
    />
  );
}

export function askBeforeEndingTurns(task, assigneeId, handOver) {
  if (task.rotation && !takesTurns(task, assigneeId))
    showOverlay(<EndTurnsDialog task={task} assigneeId={assigneeId} />);
  else handOver(assigneeId);
}

// It follows the task as it is now: someone else may move it while this is open.
export function HandOverSheet({ task: opened }) {
  const task = useListedTask(opened.groupId, opened.id).data ?? opened;
  const people = usePeople(task.groupId);
  const { run, retry, isPending, input, failure } = useWrite(
    useHandOver(task),
    { onDone: closeOverlay },
  );
  const holderId = holderOf(task);
  const canTake = holderId !== people.myId;

  function choose(assigneeId) {
    if (assigneeId === holderId) closeOverlay();
    else askBeforeEndingTurns(task, assigneeId, run);
  }

  return (
    <AssigneeSheet
      title={
        task.rotation
          ? `Pass the ${task.completion ? "next " : ""}turn to`
          : "Assign to"
      }
      subtitle={task.title}
      groupId={task.groupId}
      choices={assigneeChoices(people, [null])}
      value={holderId}
      pendingChoice={isPending ? input : undefined}
      onChoose={choose}
      footer={
        (canTake || failure) && (
          <ActionBar>
            <FailureNote failure={failure} onRetry={retry} />
            {canTake && (
              <Button
                icon="hand"
                title="I'll do it"
                onPress={() => choose(people.myId)}
              />
            )}
          </ActionBar>
        )
      }
    />
  );
}
