import { groupInput } from "../support/groups.js";
import { newEmail } from "../support/people.js";
import { times } from "../support/repeat.js";
import { request } from "../support/request.js";

export const CALLERS = ["signedOut", "outsider", "removed", "member", "admin"];

// The status that each of the callers gets.
const anyone = (status) => times(5, () => status);
const signedIn = (status) => [401, status, status, status, status];
const members = (status) => [401, 404, 404, status, status];
const admins = (status) => [401, 404, 404, 403, status];

const newId = () => ({ id: crypto.randomUUID() });

async function mailedCode({ server }) {
  const email = newEmail();
  await server.clientFor(null).requestCode({ email });
  return { email, code: await server.codeFor(email) };
}

// Every route, with its statuses and, where it takes one, a good body for a scene.
export const ROUTES = {
  "GET /health": [anyone(200)],
  "POST /auth/code": [anyone(204), () => ({ email: newEmail() })],
  "POST /auth/session": [anyone(200), mailedCode],
  "DELETE /auth/session": [signedIn(204)],
  "GET /me": [signedIn(200)],
  "PATCH /me": [signedIn(200), () => ({ displayName: "Renamed" })],
  "DELETE /me": [[401, 409, 204, 204, 409]],

  "GET /spaces": [signedIn(200)],
  "GET /agenda": [signedIn(200)],
  "GET /changes": [signedIn(200)],
  "GET /timezones": [signedIn(200)],

  "POST /groups": [signedIn(201), () => groupInput()],
  "GET /invites/:code": [[401, 200, 404, 200, 200]],
  "POST /groups/join": [
    [401, 200, 404, 409, 409],
    ({ ids }) => ({ code: ids.code }),
  ],
  "GET /groups/:id": [members(200)],
  "PATCH /groups/:id": [admins(200), () => ({ name: "The Loft" })],
  "DELETE /groups/:id": [admins(204)],
  "PATCH /groups/:id/members/:userId": [admins(200), () => ({ role: "admin" })],
  "DELETE /groups/:id/members/:userId": [admins(204)],

  "GET /spaces/:space/tasks": [members(200)],
  "GET /spaces/:space/completed": [members(200)],
  "POST /spaces/:space/tasks": [
    members(201),
    () => ({ ...newId(), title: "Dust", everyone: true }),
  ],
  "GET /tasks/:id": [members(200)],
  "PATCH /tasks/:id": [members(200), () => ({ stars: 5 })],
  "DELETE /tasks/:id": [members(204)],
  "POST /tasks/:id/claim": [members(200)],
  "POST /tasks/:id/completions": [members(201), newId],
  "POST /completions/:id/undo": [[401, 404, 404, 200, 403]],
  "GET /tasks/:id/completions": [members(200)],
  "GET /tasks/:id/assignments": [members(200)],

  "GET /spaces/:space/leaderboard": [members(200)],
  "GET /spaces/:space/progress": [members(200)],
  "GET /groups/:id/prizes": [members(200)],
  "PUT /groups/:id/prizes/:month": [
    admins(200),
    () => ({ prize: "Cinema", goalStars: 1 }),
  ],
  "GET /groups/:id/celebrations": [members(200)],
  "POST /groups/:id/celebrations/:key/seen": [members(200)],

  "GET /notices": [signedIn(200)],
  "POST /notices/read": [
    [401, 404, 404, 204, 404],
    ({ ids }) => ({ upToId: ids.notice }),
  ],
};

// Gives each of a route's parameters the name that it has in a scene's `ids`.
export function nameParameters(route) {
  return route.replace(/(\w+)s\/:id/, "$1s/:$1").replace(":space", ":group");
}

export async function callRoute(scene, route, person, otherIds) {
  const ids = { ...scene.ids, ...otherIds };
  const filled = nameParameters(route).replace(
    /:(\w+)/g,
    (_, name) => ids[name],
  );
  const body = await ROUTES[route][1]?.(scene);
  return request(scene.server, filled, { token: person?.token, body });
}
