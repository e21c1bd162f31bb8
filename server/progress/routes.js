import { listCelebrations, markSeen } from "./celebrations.js";
import { readProgress } from "./progress.js";

export const progressRoutes = {
  "GET /spaces/:space/progress": {
    handle: (context, { space }) => readProgress(context, space),
  },
  "GET /groups/:id/celebrations": {
    handle: (context, { id }) => listCelebrations(context, id),
  },
  "POST /groups/:id/celebrations/:key/seen": {
    handle: (context, { id, key }) => markSeen(context, id, key),
  },
};
