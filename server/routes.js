import { accountRoutes } from "./account/routes.js";
import { authRoutes } from "./auth/routes.js";
import { boardRoutes } from "./boards/routes.js";
import { changeRoutes } from "./changes/routes.js";
import { completionRoutes } from "./completions/routes.js";
import { groupRoutes } from "./groups/routes.js";
import { noticeRoutes } from "./notices/routes.js";
import { progressRoutes } from "./progress/routes.js";
import { spaceRoutes } from "./spaces/routes.js";
import { taskRoutes } from "./tasks/routes.js";

async function checkHealth({ sequelize }) {
  await sequelize.authenticate();
  return { status: "ok" };
}

// http/apiRouter.js says what a route may declare.
export const routes = {
  ...taskRoutes,
  ...completionRoutes,
  ...boardRoutes,
  ...changeRoutes,
  ...spaceRoutes,
  ...groupRoutes,
  ...progressRoutes,
  ...noticeRoutes,
  ...accountRoutes,
  ...authRoutes,
  "GET /health": { anonymous: true, handle: checkHealth },
};
