import { spaceIdOf } from "../rules/spaces";
import { starsEarnedBy } from "../rules/taskList";

function without(tasks, id) {
  return tasks.filter((task) => task.id !== id);
}

function replaced(tasks, saved) {
  return tasks.map((task) => (task.id === saved.id ? saved : task));
}

// Shows the answer to a write at once. The refresh that follows brings whatever else it changed.
export function createTaskCache({ queries, patch, refreshSpaces, userId }) {
  function storeTask(saved, { ticked = false } = {}) {
    patch(queries.tasks(spaceIdOf(saved)), (list) => {
      const before = list.tasks.find((task) => task.id === saved.id);
      if (saved.section === "completed")
        return { tasks: without(list.tasks, saved.id) };
      if (!before) return { tasks: [...list.tasks, saved] };
      const gained = ticked
        ? starsEarnedBy(userId, saved) - starsEarnedBy(userId, before)
        : 0;
      return {
        tasks: replaced(list.tasks, saved),
        monthStars: list.monthStars + gained,
      };
    });
    patch(queries.agenda(), ({ tasks }) => ({ tasks: replaced(tasks, saved) }));
    patch(queries.task(saved.id), () => saved);
    refreshSpaces(spaceIdOf(saved));
  }

  function dropTask(deleted) {
    for (const query of [queries.tasks(spaceIdOf(deleted)), queries.agenda()]) {
      patch(query, ({ tasks }) => ({ tasks: without(tasks, deleted.id) }));
    }
    refreshSpaces(spaceIdOf(deleted));
  }

  return { storeTask, dropTask };
}
