import { PERSONAL_SPACE } from "../../rules/spaces.js";
import { isDueFor } from "../../rules/taskView.js";
import { closePastMonths } from "../boards/monthClose.js";
import { query } from "../database/sql.js";
import { countUnread } from "../notices/inbox.js";
import { findAgenda } from "../tasks/lists.js";
import { listMyGroups, personalSpace } from "./access.js";

function findStandings(context, spaces) {
  return query(
    context,
    `SELECT coalesce(mine.stars, 0) AS stars, board.*
     FROM unnest($ids::uuid[], $months::text[]) WITH ORDINALITY AS space (id, month, position)
     LEFT JOIN monthly_totals mine
       ON mine."spaceId" = space.id AND mine.month = space.month AND mine."userId" = $userId
     CROSS JOIN LATERAL (
       SELECT count(*)::int AS "memberCount",
         count(*) FILTER (WHERE score.stars > coalesce(mine.stars, 0))::int + 1 AS rank
       FROM month_scores(space.id, space.month) score WHERE ranked
     ) board
     ORDER BY space.position`,
    {
      ids: spaces.map(({ id }) => id),
      months: spaces.map(({ month }) => month),
      userId: context.user.id,
    },
  );
}

function countDue(agenda, userId) {
  const counts = new Map();
  for (const { groupId } of agenda.filter((task) => isDueFor(task, userId))) {
    counts.set(groupId, (counts.get(groupId) ?? 0) + 1);
  }
  return counts;
}

function presentSpace(space, standing, dueCount = 0) {
  const { id, name, emoji } = space.groupId ? space : PERSONAL_SPACE;
  return {
    id,
    name,
    emoji,
    role: space.role,
    today: space.today,
    dueCount,
    stars: standing.stars,
    rank: space.groupId ? standing.rank : null,
    memberCount: space.groupId ? standing.memberCount : 1,
  };
}

export async function listSpaces(context) {
  const groups = await listMyGroups(context);
  await closePastMonths(context, groups);
  const spaces = [personalSpace(context), ...groups];
  const [standings, agenda, unreadCount] = await Promise.all([
    findStandings(context, spaces),
    findAgenda(context, spaces),
    countUnread(context),
  ]);
  const dueCounts = countDue(agenda, context.user.id);
  return {
    spaces: spaces.map((space, index) =>
      presentSpace(space, standings[index], dueCounts.get(space.groupId)),
    ),
    unreadCount,
  };
}

export async function readAgenda(context) {
  const spaces = [personalSpace(context), ...(await listMyGroups(context))];
  return { tasks: await findAgenda(context, spaces) };
}
