import { refusal } from "../../rules/refusals.js";
import { createEndpoints } from "../../services/api/endpoints.js";
import { createClock } from "../support/clock.js";
import { accountRoutes, publicRoutes } from "./account.js";
import { boardRoutes } from "./boards.js";
import { changeRoutes } from "./changes.js";
import { completionRoutes } from "./completions.js";
import { groupRoutes } from "./groups.js";
import { noticeRoutes } from "./notices.js";
import { progressRoutes } from "./progress.js";
import { spaceRoutes } from "./spaces.js";
import { createStore } from "./store.js";
import { taskRoutes } from "./tasks.js";

// Each handler takes a request, { store, clock, now, user, token, path, query, body, signal }.
// Nothing rolls back here, so a handler makes every check before its first change.
const ROUTES = {
  ...publicRoutes,
  ...accountRoutes,
  ...spaceRoutes,
  ...changeRoutes,
  ...groupRoutes,
  ...taskRoutes,
  ...completionRoutes,
  ...boardRoutes,
  ...progressRoutes,
  ...noticeRoutes,
};

const overTheWire = (value) => JSON.parse(JSON.stringify(value ?? null));

// The client interface without a server: the same shapes and refusals, but no rates or capacities.
export function createMemoryBackend({ clock = createClock() } = {}) {
  const store = createStore();

  function clientFor(token) {
    return createEndpoints(async (method, pattern, { body = {}, ...parts }) => {
      const route = `${method} ${pattern}`;
      const user = store.sessions.get(token);
      if (!user && !publicRoutes[route]) throw refusal("signed_out");
      const request = {
        ...parts,
        body: overTheWire(body),
        store,
        clock,
        now: clock.now(),
        user,
        token,
      };
      const answer = overTheWire(await ROUTES[route](request));
      store.polls.forEach((check) => check());
      return answer;
    });
  }

  const codeFor = (email) => store.codes.get(email.trim().toLowerCase())?.code;

  return { clientFor, codeFor, clock };
}
