import { completeTask, undoCompletion } from "../../rules/completions.js";
import { monthOf } from "../../rules/days.js";
import { refusal } from "../../rules/refusals.js";
import { viewCompletion, viewTask } from "../../rules/taskView.js";
import { recountMonth } from "../boards/monthClose.js";
import { runCommand, runOnce } from "../database/command.js";
import { query } from "../database/sql.js";
import { reviseSpaceOfTask } from "../spaces/locks.js";
import { actionWithMembers, soloAction } from "../tasks/action.js";
import {
  saveCompletion,
  saveTaskChanges,
  withdrawHandover,
} from "../tasks/handovers.js";
import { readTaskEvenIfDeleted, writeTask } from "../tasks/store.js";

function presentOutcome({ completion, task }, { today }) {
  return {
    ...viewCompletion(completion, task),
    task: task.status === "archived" ? null : viewTask(task, today),
  };
}

async function insertCompletion(command, taskId, completionId) {
  const { task, space } = await writeTask(command, taskId);
  const change = completeTask(task, completionId, soloAction(command, space));
  await saveCompletion(command, change);
  return presentOutcome(change, space);
}

async function findEarlierCompletion(context, taskId, id) {
  const completion = await context.models.Completion.findOne({
    where: { id, taskId, userId: context.user.id },
    raw: true,
  });
  if (!completion) return null;
  const { task, space } = await readTaskEvenIfDeleted(context, taskId);
  return presentOutcome({ completion, task }, space);
}

export function complete(context, taskId, id) {
  return runOnce(
    () =>
      runCommand(context, (command) => insertCompletion(command, taskId, id)),
    () => findEarlierCompletion(context, taskId, id),
  );
}

async function readCompletion({ models, transaction }, id) {
  const options = { raw: true, transaction };
  const completion = await models.Completion.findByPk(id, options);
  if (!completion) throw refusal("not_found");
  return completion;
}

// All that an undo needs of a task's history: its latest occurrences, and the doer's latest days.
function findStanding(command, { taskId, userId }) {
  const standing = `SELECT * FROM completions WHERE "taskId" = $taskId AND NOT undone`;
  return query(
    command,
    `(${standing} ORDER BY "occurrenceDate" DESC LIMIT 50)
     UNION (${standing} AND "userId" = $userId ORDER BY day DESC LIMIT 2)`,
    { taskId, userId },
  );
}

export function undo(context, id) {
  return runCommand(context, async (command) => {
    const { models, transaction } = command;
    const { taskId } = await readCompletion(command, id);
    await reviseSpaceOfTask(command, taskId);
    const { task, space } = await readTaskEvenIfDeleted(command, taskId);
    // Read again, as another undo may have held the lock first.
    const completion = await readCompletion(command, id);
    const change = undoCompletion(
      { task, completion, standing: await findStanding(command, completion) },
      await actionWithMembers(command, space),
    );
    if (completion.undone) return presentOutcome(change, space);

    await models.Completion.update(
      { undone: true },
      { where: { id }, transaction },
    );
    await saveTaskChanges(command, [change], { leaverId: task.assigneeId });
    if (change.turnReturned) await withdrawHandover(command, completion);
    if (space.groupId)
      await recountMonth(command, space, monthOf(completion.day));
    return presentOutcome(change, space);
  });
}
