import { isOnAgenda, viewTask } from "../../rules/taskView.js";
import { query, queryOne } from "../database/sql.js";
import { ROWS_TO_READ, readDay, readSeq, toPage } from "../http/paging.js";
import { readSpace } from "../spaces/access.js";
import { VIEW_COLUMNS, readTask } from "./store.js";

// Two searches, as with an OR the planner may read all of a space's done tasks to find today's.
function currentTasks(spaceId, today) {
  const inSpace = `SELECT * FROM tasks WHERE "spaceId" = ${spaceId}`;
  return `(${inSpace} AND status = 'open'
    UNION ALL ${inSpace} AND status = 'done' AND "doneOn" >= ${today})`;
}

export async function showTask(context, id) {
  const { task, space } = await readTask(context, id);
  return viewTask(task, space.today);
}

// The tasks come as one JSON value, which parses several times quicker than their rows.
export async function listTasks(context, spaceKey) {
  const { id: spaceId, today, month } = await readSpace(context, spaceKey);
  const { tasks, monthStars } = await queryOne(
    context,
    `SELECT coalesce(json_agg(task), '[]') AS tasks, coalesce((
       SELECT stars FROM monthly_totals WHERE "spaceId" = $spaceId AND month = $month AND "userId" = $userId
     ), 0) AS "monthStars"
     FROM (SELECT ${VIEW_COLUMNS} FROM ${currentTasks("$spaceId", "$today")} t ORDER BY seq) task`,
    { spaceId, today, month, userId: context.user.id },
  );
  return {
    today,
    monthStars,
    tasks: tasks.map((task) => viewTask(task, today)),
  };
}

export function readCompletedCursor(text) {
  const [day, seq] = [readDay(text.slice(0, 10)), readSeq(text.slice(11))];
  return day && seq && { day, seq };
}

export async function listCompletedTasks(context, spaceKey, cursor) {
  const { id: spaceId, today } = await readSpace(context, spaceKey);
  const rows = await query(
    context,
    `SELECT ${VIEW_COLUMNS}, c.seq FROM tasks t
     JOIN completions c ON c."taskId" = t.id AND c.day = t."doneOn" AND NOT c.undone
     WHERE t."spaceId" = $spaceId AND t.status = 'done' AND t."doneOn" < $today
       AND t."doneOn" <= $day AND (t."doneOn" < $day OR c.seq < $seq)
     ORDER BY t."doneOn" DESC, c.seq DESC LIMIT ${ROWS_TO_READ}`,
    { spaceId, today, day: today, seq: 0, ...cursor },
  );
  const { page, nextCursor } = toPage(
    rows,
    (row) => `${row.doneOn}.${row.seq}`,
  );
  return { tasks: page.map((task) => viewTask(task, today)), nextCursor };
}

// The query only narrows the search: the rules say what is on the agenda.
export async function findAgenda(context, spaces) {
  const userId = context.user.id;
  const candidates = await query(
    context,
    `SELECT ${VIEW_COLUMNS}, space.today
     FROM unnest($ids::uuid[], $todays::date[]) WITH ORDINALITY AS space (id, today, position)
     CROSS JOIN LATERAL ${currentTasks("space.id", "space.today")} t
     WHERE t."assigneeId" = $userId OR t.rotation -> 'memberIds' ? $userId::text
     ORDER BY space.position, t.seq`,
    {
      ids: spaces.map(({ id }) => id),
      todays: spaces.map(({ today }) => today),
      userId,
    },
  );
  return candidates
    .map((task) => viewTask(task, task.today))
    .filter((task) => isOnAgenda(task, userId));
}
