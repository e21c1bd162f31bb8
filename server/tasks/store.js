import { refusal } from "../../rules/refusals.js";
import { checkRoomForTasks } from "../../rules/taskChanges.js";
import { columnList, query, queryOne } from "../database/sql.js";
import { readSpaceOfTask } from "../spaces/access.js";
import { reviseSpaceOfTask } from "../spaces/locks.js";

// The columns of the record that the rules work on, for tasks selected as `t`.
export function taskColumns({ models }) {
  return columnList(Object.keys(models.Task.getAttributes()), "t");
}

export function findTask(context, id) {
  const sql = `SELECT ${taskColumns(context)} FROM tasks t WHERE id = $id`;
  return queryOne(context, sql, { id });
}

// These answer { task, space }, or refuse.
export async function readTaskEvenIfDeleted(context, id) {
  const task = await findTask(context, id);
  if (!task) throw refusal("not_found");
  return { task, space: await readSpaceOfTask(context, task) };
}

export async function readTask(context, id) {
  const found = await readTaskEvenIfDeleted(context, id);
  if (found.task.status === "archived") throw refusal("not_found");
  return found;
}

export async function writeTask(command, id) {
  await reviseSpaceOfTask(command, id);
  return readTask(command, id);
}

export function findTasksInvolving(context, groupIds, userId) {
  return query(
    context,
    `SELECT ${taskColumns(context)} FROM tasks t
     WHERE "spaceId" = ANY ($groupIds) AND status = 'open'
       AND ("assigneeId" = $userId OR rotation -> 'memberIds' ? $userId::text)
     ORDER BY seq`,
    { groupIds, userId },
  );
}

export async function requireRoomForTasks(context, space, added) {
  const { count } = await queryOne(
    context,
    `SELECT count(*)::int FROM tasks WHERE "spaceId" = $spaceId AND status = 'open'`,
    { spaceId: space.id },
  );
  checkRoomForTasks(count, added);
}
