import { noticesReadInput } from "../../rules/inputs.js";
import { cursorQuery, readSeq } from "../http/paging.js";
import { listNotices, markRead } from "./inbox.js";

export const noticeRoutes = {
  "GET /notices": {
    query: cursorQuery(readSeq),
    handle: (context, { query }) => listNotices(context, query.cursor),
  },
  "POST /notices/read": {
    body: noticesReadInput,
    handle: (context, { body }) => markRead(context, body.upToId),
  },
};
