import { nextHolder, takesTurns } from "./rotation.js";
import { currentOccurrence, nextOccurrence, repeats } from "./schedule.js";

// A move to an earlier timezone can leave a completion on a day after today. It still counts as today's.
export function completedSince(task, firstDay) {
  return task.recentCompletions.find(({ day }) => day >= firstDay) ?? null;
}

function completionOf(task, day) {
  return (
    task.recentCompletions.find(
      ({ occurrenceDate }) => occurrenceDate === day,
    ) ?? null
  );
}

function done(section, completion) {
  const { occurrenceDate } = completion;
  return { section, occurrenceDate, completion, obstacle: "already_done" };
}

function open(section, occurrenceDate, obstacle = null) {
  return { section, occurrenceDate, completion: null, obstacle };
}

function oneOffState(task, today) {
  if (task.doneOn) {
    return done("completed", completedSince(task, task.doneOn));
  }
  // While it still repeated, today's occurrence may have been completed early.
  const early = completionOf(task, today);
  if (early) return done("today", early);
  const { dueDate } = task;
  if (!dueDate || dueDate === today) return open("today", dueDate);
  return open(dueDate < today ? "overdue" : "upcoming", dueDate);
}

function repeatingState(task, today) {
  const current = currentOccurrence(task, today);
  const completion = completionOf(task, current);
  if (current === today) {
    return completion ? done("today", completion) : open("today", today);
  }
  if (current && !completion) return open("overdue", current);

  const next = nextOccurrence(task, today);
  const early = completionOf(task, next);
  if (early) return done("upcoming", early);
  return open("upcoming", next, task.repeat === "daily" ? "not_due" : null);
}

// Where a stored task stands today. `obstacle` is the refusal that a tick would get, or null.
export function taskState(task, today) {
  const completion = completedSince(task, today);
  if (completion) return done("today", completion);
  return repeats(task) ? repeatingState(task, today) : oneOffState(task, today);
}

// A completed turn stays under its holder for the rest of the day, though the task has moved on.
export function finishedHolder(task, today) {
  const holderId = completedSince(task, today)?.holderId;
  return takesTurns(task, holderId) ? holderId : null;
}

function nextAssignee(task, finishedHolderId) {
  if (!task.rotation) return null;
  return finishedHolderId ? task.assigneeId : nextHolder(task, task.assigneeId);
}

export function viewCompletion(completion, task) {
  return {
    id: completion.id,
    taskId: task.id,
    userId: completion.userId,
    groupId: task.groupId,
    stars: completion.stars,
    occurrenceDate: completion.occurrenceDate,
    completedAt: completion.completedAt,
    undone: completion.undone ?? false,
  };
}

// A stored task as the API answers it.
export function viewTask(task, today) {
  const state = taskState(task, today);
  const holderId = finishedHolder(task, today);
  return {
    id: task.id,
    spaceType: task.groupId ? "group" : "personal",
    groupId: task.groupId,
    ownerId: task.ownerId,
    assigneeId: holderId ?? task.assigneeId,
    title: task.title,
    notes: task.notes,
    stars: task.stars,
    dueDate: task.dueDate,
    repeat: task.repeat,
    repeatDays: task.repeatDays,
    rotation: task.rotation,
    status: task.status,
    habitTemplateId: task.habitTemplateId,
    createdAt: task.createdAt,
    updatedAt: task.updatedAt,
    section: state.section,
    occurrenceDate: state.occurrenceDate,
    nextDate: nextOccurrence(task, state.occurrenceDate),
    completion: state.completion && viewCompletion(state.completion, task),
    canComplete: task.status === "open" && !state.obstacle,
    nextAssigneeId: nextAssignee(task, holderId),
  };
}

// These two take a task as the API answers it.
export function isOnAgenda({ section, assigneeId }, userId) {
  return (
    assigneeId === userId && (section === "today" || section === "overdue")
  );
}

export function isDueFor(task, userId) {
  return isOnAgenda(task, userId) && !task.completion;
}
