import { heirOf } from "./members.js";
import { invalidFields } from "./refusals.js";
import { dropFromRotation, sameRotation, takesTurns } from "./rotation.js";

// A change to a task takes an `action`, { userId, now, today, group }: who acts, when and where.
// `group` is { id, createdBy, members }, or null in Personal. The change answers { task, handover },
// where `handover` says why the task changed hands ("assigned", "turn" or "left"), or is null.

export function keep(task) {
  return { task, handover: null };
}

// Undo compares the count of `handovers` to tell whether a turn has moved again.
export function reassign(task, { assigneeId, rotation }, reason) {
  if (assigneeId === task.assigneeId) return keep({ ...task, rotation });
  return {
    task: { ...task, assigneeId, rotation, handovers: task.handovers + 1 },
    handover: reason,
  };
}

function canHold(assigneeId, { userId, group }) {
  if (!assigneeId || assigneeId === userId) return true;
  return Boolean(group?.members.some((member) => member.userId === assigneeId));
}

function checkPeople({ assigneeId, rotation }, action) {
  if (rotation?.memberIds.some((userId) => !canHold(userId, action))) {
    throw invalidFields({
      rotation: "Only members of the group can take turns.",
    });
  }
  if (!canHold(assigneeId, action)) {
    throw invalidFields({ assigneeId: "Choose a member of the group." });
  }
}

// The { assigneeId, rotation } that a task has after `changes`.
export function chooseHolder(task, changes, action) {
  checkPeople(changes, action);
  if (!action.group) return { assigneeId: action.userId, rotation: null };

  const { assigneeId = task.assigneeId, rotation = task.rotation } = changes;
  if (!rotation) return { assigneeId, rotation };
  const fromTheTop = { assigneeId: rotation.memberIds[0], rotation };
  if (!task.rotation) return fromTheTop;
  if (rotation.memberIds.includes(assigneeId)) return { assigneeId, rotation };
  if (assigneeId === task.assigneeId) return fromTheTop;
  if (sameRotation(rotation, task.rotation)) {
    return { assigneeId, rotation: null };
  }
  throw invalidFields({ assigneeId: "Choose someone who takes turns." });
}

// What becomes of an open task when `leaverId` leaves its group.
export function releaseTask(task, leaverId, { group, now }) {
  const rotates = takesTurns(task, leaverId);
  if (!rotates && task.assigneeId !== leaverId) return keep(task);
  const holder = rotates
    ? dropFromRotation(task, leaverId)
    : { assigneeId: heirOf(group, leaverId).userId, rotation: null };
  return reassign({ ...task, updatedAt: now.toISOString() }, holder, "left");
}

// A done task keeps an assignee who has left, so opening it again may have to pass it on.
export function reopenTask(task, action) {
  const opened = { ...task, status: "open", doneOn: null };
  return canHold(task.assigneeId, action)
    ? keep(opened)
    : releaseTask(opened, task.assigneeId, action);
}
