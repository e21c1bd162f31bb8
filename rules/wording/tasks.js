import { dayDistance } from "../days.js";
import { WEEKDAY_NAMES, dayFrom, fullDay } from "./dates.js";
import { counted, dotted } from "./numbers.js";
import { nameAsSubject, nameInSentence } from "./people.js";

// `people` is { myId, find(userId) }.

export const REPEAT_NAMES = {
  none: "None",
  daily: "Daily",
  weekly: "Weekly",
  monthly: "Monthly",
};

const NAMED_WEEKS = {
  12345: "Weekdays",
  "06": "Weekends",
  "0123456": "Every day",
};

export function repeatLabel({ repeat, repeatDays }) {
  if (repeat !== "weekly") return REPEAT_NAMES[repeat];
  const days = repeatDays.map((day) => WEEKDAY_NAMES[day].slice(0, 3));
  return NAMED_WEEKS[repeatDays.join("")] ?? `Every ${days.join(", ")}`;
}

export function dueLabel({ section, occurrenceDate, repeat }, today) {
  if (section === "overdue")
    return `${counted(dayDistance(occurrenceDate, today), "day")} late`;
  if (section === "upcoming") return dayFrom(today, occurrenceDate);
  if (repeat !== "none") return null;
  return occurrenceDate ? "Due today" : "Any time";
}

export function turnLabel(
  { assigneeId, nextAssigneeId, completion },
  { myId, find },
) {
  const next = nameInSentence(find(nextAssigneeId), myId);
  if (completion) return `Next: ${next}`;
  const whose =
    assigneeId === myId ? "Your" : `${find(assigneeId).displayName}'s`;
  return `${whose} turn, then ${next}`;
}

export function doneLabel({ completion, assigneeId }, { myId, find }) {
  if (completion.userId === assigneeId) return "Done";
  return `Done by ${nameInSentence(find(completion.userId), myId)}`;
}

// Two members can share an initial and a colour.
function assigneeLabel({ assigneeId }, { myId, find }) {
  return assigneeId ? nameAsSubject(find(assigneeId), myId) : "Anyone";
}

export function taskCaption(task, today, people) {
  return dotted(
    task.completion ? doneLabel(task, people) : dueLabel(task, today),
    task.rotation && turnLabel(task, people),
    task.repeat !== "none" && repeatLabel(task),
    task.groupId &&
      !task.rotation &&
      !task.completion &&
      assigneeLabel(task, people),
  );
}

const MAX_NAMED_TURNS = 5;

export function rotationSentence(
  { mode, memberIds },
  holderId,
  { myId, find },
) {
  const start = Math.max(0, memberIds.indexOf(holderId));
  const [first, ...others] = [
    ...memberIds.slice(start),
    ...memberIds.slice(0, start),
  ].map(find);
  const opening = `${nameAsSubject(first, myId)} ${first.userId === myId ? "go" : "goes"} first`;
  if (mode === "longestAgo") {
    return `${opening}. Each time it's done, the turn goes to whoever has gone longest without doing it.`;
  }
  const names = others
    .slice(0, MAX_NAMED_TURNS)
    .map((person) => nameInSentence(person, myId));
  if (others.length > names.length) names.push("the rest");
  return `${opening}, then ${names.join(", then ")}. The turn moves on each time it's done.`;
}

export function handOverSentence({ reason, by, to }, myId) {
  const receiver = to ? nameInSentence(to, myId) : "anyone";
  if (reason === "turn") return `The turn passed to ${receiver}`;
  if (reason === "left") return `Passed to ${receiver} when a member left`;
  const giver = nameAsSubject(by, myId);
  if (!to) return `${giver} left it for anyone`;
  return by.userId === to.userId
    ? `${giver} took it on`
    : `${giver} assigned it to ${receiver}`;
}

const ROWS_IN_SIGHT = 5;

// A new task that lands out of sight would seem lost. Null where it is plain to see.
export function whereSaved(task, shownTasks) {
  if (!shownTasks.some(({ id }) => id === task.id))
    return "Saved. You'll find it under All.";
  if (task.section === "upcoming")
    return `Saved under Upcoming, for ${fullDay(task.occurrenceDate)}.`;
  const isFarDown =
    task.section === "today" && shownTasks.length > ROWS_IN_SIGHT;
  return isFarDown ? "Saved at the end of Today." : null;
}
