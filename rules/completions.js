import { addHours } from "date-fns/addHours";
import { keep, reassign, reopenTask } from "./assignment.js";
import { UNDO_HOURS } from "./limits.js";
import { refusal } from "./refusals.js";
import { nextHolder, takesTurns } from "./rotation.js";
import { currentOccurrence, repeats } from "./schedule.js";
import { taskState } from "./taskView.js";

// A task carries the few completions that can still bear on it, so that lists never read its history.
function stillRelevant(task, completions) {
  if (completions.length === 0) return [];
  const lastDay = latestDay(completions);
  const from = currentOccurrence(task, lastDay) ?? lastDay;
  return completions
    .filter((done) => done.day === lastDay || done.occurrenceDate >= from)
    .map((done) => ({
      id: done.id,
      userId: done.userId,
      stars: done.stars,
      occurrenceDate: done.occurrenceDate,
      day: done.day,
      completedAt: new Date(done.completedAt).toISOString(),
      holderId: done.holderId,
    }));
}

function latestDay(completions) {
  return completions.reduce((last, { day }) => (day > last ? day : last), "");
}

// Answers { task, handover, completion }, or throws the refusal.
export function completeTask(task, completionId, { userId, now, today }) {
  const { occurrenceDate, obstacle } = taskState(task, today);
  if (obstacle) throw refusal(obstacle);

  const { rotation } = task;
  const assigneeId = rotation ? nextHolder(task, userId) : task.assigneeId;
  const passed = reassign(task, { assigneeId, rotation }, "turn");
  const completion = {
    id: completionId,
    taskId: task.id,
    userId,
    groupId: task.groupId,
    stars: task.stars,
    occurrenceDate: repeats(task) ? occurrenceDate : today,
    day: today,
    completedAt: now.toISOString(),
    undone: false,
    holderId: rotation ? task.assigneeId : null,
    handovers: passed.task.handovers,
  };
  const completed = {
    ...passed.task,
    status: repeats(task) ? "open" : "done",
    doneOn: repeats(task) ? null : today,
    updatedAt: completion.completedAt,
    lastDoneOn: { ...task.lastDoneOn, [userId]: today },
    recentCompletions: stillRelevant(task, [
      ...task.recentCompletions,
      completion,
    ]),
  };
  return { task: completed, handover: passed.handover, completion };
}

export function canUndo(completion, userId, now) {
  return (
    completion.userId === userId &&
    now <= addHours(completion.completedAt, UNDO_HOURS)
  );
}

function forget(task, completion, standing) {
  const others = standing.filter(({ id }) => id !== completion.id);
  const { userId } = completion;
  const own = others.filter((other) => other.userId === userId);
  return {
    ...task,
    lastDoneOn: { ...task.lastDoneOn, [userId]: latestDay(own) },
    recentCompletions: stillRelevant(task, others),
  };
}

// `standing` are the task's completions that are not undone: the latest ones, and the doer's
// previous one, are enough. Answers { task, handover, completion, turnReturned }; with
// `turnReturned`, the assignment and notice that the completion made are to be withdrawn.
export function undoCompletion({ task, completion, standing }, action) {
  const { userId, now } = action;
  if (completion.userId !== userId) throw refusal("not_your_completion");
  if (completion.undone) {
    return { ...keep(task), completion, turnReturned: false };
  }
  if (!canUndo(completion, userId, now)) throw refusal("undo_expired");

  const restored = forget(task, completion, standing);
  restored.updatedAt = now.toISOString();
  const turnReturned =
    task.handovers === completion.handovers &&
    task.assigneeId !== completion.holderId &&
    takesTurns(task, completion.holderId);
  if (turnReturned) {
    restored.assigneeId = completion.holderId;
    restored.handovers -= 1;
  }
  const reopens = task.status === "done" && task.doneOn === completion.day;
  return {
    ...(reopens ? reopenTask(restored, action) : keep(restored)),
    completion: { ...completion, undone: true },
    turnReturned,
  };
}
