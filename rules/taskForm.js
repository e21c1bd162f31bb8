export const TASK_DEFAULTS = {
  notes: "",
  stars: 1,
  dueDate: null,
  repeat: "none",
  repeatDays: [],
  rotation: null,
  habitTemplateId: null,
};

// Faults that only show across fields, so an edit is judged on the whole task. Null when there are none.
export function taskConflicts({ repeat, repeatDays, rotation }) {
  if (repeat === "weekly" && repeatDays.length === 0) {
    return { repeatDays: "Choose at least one weekday." };
  }
  if (rotation && repeat === "none") {
    return { rotation: "Only a repeating task can be taken in turns." };
  }
  return null;
}
