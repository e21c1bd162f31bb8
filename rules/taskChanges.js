import { chooseHolder, keep, reassign, reopenTask } from "./assignment.js";
import { MAX_OPEN_TASKS_PER_SPACE } from "./limits.js";
import { shownName } from "./members.js";
import { invalidFields, refusal } from "./refusals.js";
import { sameRotation } from "./rotation.js";
import { repeats, sameSchedule } from "./schedule.js";
import { TASK_DEFAULTS, taskConflicts } from "./taskForm.js";
import { completedSince, finishedHolder } from "./taskView.js";

// Inputs have passed their schema. assignment.js describes `action` and what a change answers.

function withFields(task, fields) {
  const merged = { ...task, ...fields };
  const conflicts = taskConflicts(merged);
  if (conflicts) throw invalidFields(conflicts);
  if (merged.repeat !== "weekly") merged.repeatDays = [];
  return merged;
}

export function checkRoomForTasks(openCount, added) {
  if (openCount + added > MAX_OPEN_TASKS_PER_SPACE) {
    throw refusal("too_many_tasks");
  }
}

// The records to store: the task with the given id first, then any copies for Everyone.
export function makeTasks({ everyone, ...input }, action, newId) {
  const { userId, now, today, group } = action;
  const blank = {
    id: input.id,
    title: input.title,
    ...TASK_DEFAULTS,
    groupId: group?.id ?? null,
    ownerId: userId,
    assigneeId: userId,
    status: "open",
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    createdOn: today,
    scheduledOn: today,
    doneOn: null,
    handovers: 0,
    recentCompletions: [],
    lastDoneOn: {},
  };
  const task = withFields(blank, input);
  if (!everyone) return [{ ...task, ...chooseHolder(blank, input, action) }];

  if (task.rotation) {
    throw invalidFields({ rotation: "Choose Everyone or turns, not both." });
  }
  const copies = (group?.members ?? [])
    .filter((member) => member.userId !== userId)
    .map((member) => ({ ...task, id: newId(), assigneeId: member.userId }));
  return [{ ...task, assigneeId: userId }, ...copies];
}

// A field sent back as it stands must not block what taking the repeat off does to it.
function realChanges(task, { dueDate, rotation, ...changes }) {
  if (dueDate !== undefined && dueDate !== task.dueDate) {
    changes.dueDate = dueDate;
  }
  if (rotation !== undefined && !sameRotation(rotation, task.rotation)) {
    changes.rotation = rotation;
  }
  return changes;
}

function withoutRepeat(task, today) {
  const completion = completedSince(task, today);
  return {
    ...task,
    dueDate: task.dueDate && task.dueDate >= today ? task.dueDate : null,
    assigneeId: finishedHolder(task, today) ?? task.assigneeId,
    rotation: null,
    status: completion ? "done" : "open",
    doneOn: completion?.day ?? null,
  };
}

export function editTask(task, input, action) {
  const { now, today } = action;
  const changes = realChanges(task, input);
  const stopsRepeating = repeats(task) && changes.repeat === "none";
  const base = stopsRepeating ? withoutRepeat(task, today) : task;

  const edited = withFields(base, { ...changes, assigneeId: base.assigneeId });
  edited.updatedAt = now.toISOString();
  if (!sameSchedule(task, edited)) edited.scheduledOn = today;

  const holder = chooseHolder(base, changes, action);
  const assigned = reassign(edited, holder, "assigned");
  // Nobody needs telling about a task that is already done.
  if (edited.status === "done" && !repeats(edited)) return keep(assigned.task);
  if (task.status !== "done") return assigned;
  const reopened = reopenTask(assigned.task, action);
  return { ...reopened, handover: reopened.handover ?? assigned.handover };
}

export function claimTask(task, action) {
  const { userId, group } = action;
  if (task.assigneeId === userId) return keep(task);
  if (!task.assigneeId) return editTask(task, { assigneeId: userId }, action);
  const holder = group.members.find(
    (member) => member.userId === task.assigneeId,
  );
  // Only a done task can be with someone who has left.
  if (!holder) throw refusal("already_done");
  throw refusal("already_claimed", shownName(holder));
}

export function archiveTask(task, { now }) {
  return keep({ ...task, status: "archived", updatedAt: now.toISOString() });
}
