// Everything that a member could be shown now, whether or not they have seen it.
// - `thisMonth` is { month, goalStars, prize, totalStars }.
// - `lastMonth` is { month, prize, stars, winners }, or null if they joined after its end.
// - `achievements` are those earned since they joined.
export function dueCelebrations({ thisMonth, lastMonth, achievements }) {
  const due = [];
  if (lastMonth?.winners.length > 0) {
    const { month, prize, stars, winners } = lastMonth;
    const key = `winners-${month}`;
    due.push({ key, kind: "winners", month, prize, stars, winners });
  }
  const { month, goalStars, prize, totalStars } = thisMonth;
  if (goalStars && totalStars >= goalStars) {
    due.push({ key: `goal-${month}`, kind: "goal", month, goalStars, prize });
  }
  for (const { id, emoji, title, description } of achievements) {
    const key = `achievement-${id}`;
    due.push({ key, kind: "achievement", emoji, title, description });
  }
  return due;
}
