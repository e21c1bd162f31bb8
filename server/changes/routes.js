import { cursorQuery } from "../http/paging.js";
import { readCursor } from "./cursor.js";
import { waitForChanges } from "./poll.js";

export const changeRoutes = {
  "GET /changes": {
    query: cursorQuery(readCursor),
    handle: (context, { query, request }) =>
      waitForChanges(context, query.cursor, request.res),
  },
};
