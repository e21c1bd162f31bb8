import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { request } from "../support/request.js";
import { startSuiteServer } from "../support/suite.js";
import { earn } from "../support/tasks.js";
import { CALLERS, ROUTES, callRoute, nameParameters } from "./routeTable.js";
import { makeCast, makeScene } from "./scene.js";

const server = await startSuiteServer();
const ENDS_A_SESSION = ["DELETE /auth/session", "DELETE /me"];

let scene = await makeScene(server, await makeCast(server));
const elsewhere = await makeScene(server, await makeCast(server));
const notFound = await request(server, "GET /nothing-here", scene.cast.admin);

function stateOfScene() {
  const {
    cast: { admin, member },
    ids,
  } = scene;
  return Promise.all([
    admin.getGroup(ids.group),
    admin.listTasks(ids.group),
    admin.getLeaderboard(ids.group),
    member.listCelebrations(ids.group),
    member.listNotices(),
  ]);
}

function assertNothingLeaks(answer, caller) {
  const { [caller]: _self, ...others } = scene.cast;
  const hidden = Object.values(others).flatMap(({ email, pushToken }) => [
    email,
    pushToken,
  ]);
  if (!["member", "admin"].includes(caller))
    hidden.push(scene.secret, scene.ids.task);
  const text = JSON.stringify(answer.body);
  assert.deepEqual(
    hidden.filter((detail) => text.includes(detail)),
    [],
  );
}

// For each kind of id, those that the scene's admin must not be able to tell apart.
async function strangeIds() {
  const personal = await earn(scene.cast.member, "personal", 1);
  const unknown = [crypto.randomUUID(), "not-an-id"];
  return {
    group: [
      elsewhere.ids.group,
      scene.cast.member.id,
      scene.cast.admin.id,
      ...unknown,
    ],
    task: [elsewhere.ids.task, personal.taskId, ...unknown],
    completion: [elsewhere.ids.completion, personal.id, ...unknown],
    userId: [elsewhere.ids.userId, scene.cast.removed.id, ...unknown],
  };
}

test("every route of the server has a row in the table", () => {
  assert.deepEqual(Object.keys(ROUTES).sort(), [...server.routes].sort());
});

for (const [route, [statuses]] of Object.entries(ROUTES)) {
  describe(route, () => {
    for (const [index, caller] of CALLERS.entries()) {
      test(`${caller} gets ${statuses[index]}`, async () => {
        const isWrite = !route.startsWith("GET");
        const before = isWrite && (await stateOfScene());
        const answer = await callRoute(scene, route, scene.cast[caller]);
        assertNothingLeaks(answer, caller);

        if (isWrite && answer.status < 400) {
          const cast = ENDS_A_SESSION.includes(route)
            ? await makeCast(server)
            : scene.cast;
          scene = await makeScene(server, cast);
        } else if (isWrite) {
          assert.deepEqual(await stateOfScene(), before);
        }
        assert.equal(answer.status, statuses[index]);
        if (answer.status === 404 && !/invites|join/.test(route)) {
          assert.deepEqual(answer.body, notFound.body);
        }
      });
    }

    for (const [, name] of nameParameters(route).matchAll(
      /:(group|task|completion|userId)/g,
    )) {
      test(`a ${name} from another space is answered like one that does not exist`, async () => {
        for (const id of (await strangeIds())[name]) {
          const { status, body } = await callRoute(
            scene,
            route,
            scene.cast.admin,
            { [name]: id },
          );
          assert.deepEqual([status, body], [404, notFound.body]);
        }
      });
    }
  });
}

test("Personal is not a group", async () => {
  for (const route of server.routes.filter((name) =>
    name.includes("/groups/:id"),
  )) {
    const { status } = await callRoute(scene, route, scene.cast.admin, {
      group: "personal",
    });
    assert.equal(status, 404, route);
  }
});
