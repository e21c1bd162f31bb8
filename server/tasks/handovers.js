import { handoverNotices } from "../../rules/notices.js";
import { findPeople } from "../account/people.js";
import { inserting, updating, writeRecords } from "../database/sql.js";
import { findPage } from "../http/paging.js";
import { storeNotices } from "../notices/delivery.js";
import { readTask } from "./store.js";

// `changes` are { task, handover }. `cause` names the leaver or the completion behind them, if any.
async function writeWithHandovers(command, writes, changes, cause = {}) {
  const { models, user } = command;
  const { leaverId, completionId = null } = cause;
  const assignments = changes
    .filter(({ handover }) => handover)
    .map(({ task, handover }) => ({
      taskId: task.id,
      byId: user.id,
      toId: task.assigneeId,
      reason: handover,
      completionId,
      assignedAt: task.updatedAt,
    }));
  await writeRecords(
    command,
    ...writes,
    inserting(models.Assignment, assignments),
  );
  const notices = handoverNotices(changes, { actorId: user.id, leaverId });
  await storeNotices(
    command,
    notices.map((notice) => ({ completionId, ...notice })),
  );
}

export function saveNewTasks(command, tasks) {
  const changes = tasks.map((task) => ({
    task,
    handover: task.groupId ? "assigned" : null,
  }));
  const writes = [inserting(command.models.Task, tasks)];
  return writeWithHandovers(command, writes, changes);
}

export function saveTaskChanges(command, changes, cause) {
  const tasks = changes.map(({ task }) => task);
  const writes = [updating(command.models.Task, tasks)];
  return writeWithHandovers(command, writes, changes, cause);
}

export function saveCompletion(command, { completion, ...change }) {
  const { Completion, Task } = command.models;
  const writes = [
    inserting(Completion, [completion]),
    updating(Task, [change.task]),
  ];
  return writeWithHandovers(command, writes, [change], {
    completionId: completion.id,
  });
}

export async function withdrawHandover({ models, transaction }, completion) {
  const { id: completionId, taskId, groupId } = completion;
  await models.Assignment.destroy({
    where: { taskId, completionId },
    transaction,
  });
  await models.Notice.destroy({
    where: { groupId, completionId },
    transaction,
  });
}

export async function listAssignments(context, taskId, cursor) {
  await readTask(context, taskId);
  const { page, nextCursor } = await findPage(context.models.Assignment, {
    where: { taskId },
    column: "seq",
    cursor,
  });
  const people = await findPeople(
    context,
    page.flatMap(({ byId, toId }) => [byId, toId]),
  );
  const assignments = page.map(({ id, reason, assignedAt, byId, toId }) => ({
    id,
    reason,
    assignedAt,
    by: people.get(byId),
    to: people.get(toId) ?? null,
  }));
  return { assignments, nextCursor };
}
