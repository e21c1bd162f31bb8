import { monthOf } from "../../rules/days.js";
import { rankScores, sumStars } from "../../rules/ranking.js";
import { refusal } from "../../rules/refusals.js";
import { todayIn } from "../../rules/zones.js";
import { PERSON_COLUMNS, presentPerson } from "../account/people.js";
import { queryOne } from "../database/sql.js";
import { findStreak } from "../progress/streak.js";
import { readSpace } from "../spaces/access.js";
import { closePastMonths } from "./monthClose.js";

export async function groupBoard(context, group, month) {
  const board = await queryOne(
    context,
    `SELECT s.stars AS "allTimeStars", p.prize, p."goalStars", p."winnerIds", (
       SELECT json_agg(score) FROM (
         SELECT ${PERSON_COLUMNS}, m.stars, m.completed, m.ranked
         FROM month_scores($groupId, $month) m JOIN users u ON u.id = m."userId" ORDER BY m.seq
       ) score
     ) AS scores
     FROM spaces s LEFT JOIN monthly_prizes p ON p."groupId" = s.id AND p.month = $month
     WHERE s.id = $groupId`,
    { groupId: group.id, month },
  );
  // The group may have been deleted since it was read.
  if (!board?.scores) throw refusal("not_found");
  const scores = board.scores.map((score) => {
    const { stars, completed, ranked } = score;
    return Object.assign(presentPerson(score), { stars, completed, ranked });
  });
  return {
    month,
    firstMonth: group.firstMonth,
    currentMonth: group.month,
    totalStars: sumStars(scores),
    allTimeStars: board.allTimeStars,
    prize: board.prize,
    goalStars: board.goalStars,
    winnerIds: board.winnerIds ?? [],
    rows: rankScores(scores),
  };
}

async function personalBoard(context, space, month) {
  const totals = await queryOne(
    context,
    `SELECT (SELECT "createdAt" FROM users WHERE id = $spaceId), min(month) AS "firstScoredMonth",
       coalesce(sum(stars), 0)::int AS "allTimeStars",
       coalesce(sum(stars) FILTER (WHERE month = $month), 0)::int AS "totalStars"
     FROM monthly_totals WHERE "spaceId" = $spaceId`,
    { spaceId: space.id, month },
  );
  // After a change of timezone, any of the three can be the earliest.
  const signUpMonth = monthOf(todayIn(space.timezone, totals.createdAt));
  const starts = [signUpMonth, space.month, totals.firstScoredMonth];
  return {
    month,
    firstMonth: starts.filter(Boolean).sort()[0],
    currentMonth: space.month,
    totalStars: totals.totalStars,
    allTimeStars: totals.allTimeStars,
    streak: await findStreak(context, space),
  };
}

export async function readLeaderboard(context, spaceKey, chosenMonth) {
  const space = await readSpace(context, spaceKey);
  const month = chosenMonth ?? space.month;
  if (!space.groupId) return personalBoard(context, space, month);
  await closePastMonths(context, [space]);
  return groupBoard(context, space, month);
}
