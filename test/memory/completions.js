import {
  canUndo,
  completeTask,
  undoCompletion,
} from "../../rules/completions.js";
import { newCompletionInput, parseInput } from "../../rules/inputs.js";
import { refusal } from "../../rules/refusals.js";
import { viewCompletion, viewTask } from "../../rules/taskView.js";
import { actionIn, openTask, spaceHolding } from "./access.js";
import { recountMonth } from "./months.js";
import { recordAchievements } from "./progress.js";
import { completionsIn } from "./scores.js";
import { discard, findById, found, pageOf, presentPerson } from "./store.js";
import { saveChanges } from "./tasks.js";

function presentWithTask(request, completion) {
  const { today } = spaceHolding(request, completion);
  const task = findById(request.store.tasks, completion.taskId);
  return {
    ...viewCompletion(completion, task),
    task: task.status === "archived" ? null : viewTask(task, today),
  };
}

export const completionRoutes = {
  "POST /tasks/:id/completions"(request) {
    const { store, user, path, body } = request;
    const { id } = parseInput(newCompletionInput, body);
    const earlier = findById(store.completions, id);
    if (earlier?.userId === user.id && earlier.taskId === path.id)
      return presentWithTask(request, earlier);
    const { task, space } = openTask(request);
    if (earlier) throw refusal("id_taken");

    const { completion, ...change } = completeTask(
      task,
      id,
      actionIn(space, request),
    );
    store.completions.push({ ...completion, month: space.month });
    saveChanges(request, space, [change], { completionId: id });
    if (space.group) recordAchievements(request, space);
    return presentWithTask(request, completion);
  },

  "POST /completions/:id/undo"(request) {
    const { store, path } = request;
    const completion = found(findById(store.completions, path.id));
    const space = spaceHolding(request, completion);
    const task = findById(store.tasks, completion.taskId);
    const standing = completionsIn(store, space, { taskId: task.id });
    const change = undoCompletion(
      { task, completion, standing },
      actionIn(space, request),
    );

    completion.undone = true;
    saveChanges(request, space, [change], { leaverId: task.assigneeId });
    if (change.turnReturned) {
      discard(
        store,
        ["assignments", "notices"],
        ({ completionId }) => completionId === completion.id,
      );
    }
    if (space.group) recountMonth(request, space, completion.month);
    return presentWithTask(request, completion);
  },

  "GET /tasks/:id/completions"(request) {
    const { store, user, now, query } = request;
    const { task, space } = openTask(request);
    const standing = completionsIn(store, space, { taskId: task.id });
    return pageOf("completions", standing, query.cursor, (completion) => ({
      ...viewCompletion(completion, task),
      ...presentPerson(store, completion.userId),
      canUndo: canUndo(completion, user.id, now),
    }));
  },
};
