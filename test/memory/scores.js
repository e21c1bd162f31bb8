import { rankScores, sumStars } from "../../rules/ranking.js";
import { presentPerson } from "./store.js";

// A space's standing completions that match every field of `where`.
export function completionsIn(store, space, where = {}) {
  const wanted = Object.entries({ ...where, undone: false });
  return store.completions.filter(
    (completion) =>
      space.holds(completion) &&
      wanted.every(([field, value]) => completion[field] === value),
  );
}

export function starsIn(store, space, where) {
  return sumStars(completionsIn(store, space, where));
}

// Each of `spans` runs from the month of a joining up to, but not including, the month of its leaving.
export function coversEndOf(month, spans) {
  return spans.some(
    ({ from, until }) => from <= month && (!until || month < until),
  );
}

export function rowsOf(store, space, month) {
  const scores = space.group.memberships.map(({ userId, spans }) => {
    const own = completionsIn(store, space, { month, userId });
    return {
      ...presentPerson(store, userId),
      stars: sumStars(own),
      completed: own.length,
      ranked: coversEndOf(month, spans),
    };
  });
  return rankScores(scores);
}

export function resultOf(store, space, month) {
  const best = rowsOf(store, space, month).filter(
    ({ rank, stars }) => rank === 1 && stars > 0,
  );
  return {
    winnerIds: best.map(({ userId }) => userId),
    stars: best[0]?.stars ?? 0,
  };
}
