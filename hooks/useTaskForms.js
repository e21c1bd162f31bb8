import { useState } from "react";
import { useAccount } from "../context/account";
import {
  changedFields,
  checkDraft,
  draftOf,
  newDraft,
} from "../rules/taskDraft";
import { filterTasks } from "../rules/taskList";
import { fullDay } from "../rules/wording/dates";
import { goToToday, leaveTaskEditor } from "../services/navigation";
import { showToast } from "../services/toasts";
import { setActiveSpace } from "../storage/preferences";
import { useCreateOnce } from "./useCreateOnce";
import { useSavingForm } from "./useSavingForm";
import { useFilter } from "./useTaskList";

export function useNewTaskForm({ spaceId, source, habitTemplateId }) {
  const { api, storeTask, userId } = useAccount();
  const filter = useFilter(spaceId);
  const create = useCreateOnce({
    create: (task) => api.createTask(spaceId, { ...task, habitTemplateId }),
    update: api.updateTask,
  });

  return useSavingForm({
    initial: newDraft(source, userId),
    check: checkDraft,
    async save(values) {
      const task = await create(values);
      storeTask(task);
      return task;
    },
    onSaved(task) {
      setActiveSpace(spaceId);
      goToToday();
      // A task that lands out of sight would seem lost.
      if (filterTasks([task], filter, userId).length === 0)
        showToast("Saved. You'll find it under All.");
      else if (task.section === "upcoming")
        showToast(`Saved under Upcoming, for ${fullDay(task.occurrenceDate)}.`);
    },
  });
}

export function useEditTaskForm(task) {
  const { api, storeTask } = useAccount();
  // Changes are measured from what was opened, so another member's edit to other fields survives.
  const [initial] = useState(() => draftOf(task));

  return useSavingForm({
    initial,
    check: checkDraft,
    async save(values) {
      const changes = changedFields(initial, values);
      if (changes) storeTask(await api.updateTask(task.id, changes));
    },
    onSaved: leaveTaskEditor,
  });
}
