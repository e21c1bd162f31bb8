import { checkInput, taskChangesInput } from "./inputs.js";
import { TASK_DEFAULTS, taskConflicts } from "./taskForm.js";
import { holderOf } from "./taskList.js";

// A draft is what the editor holds: a task's own fields, with one more choice of assignee.
export const EVERYONE = "everyone";

const CONTENT = ["title", "notes", "stars", "dueDate", "repeat", "repeatDays"];

function contentOf(source) {
  return Object.fromEntries(CONTENT.map((name) => [name, source[name]]));
}

// `source` is the habit or task to start from, if any.
export function newDraft(source, myId) {
  return {
    ...contentOf({ ...TASK_DEFAULTS, title: "", ...source }),
    assigneeId: myId,
    rotation: null,
  };
}

export function draftOf(task) {
  return {
    ...contentOf(task),
    assigneeId: holderOf(task),
    rotation: task.rotation,
  };
}

export function checkDraft(draft) {
  const everyone = draft.assigneeId === EVERYONE;
  // The editor keeps weekdays and turns while they are hidden, in case the repeat is switched back.
  const task = {
    ...draft,
    repeatDays: draft.repeat === "weekly" ? draft.repeatDays : [],
    rotation: draft.repeat === "none" ? null : draft.rotation,
  };
  if (everyone || task.rotation) delete task.assigneeId;

  const { values, fields } = checkInput(taskChangesInput, task);
  const conflicts = taskConflicts(task);
  if (fields || conflicts) return { fields: { ...fields, ...conflicts } };
  return {
    values: everyone && !task.rotation ? { ...values, everyone } : values,
  };
}

// Null when nothing differs.
export function changedFields(before, after) {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
  );
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}
