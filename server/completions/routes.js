import { newCompletionInput } from "../../rules/inputs.js";
import { cursorQuery, readDay } from "../http/paging.js";
import { complete, undo } from "./commands.js";
import { listCompletions } from "./history.js";

export const completionRoutes = {
  "POST /tasks/:id/completions": {
    body: newCompletionInput,
    status: 201,
    handle: (context, { id, body }) => complete(context, id, body.id),
  },
  "GET /tasks/:id/completions": {
    query: cursorQuery(readDay),
    handle: (context, { id, query }) =>
      listCompletions(context, id, query.cursor),
  },
  "POST /completions/:id/undo": {
    handle: (context, { id }) => undo(context, id),
  },
};
