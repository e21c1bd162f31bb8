import { canUndo } from "../../rules/completions.js";
import { viewCompletion } from "../../rules/taskView.js";
import { findPeople } from "../account/people.js";
import { findPage } from "../http/paging.js";
import { readTask } from "../tasks/store.js";

// A task has at most one completion a day, so the day both orders and pages them.
export async function listCompletions(context, taskId, cursor) {
  const { task, space } = await readTask(context, taskId);
  const { page, nextCursor } = await findPage(context.models.Completion, {
    where: { taskId, undone: false },
    column: "day",
    cursor,
  });
  const people = await findPeople(
    context,
    page.map(({ userId }) => userId),
  );
  const completions = page.map((completion) => ({
    ...viewCompletion(completion, task),
    ...people.get(completion.userId),
    canUndo: canUndo(completion, context.user.id, space.now),
  }));
  return { completions, nextCursor };
}
