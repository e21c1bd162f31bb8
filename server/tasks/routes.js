import { newTaskInput, taskChangesInput } from "../../rules/inputs.js";
import { cursorQuery, readSeq } from "../http/paging.js";
import { createTask, deleteTask, takeTask, updateTask } from "./commands.js";
import { listAssignments } from "./handovers.js";
import {
  listCompletedTasks,
  listTasks,
  readCompletedCursor,
  showTask,
} from "./lists.js";

export const taskRoutes = {
  "GET /spaces/:space/tasks": {
    handle: (context, { space }) => listTasks(context, space),
  },
  "GET /spaces/:space/completed": {
    query: cursorQuery(readCompletedCursor),
    handle: (context, { space, query }) =>
      listCompletedTasks(context, space, query.cursor),
  },
  "POST /spaces/:space/tasks": {
    body: newTaskInput,
    status: 201,
    handle: (context, { space, body }) => createTask(context, space, body),
  },
  "GET /tasks/:id": { handle: (context, { id }) => showTask(context, id) },
  "PATCH /tasks/:id": {
    body: taskChangesInput,
    handle: (context, { id, body }) => updateTask(context, id, body),
  },
  "DELETE /tasks/:id": { handle: (context, { id }) => deleteTask(context, id) },
  "POST /tasks/:id/claim": {
    handle: (context, { id }) => takeTask(context, id),
  },
  "GET /tasks/:id/assignments": {
    query: cursorQuery(readSeq),
    handle: (context, { id, query }) =>
      listAssignments(context, id, query.cursor),
  },
};
