import { randomUUID } from "node:crypto";
import { spaceIdOf } from "../../rules/spaces.js";
import {
  archiveTask,
  claimTask,
  editTask,
  makeTasks,
} from "../../rules/taskChanges.js";
import { viewTask } from "../../rules/taskView.js";
import { runCommand, runOnce } from "../database/command.js";
import { writeSpace } from "../spaces/access.js";
import { actionWithMembers, soloAction } from "./action.js";
import { saveNewTasks, saveTaskChanges } from "./handovers.js";
import { findTask, requireRoomForTasks, writeTask } from "./store.js";

function namesOthers({ assigneeId, rotation, everyone }, user) {
  return everyone || rotation || (assigneeId && assigneeId !== user.id);
}

async function insertTasks(command, spaceKey, input) {
  const space = await writeSpace(command, spaceKey);
  const action = namesOthers(input, command.user)
    ? await actionWithMembers(command, space)
    : soloAction(command, space);
  const tasks = makeTasks(input, action, randomUUID);
  await requireRoomForTasks(command, space, tasks.length);
  await saveNewTasks(command, tasks);
  return viewTask(tasks[0], space.today);
}

async function findEarlierTask(context, spaceKey, id) {
  const { task, space } = (await findTask(context, id)) ?? {};
  const isRepeat =
    task?.ownerId === context.user.id && spaceIdOf(task) === spaceKey;
  return isRepeat && viewTask(task, space.today);
}

export function createTask(context, spaceKey, input) {
  return runOnce(
    () =>
      runCommand(context, (command) => insertTasks(command, spaceKey, input)),
    () => findEarlierTask(context, spaceKey, input.id),
  );
}

// Applies one of the rules' changes, `(task, action) => ({ task, handover })`.
function changeTask(context, id, applyRule) {
  return runCommand(context, async (command) => {
    const { task, space } = await writeTask(command, id);
    const change = applyRule(task, await actionWithMembers(command, space));
    if (task.status === "done" && change.task.status === "open") {
      await requireRoomForTasks(command, space, 1);
    }
    await saveTaskChanges(command, [change], { leaverId: task.assigneeId });
    return viewTask(change.task, space.today);
  });
}

export function updateTask(context, id, changes) {
  return changeTask(context, id, (task, action) =>
    editTask(task, changes, action),
  );
}

export function takeTask(context, id) {
  return changeTask(context, id, claimTask);
}

export async function deleteTask(context, id) {
  await changeTask(context, id, archiveTask);
}
