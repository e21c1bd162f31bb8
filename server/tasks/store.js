import { refusal } from "../../rules/refusals.js";
import { checkRoomForTasks } from "../../rules/taskChanges.js";
import { query, queryOne } from "../database/sql.js";
import { readSpaceOfTask } from "../spaces/access.js";
import { reviseSpaceOfTask } from "../spaces/locks.js";

const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

// The record that the rules work on, for tasks selected as `t`. Sequelize keeps connections in UTC.
export const TASK_COLUMNS = `
  t.id, t."groupId", t."ownerId", t."assigneeId", t.title, t.notes, t.stars, t."dueDate", t.repeat,
  t."repeatDays", t.rotation, t.status, t."habitTemplateId", t."createdOn", t."scheduledOn",
  t."doneOn", t.handovers, t."recentCompletions", t."lastDoneOn",
  to_char(t."createdAt", ${ISO_FORMAT}) AS "createdAt",
  to_char(t."updatedAt", ${ISO_FORMAT}) AS "updatedAt"`;

export function findTask(context, id) {
  const sql = `SELECT ${TASK_COLUMNS} FROM tasks t WHERE id = $id`;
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
    `SELECT ${TASK_COLUMNS} FROM tasks t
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
