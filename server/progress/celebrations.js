import { Op } from "sequelize";
import { dueCelebrations } from "../../rules/celebrations.js";
import { shiftMonth } from "../../rules/days.js";
import { sawMonthEnd } from "../../rules/months.js";
import { refusal } from "../../rules/refusals.js";
import { presentPerson } from "../account/people.js";
import { groupBoard } from "../boards/leaderboard.js";
import { closePastMonths } from "../boards/monthClose.js";
import { runCommand } from "../database/command.js";
import { holdGroup, readGroup } from "../spaces/access.js";
import { readAchievements, reviewAchievements } from "./achievements.js";

async function findLastMonth(context, group) {
  const month = shiftMonth(group.month, -1);
  if (!sawMonthEnd(group, month)) return null;
  const { prize, winnerIds, rows } = await groupBoard(context, group, month);
  const winners = rows.filter(({ userId }) => winnerIds.includes(userId));
  const stars = winners[0]?.stars;
  return { month, prize, stars, winners: winners.map(presentPerson) };
}

async function findDue(context, group, achievements) {
  const { models, transaction } = context;
  const sinceJoining = await models.Achievement.findAll({
    where: { groupId: group.id, seq: { [Op.gt]: group.joinedSeq } },
    raw: true,
    transaction,
  });
  const ids = sinceJoining.map(({ achievementId }) => achievementId);
  return dueCelebrations({
    thisMonth: await groupBoard(context, group, group.month),
    lastMonth: await findLastMonth(context, group),
    achievements: achievements.filter(({ id }) => ids.includes(id)),
  });
}

async function withoutSeen({ models, user, transaction }, groupId, due) {
  const seen = await models.SeenCelebration.findAll({
    where: { groupId, userId: user.id, key: due.map(({ key }) => key) },
    raw: true,
    transaction,
  });
  return due.filter(({ key }) => !seen.some((row) => row.key === key));
}

export async function listCelebrations(context, groupId) {
  const group = await readGroup(context, groupId);
  await closePastMonths(context, [group]);
  const due = await findDue(
    context,
    group,
    await readAchievements(context, group),
  );
  return { celebrations: await withoutSeen(context, groupId, due) };
}

export function markSeen(context, groupId, key) {
  return runCommand(context, async (command) => {
    const { models, user, transaction } = command;
    const group = await holdGroup(command, groupId);
    const [achievements] = await reviewAchievements(command, [group]);
    const due = await findDue(command, group, achievements);
    if (!due.some((celebration) => celebration.key === key)) {
      throw refusal("not_found");
    }
    const [sighting, first] = await models.SeenCelebration.findOrBuild({
      where: { groupId, userId: user.id, key },
      transaction,
    });
    await sighting.save({ transaction });
    return { first };
  });
}
