import { lastSevenDays } from "../../rules/streak.js";
import { sum } from "../../rules/sum.js";
import { PERSON_COLUMNS, presentPerson } from "../account/people.js";
import { query } from "../database/sql.js";
import { findMembers } from "../groups/members.js";
import { readSpace } from "../spaces/access.js";
import { readAchievements } from "./achievements.js";
import { findStreak } from "./streak.js";

const RECENT_COUNT = 20;

// Answers a function from a user's id to their stars on each of `days`.
async function findDailyStars(context, space, days) {
  const rows = await query(
    context,
    `SELECT "userId", day, sum(stars)::int AS stars FROM completions
     WHERE "spaceId" = $spaceId AND NOT undone AND day >= $firstDay GROUP BY "userId", day`,
    { spaceId: space.id, firstDay: days[0] },
  );
  const sums = new Map(rows.map((row) => [row.userId + row.day, row.stars]));
  return (userId) => days.map((day) => sums.get(userId + day) ?? 0);
}

async function findRecent(context, space) {
  const rows = await query(
    context,
    `SELECT c.id, c."taskId", c.stars, c."completedAt", t.title, t.status, ${PERSON_COLUMNS}
     FROM (
       SELECT * FROM completions WHERE "spaceId" = $spaceId AND NOT undone
       ORDER BY day DESC, seq DESC LIMIT ${RECENT_COUNT}
     ) c
     JOIN tasks t ON t.id = c."taskId" JOIN users u ON u.id = c."userId"
     ORDER BY c."completedAt" DESC, c.seq DESC`,
    { spaceId: space.id },
  );
  return rows.map((row) => ({
    id: row.id,
    taskId: row.status === "archived" ? null : row.taskId,
    title: row.title,
    ...presentPerson(row),
    stars: row.stars,
    completedAt: row.completedAt,
  }));
}

async function personalProgress(context, space, starsOf) {
  const where = { id: space.id };
  return {
    stars: starsOf(space.id),
    streak: await findStreak(context, space),
    allTimeStars: await context.models.Space.sum("stars", { where }),
  };
}

async function groupProgress(context, group, starsOf) {
  const weekTotal = ({ stars }) => sum(stars);
  const members = (await findMembers(context, group))
    .map((member) => ({
      ...presentPerson(member),
      stars: starsOf(member.userId),
    }))
    .sort((a, b) => weekTotal(b) - weekTotal(a));
  return {
    members,
    recent: await findRecent(context, group),
    achievements: await readAchievements(context, group),
  };
}

export async function readProgress(context, spaceKey) {
  const space = await readSpace(context, spaceKey);
  const days = lastSevenDays(space.today);
  const starsOf = await findDailyStars(context, space, days);
  const describe = space.groupId ? groupProgress : personalProgress;
  return { days, ...(await describe(context, space, starsOf)) };
}
