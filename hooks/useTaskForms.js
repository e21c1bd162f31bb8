import { useRef, useState } from "react";
import { useAccount } from "../context/account";
import { refusal } from "../rules/refusals";
import { checkDraft, draftOf, newDraft } from "../rules/taskDraft";
import { filterTasks } from "../rules/taskList";
import { whereSaved } from "../rules/wording/tasks";
import { goToToday, leaveTaskEditor } from "../services/navigation";
import { showToast } from "../services/toasts";
import { unlessGone } from "../services/writes";
import { setActiveSpace } from "../storage/preferences";
import { useChangesSince, useCreateOnce } from "./useRetriedSave";
import { useSavingForm } from "./useSavingForm";
import { useFilter } from "./useTaskList";

export function useNewTaskForm({ spaceId, source, habitTemplateId }) {
  const { api, queries, queryClient, storeTask, userId } = useAccount();
  const filter = useFilter(spaceId);
  const involvesCopies = useRef(false);

  const create = useCreateOnce({
    async create(task, { isRetyped }) {
      involvesCopies.current ||= Boolean(task.everyone);
      // An edit can neither make the other members' copies nor reach them.
      if (
        isRetyped &&
        involvesCopies.current &&
        (await unlessGone(api.getTask(task.id)))
      ) {
        throw refusal("saved_earlier");
      }
      return api.createTask(spaceId, { ...task, habitTemplateId });
    },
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
      const list = queryClient.getQueryData(queries.tasks(spaceId).queryKey);
      const message = whereSaved(
        task,
        filterTasks(list?.tasks ?? [task], filter, userId),
      );
      if (message) showToast(message);
    },
  });
}

export function useEditTaskForm(task) {
  const { api, storeTask } = useAccount();
  // Changes are measured from what was opened, so another member's edit to other fields survives.
  const [initial] = useState(() => draftOf(task));
  const changesIn = useChangesSince(initial);

  return useSavingForm({
    initial,
    check: checkDraft,
    async save(values) {
      const changes = changesIn(values);
      if (changes) storeTask(await api.updateTask(task.id, changes));
    },
    onSaved: leaveTaskEditor,
  });
}
