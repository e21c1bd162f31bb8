import { sum } from "./sum.js";

// A score is { userId, stars, ranked }, where `ranked` says that they were a member at the month's end.

export function sumStars(records) {
  return sum(records.map(({ stars }) => stars));
}

// Best first, each with its `rank` in place of `ranked`. Equal scores keep the order given.
export function rankScores(scores) {
  const members = [];
  const leavers = [];
  const bestFirst = [...scores].sort((a, b) => b.stars - a.stars);
  for (const { ranked, ...row } of bestFirst) {
    if (ranked) {
      const above = members[members.length - 1];
      row.rank = above?.stars === row.stars ? above.rank : members.length + 1;
      members.push(row);
    } else if (row.stars > 0) {
      row.rank = null;
      leavers.push(row);
    }
  }
  return [...members, ...leavers];
}
