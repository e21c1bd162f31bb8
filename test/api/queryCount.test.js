import assert from "node:assert/strict";
import { test } from "node:test";
import { START } from "../support/clock.js";
import { makeGroup } from "../support/groups.js";
import { signUp, signUpAll } from "../support/people.js";
import { oneByOne } from "../support/repeat.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn, inTurns } from "../support/tasks.js";
import { ROUTES, callRoute } from "./routeTable.js";
import { makeCast, makeScene } from "./scene.js";

const server = await startSuiteServer();

let queries = 0;
server.sequelize.addHook("beforeQuery", () => {
  queries += 1;
});

// These change who may do what, so they run last, in this order.
const LAST_CALLERS = {
  "POST /groups": "admin",
  "POST /groups/join": "outsider",
  "DELETE /tasks/:id": "member",
  "DELETE /groups/:id/members/:userId": "admin",
  "DELETE /me": "member",
  "DELETE /groups/:id": "admin",
  "DELETE /auth/session": "admin",
};

// Adds a member, a group, and some of every kind of row that a route reads or moves.
async function grow({ cast: { admin, member, bystander }, ids }) {
  const newcomer = await signUp(server, "Newcomer");
  await newcomer.joinGroup({ code: ids.code });
  await earn(newcomer, ids.group, 1);
  await earn(member, "personal", 1);
  await member.updateTask(ids.task, {
    assigneeId: newcomer.id,
    repeat: "daily",
  });
  await complete(newcomer, { id: ids.task });
  await member.updateTask(ids.task, { assigneeId: null });

  const other = await makeGroup(admin, [member, bystander]);
  for (const space of [ids.group, other.id]) {
    await addTask(admin, space, { everyone: true });
    await addTask(admin, space, inTurns([bystander, member, admin]));
  }
  server.clock.advance({ days: 1 });
}

async function queriesPerRoute(size) {
  server.clock.set(START);
  const scene = await makeScene(server, await makeCast(server));
  const { cast, ids } = scene;
  await oneByOne(size, () => grow(scene));
  ids.completion = (await earn(cast.member, ids.group, 1)).id;
  // A session's first use in a while costs a write of its own.
  await Promise.all(Object.values(cast).map((person) => person.getProfile()));

  const harmless = Object.entries(ROUTES)
    .filter(([route]) => !LAST_CALLERS[route])
    .map(([route, [statuses]]) => [
      route,
      statuses.at(-2) < 400 ? "member" : "admin",
    ]);
  const counts = {};
  for (const [route, caller] of [
    ...harmless,
    ...Object.entries(LAST_CALLERS),
  ]) {
    counts[route] = await countQueries(async () => {
      const { status } = await callRoute(scene, route, cast[caller]);
      assert.ok(status < 400, `${route} answered ${status}`);
    });
  }
  return counts;
}

async function countQueries(act) {
  const before = queries;
  await act();
  return queries - before;
}

test("no route makes more queries for more rows, members or groups", async () => {
  const small = await queriesPerRoute(1);
  assert.ok(small["GET /spaces"] > 0);
  assert.deepEqual(await queriesPerRoute(5), small);
});

test("closing more months of more groups takes no more queries", async () => {
  async function queriesToClose(groups, day) {
    server.clock.set(START);
    const [ann, ben] = await signUpAll(server, "Ann", "Ben");
    await oneByOne(groups, async () =>
      earn(ben, (await makeGroup(ann, [ben])).id, 1),
    );
    server.clock.setDay(day);
    return countQueries(ann.listSpaces);
  }
  assert.equal(
    await queriesToClose(6, "2027-04-01"),
    await queriesToClose(2, "2027-02-01"),
  );
});
