import { monthName } from "./wording/dates.js";
import { counted } from "./wording/numbers.js";
import { listNames } from "./wording/people.js";

// A notice is stored as { userId, groupId, kind, reason, taskId, month, personIds, details }, and
// worded when it is read, so that it never keeps the name of an account that has been deleted.

const MAX_NAMED_WINNERS = 3;

export const NOTICE_TOGGLES = {
  assignment: "notifyAssign",
  monthEnd: "notifyMonthEnd",
};

// `changes` are one action's { task, handover }. Whoever else got tasks from it gets one notice a group.
export function handoverNotices(changes, { actorId, leaverId }) {
  const notices = new Map();
  for (const { task, handover } of changes) {
    const userId = task.assigneeId;
    if (!handover || !userId || userId === actorId) continue;
    const key = `${task.groupId} ${userId}`;
    const count = (notices.get(key)?.details.count ?? 0) + 1;
    notices.set(key, {
      userId,
      groupId: task.groupId,
      kind: "assignment",
      reason: handover,
      taskId: count === 1 ? task.id : null,
      month: null,
      personIds: [handover === "left" ? leaverId : actorId],
      details: { title: task.title, count },
    });
  }
  return [...notices.values()];
}

// `reason` is "closed", or "recounted" when an undo has changed the winners.
export function monthEndNotice(userId, result, reason) {
  const { groupId, month, winnerIds, stars, prize } = result;
  return {
    userId,
    groupId,
    kind: "monthEnd",
    reason,
    taskId: null,
    month,
    personIds: winnerIds.slice(0, MAX_NAMED_WINNERS),
    details: { count: winnerIds.length, stars, prize },
  };
}

function monthResult(names, { count, stars, prize }, month) {
  const name = monthName(month);
  if (count === 0) return `${name} ended without a winner.`;
  const score = `${counted(stars, "star")}${count > 1 ? " each" : ""}`;
  const result = `${listNames(names, count)} won ${name} with ${score}.`;
  return prize ? `${result} The prize: ${prize}` : result;
}

const WORDING = {
  assigned: ([name], { title }) => `${name} assigned you “${title}”.`,
  turn: ([name], { title }) => `${name} did “${title}”. It's your turn next.`,
  left: ([name], { title, count }) =>
    count === 1
      ? `${name} is no longer in the group, so “${title}” is now yours.`
      : `${name} is no longer in the group, so ${counted(count, "task")} are now yours.`,
  closed: monthResult,
  recounted: (...facts) =>
    `An undo changed the result. ${monthResult(...facts)}`,
};

export function noticeMessage({ reason, personIds, details, month }, nameOf) {
  const names = personIds.map((userId) => nameOf(userId));
  return WORDING[reason](names, details, month);
}
