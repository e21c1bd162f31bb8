import { listAchievements } from "../../rules/achievements.js";
import { CHART_DAYS } from "../../rules/streak.js";
import { runCommand } from "../database/command.js";
import { inserting, query, updating, writeRecords } from "../database/sql.js";
import { holdGroup } from "../spaces/access.js";

// Achievements are worked out when someone looks, not on every tick, and only from the days since
// the last review. A review also precedes each change of members, so that "everyone" means those
// who were there, and a newcomer's place in the order tells what was earned before them.

const FACTS = `
  SELECT g.id, g."reviewedOn", s.stars, s.completed,
    (SELECT count(*)::int FROM memberships WHERE "groupId" = g.id AND active) AS "memberCount",
    ARRAY(SELECT "achievementId" FROM achievements WHERE "groupId" = g.id) AS "earnedIds",
    (
      SELECT count(*)::int FROM monthly_prizes p
      WHERE p."groupId" = g.id AND p."goalStars" IS NOT NULL AND p."goalStars" <= (
        SELECT sum(stars) FROM monthly_totals WHERE "spaceId" = g.id AND month = p.month
      )
    ) AS "goalsReached",
    (
      SELECT coalesce(json_agg(active_day), '[]') FROM (
        SELECT c.day, count(DISTINCT m."userId") FILTER (WHERE c.day >= g."reviewedOn") AS scorers
        FROM completions c
        LEFT JOIN memberships m ON m."groupId" = g.id AND m."userId" = c."userId" AND m.active
        WHERE c."spaceId" = g.id AND NOT c.undone AND c.day >= g."reviewedOn" - ${CHART_DAYS}
        GROUP BY c.day
      ) active_day
    ) AS days
  FROM groups g JOIN spaces s USING (id) WHERE g.id = ANY ($groupIds)`;

async function assess(context, groups) {
  const todays = new Map(groups.map(({ id, today }) => [id, today]));
  const rows = await query(context, FACTS, { groupIds: [...todays.keys()] });
  return rows.map(({ id, reviewedOn, earnedIds, ...facts }) => {
    const today = todays.get(id);
    const achievements = listAchievements({ ...facts, today }, earnedIds);
    return {
      achievements,
      newlyEarned: achievements
        .filter((each) => each.earned && !earnedIds.includes(each.id))
        .map((each) => ({ groupId: id, achievementId: each.id })),
      newReview: reviewedOn < today ? { id, reviewedOn: today } : null,
    };
  });
}

// Stores what locked groups have earned. Answers each one's list of achievements.
export async function reviewAchievements(command, groups) {
  const { Achievement, Group } = command.models;
  const findings = await assess(command, groups);
  const earned = findings.flatMap(({ newlyEarned }) => newlyEarned);
  const reviews = findings.flatMap(({ newReview }) => newReview ?? []);
  await writeRecords(
    command,
    inserting(Achievement, earned),
    updating(Group, reviews),
  );
  return findings.map(({ achievements }) => achievements);
}

// Takes the group's lock only when there is something to store.
export async function readAchievements(context, group) {
  const [found] = await assess(context, [group]);
  if (found && !found.newReview && found.newlyEarned.length === 0) {
    return found.achievements;
  }
  const [achievements] = await runCommand(context, async (command) =>
    reviewAchievements(command, [await holdGroup(command, group.id)]),
  );
  return achievements;
}
