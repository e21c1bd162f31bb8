import { refusal } from "../../rules/refusals.js";
import { checkRoomForTasks } from "../../rules/taskChanges.js";
import { query, queryOne } from "../database/sql.js";
import { MY_GROUP_OF_TASK, spaceOfTask } from "../spaces/access.js";
import { reviseSpaceOfTask } from "../spaces/locks.js";

const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

// For tasks selected as `t`. Sequelize keeps its connections in UTC.
const SHARED_COLUMNS = `
  t.id, t."groupId", t."ownerId", t."assigneeId", t.title, t.notes, t.stars, t."dueDate", t.repeat,
  t."repeatDays", t.rotation, t.status, t."habitTemplateId", t."createdOn", t."scheduledOn",
  t."doneOn", t."recentCompletions",
  to_char(t."createdAt", ${ISO_FORMAT}) AS "createdAt",
  to_char(t."updatedAt", ${ISO_FORMAT}) AS "updatedAt"`;

// The whole record, which a change needs, and the part of it that viewTask needs.
const TASK_COLUMNS = `${SHARED_COLUMNS}, t.handovers, t."lastDoneOn"`;
export const VIEW_COLUMNS = `${SHARED_COLUMNS},
  CASE WHEN t.rotation IS NOT NULL THEN t."lastDoneOn" END AS "lastDoneOn"`;

// Answers { task, space }, or nothing if there is no such task that the caller may see.
export async function findTask(context, id) {
  const found = await queryOne(
    context,
    `SELECT to_json(t) AS task, ${MY_GROUP_OF_TASK}
     FROM (SELECT ${TASK_COLUMNS} FROM tasks t WHERE id = $id) t`,
    { id, userId: context.user.id },
  );
  const space = found && spaceOfTask(context, found);
  return space && { task: found.task, space };
}

export async function readTaskEvenIfDeleted(context, id) {
  const found = await findTask(context, id);
  if (!found) throw refusal("not_found");
  return found;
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
