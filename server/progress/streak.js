import { streakOf } from "../../rules/streak.js";
import { query } from "../database/sql.js";

// Walks back from the latest day with a completion and stops at the first gap, reading no older history.
export async function findStreak(context, { id, today }) {
  const standing = `completions WHERE "spaceId" = $id AND NOT undone`;
  const run = await query(
    context,
    `WITH RECURSIVE run AS (
       (SELECT day FROM ${standing} AND day <= $today ORDER BY day DESC LIMIT 1)
       UNION ALL
       SELECT earlier.day FROM run, LATERAL (
         SELECT day FROM ${standing} AND day = run.day - 1 LIMIT 1
       ) earlier
     )
     SELECT day FROM run`,
    { id, today },
  );
  return streakOf(
    run.map(({ day }) => day),
    today,
  );
}
