import {
  newTaskInput,
  parseInput,
  taskChangesInput,
} from "../../rules/inputs.js";
import { handoverNotices } from "../../rules/notices.js";
import { refusal } from "../../rules/refusals.js";
import {
  archiveTask,
  claimTask,
  editTask,
  makeTasks,
} from "../../rules/taskChanges.js";
import { viewTask } from "../../rules/taskView.js";
import { actionIn, openSpace, openTask } from "./access.js";
import { touch } from "./changes.js";
import { addNotice } from "./notices.js";
import { completionsIn, starsIn } from "./scores.js";
import { findById, newId, pageOf, presentPerson } from "./store.js";

// Stores what the rules made of one action: its tasks, and the record and notice of each hand-over.
export function saveChanges(
  request,
  space,
  changes,
  { leaverId, completionId } = {},
) {
  const { store, user, now } = request;
  for (const { task, handover } of changes) {
    Object.assign(findById(store.tasks, task.id), task);
    if (!handover) continue;
    store.assignments.push({
      id: newId(),
      taskId: task.id,
      reason: handover,
      assignedAt: now,
      byId: user.id,
      toId: task.assigneeId,
      completionId,
    });
  }
  for (const notice of handoverNotices(changes, {
    actorId: user.id,
    leaverId,
  })) {
    addNotice(request, { ...notice, completionId });
  }
  touch(space.record);
}

function viewTasksIn(store, space) {
  return store.tasks
    .filter((task) => space.holds(task) && task.status !== "archived")
    .map((task) => viewTask(task, space.today));
}

export function currentTasks(store, space) {
  return viewTasksIn(store, space).filter(
    ({ section }) => section !== "completed",
  );
}

function changeTask(request, rule) {
  const { task, space } = openTask(request);
  saveChanges(request, space, [rule(task, actionIn(space, request))], {
    leaverId: task.assigneeId,
  });
  return viewTask(task, space.today);
}

export const taskRoutes = {
  "GET /spaces/:space/tasks"(request) {
    const { store, user } = request;
    const space = openSpace(request);
    return {
      today: space.today,
      monthStars: starsIn(store, space, {
        month: space.month,
        userId: user.id,
      }),
      tasks: currentTasks(store, space),
    };
  },

  "GET /spaces/:space/completed"(request) {
    const { store, query } = request;
    const space = openSpace(request);
    const done = viewTasksIn(store, space).filter(
      ({ section }) => section === "completed",
    );
    const inOrderDone = completionsIn(store, space).flatMap(({ id }) =>
      done.filter((task) => task.completion.id === id),
    );
    return pageOf("tasks", inOrderDone, query.cursor, (task) => task);
  },

  "POST /spaces/:space/tasks"(request) {
    const { store, user, body } = request;
    const input = parseInput(newTaskInput, body);
    const space = openSpace(request);
    const earlier = findById(store.tasks, input.id);
    if (earlier) {
      if (earlier.ownerId !== user.id || !space.holds(earlier))
        throw refusal("id_taken");
      return viewTask(earlier, space.today);
    }
    const tasks = makeTasks(input, actionIn(space, request), newId);
    store.tasks.push(...tasks);
    const handover = space.group && "assigned";
    saveChanges(
      request,
      space,
      tasks.map((task) => ({ task, handover })),
    );
    return viewTask(tasks[0], space.today);
  },

  "GET /tasks/:id"(request) {
    const { task, space } = openTask(request);
    return viewTask(task, space.today);
  },

  "PATCH /tasks/:id"(request) {
    const changes = parseInput(taskChangesInput, request.body);
    return changeTask(request, (task, action) =>
      editTask(task, changes, action),
    );
  },

  "DELETE /tasks/:id"(request) {
    changeTask(request, archiveTask);
  },

  "POST /tasks/:id/claim": (request) => changeTask(request, claimTask),

  "GET /tasks/:id/assignments"(request) {
    const { store, query } = request;
    const { task } = openTask(request);
    const records = store.assignments.filter(
      ({ taskId }) => taskId === task.id,
    );
    return pageOf(
      "assignments",
      records,
      query.cursor,
      ({ id, reason, assignedAt, byId, toId }) => ({
        id,
        reason,
        assignedAt,
        by: presentPerson(store, byId),
        to: toId && presentPerson(store, toId),
      }),
    );
  },
};
