import { monthsBetween } from "../../rules/months.js";
import { monthEndNotice } from "../../rules/notices.js";
import { activeMembers } from "./access.js";
import { touch } from "./changes.js";
import { addNotice } from "./notices.js";
import { coversEndOf, resultOf } from "./scores.js";
import { newId } from "./store.js";

// The month's stored prize, or a blank one.
export function prizeOf(group, month) {
  return (
    group.prizes.get(month) ?? {
      id: newId(),
      groupId: group.id,
      month,
      prize: null,
      goalStars: null,
      winnerIds: [],
      closedAt: null,
    }
  );
}

export function updatePrize(group, month, changes) {
  const prize = { ...prizeOf(group, month), ...changes };
  group.prizes.set(month, prize);
  touch(group);
  return prize;
}

function announce(request, space, month, reason) {
  const result = {
    ...prizeOf(space.group, month),
    ...resultOf(request.store, space, month),
  };
  for (const { userId, spans } of activeMembers(space.group)) {
    if (!coversEndOf(month, spans)) continue;
    addNotice(request, monthEndNotice(userId, result, reason));
  }
}

export function closePastMonths(request, space) {
  const { group } = space;
  const unclosed = monthsBetween(group.firstMonth, space.month).filter(
    (month) => !prizeOf(group, month).closedAt,
  );
  for (const month of unclosed) {
    const { winnerIds } = resultOf(request.store, space, month);
    updatePrize(group, month, { winnerIds, closedAt: request.now });
  }
  if (unclosed.length > 0) announce(request, space, unclosed.at(-1), "closed");
}

export function recountMonth(request, space, month) {
  const prize = prizeOf(space.group, month);
  const { winnerIds } = resultOf(request.store, space, month);
  if (!prize.closedAt || winnerIds.join() === prize.winnerIds.join()) return;
  updatePrize(space.group, month, { winnerIds });
  announce(request, space, month, "recounted");
}
