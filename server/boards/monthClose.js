import { shiftMonth } from "../../rules/days.js";
import { monthsBetween, sawMonthEnd } from "../../rules/months.js";
import { monthEndNotice } from "../../rules/notices.js";
import { runCommand } from "../database/command.js";
import { query, updating, writeRecords } from "../database/sql.js";
import { findMembersByGroup } from "../groups/members.js";
import { storeNotices } from "../notices/delivery.js";
import { listMyGroups } from "../spaces/access.js";
import { reviseSpaces } from "../spaces/locks.js";

const GIVEN_MONTHS = `json_to_recordset($months) AS given ("groupId" uuid, month text)`;

function setWinners(command, months) {
  return query(
    command,
    `SELECT result.*, result."winningStars" AS stars
     FROM ${GIVEN_MONTHS}, set_winners(given."groupId", given.month) result`,
    { months: JSON.stringify(months) },
  );
}

// Someone who joined after the month's end is not told of it.
async function announce(command, results, reason) {
  const groups = results.map(({ groupId }) => ({ id: groupId }));
  const membersByGroup = await findMembersByGroup(command, groups);
  const notices = results.flatMap((result) =>
    membersByGroup
      .get(result.groupId)
      .filter((member) => sawMonthEnd(member, result.month))
      .map(({ userId }) => monthEndNotice(userId, result, reason)),
  );
  await storeNotices(command, notices);
}

async function closeMonths(command, groups) {
  const { models, clock } = command;
  const months = groups.flatMap(({ id: groupId, openMonth, month: current }) =>
    monthsBetween(openMonth, current).map((month) => ({ groupId, month })),
  );
  await query(
    command,
    `INSERT INTO monthly_prizes ("groupId", month, "closedAt")
     SELECT "groupId", month, $now FROM ${GIVEN_MONTHS}
     ON CONFLICT ("groupId", month) DO UPDATE SET "closedAt" = excluded."closedAt"`,
    { months: JSON.stringify(months), now: clock.now() },
  );
  const opened = groups.map(({ id, month }) => ({ id, openMonth: month }));
  await writeRecords(command, updating(models.Group, opened));
  const results = await setWinners(command, months);
  const lastMonths = new Map(
    groups.map(({ id, month }) => [id, shiftMonth(month, -1)]),
  );
  const latest = results.filter(
    ({ groupId, month }) => month === lastMonths.get(groupId),
  );
  await announce(command, latest, "closed");
}

function hasPastMonthOpen({ openMonth, month }) {
  return openMonth < month;
}

export async function closePastMonths(context, groups) {
  const dueIds = groups.filter(hasPastMonthOpen).map(({ id }) => id);
  if (dueIds.length === 0) return;
  await runCommand(context, async (command) => {
    await reviseSpaces(command, dueIds);
    // Whoever held a lock first may have closed its months.
    const stillDue = (await listMyGroups(command)).filter(
      (group) => dueIds.includes(group.id) && hasPastMonthOpen(group),
    );
    if (stillDue.length > 0) await closeMonths(command, stillDue);
  });
}

// After an undo: keeps a closed month's winners in step with its board.
export async function recountMonth(command, group, month) {
  if (month >= group.openMonth) return;
  const { models, transaction } = command;
  const where = { groupId: group.id, month };
  const before = await models.MonthlyPrize.findOne({ where, transaction });
  const [after] = await setWinners(command, [where]);
  const winnersOf = ({ winnerIds }) => winnerIds.toSorted().join();
  if (winnersOf(before) !== winnersOf(after)) {
    await announce(command, [after], "recounted");
  }
}
