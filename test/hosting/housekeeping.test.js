import assert from "node:assert/strict";
import { test } from "node:test";
import { makeHome } from "../support/groups.js";
import { newEmail } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete } from "../support/tasks.js";

const server = await startSuiteServer();

async function keptAfter(duration) {
  server.clock.advance(duration);
  await Promise.all([server.sweep(), server.sweep()]);
  const { SignInCode, Session, Notice } = server.sequelize.models;
  return {
    codes: await SignInCode.count(),
    sessions: await Session.count(),
    notices: await Notice.count(),
  };
}

test("expired codes, idle sessions and old notices go, and stars stay", async () => {
  const { ann, ben, group } = await makeHome(server);
  await complete(ben, await addTask(ann, group.id, { assigneeId: ben.id }));
  await ann.requestCode({ email: newEmail() });

  assert.deepEqual(await keptAfter({ minutes: 9 }), {
    codes: 1,
    sessions: 2,
    notices: 1,
  });
  assert.equal((await keptAfter({ minutes: 2 })).codes, 0);
  assert.deepEqual(await keptAfter({ days: 89 }), {
    codes: 0,
    sessions: 2,
    notices: 1,
  });
  await ann.getProfile();
  assert.deepEqual(await keptAfter({ days: 3 }), {
    codes: 0,
    sessions: 1,
    notices: 0,
  });
  assert.equal((await ann.getLeaderboard(group.id)).allTimeStars, 1);
});

test("a rate's counter goes once its window is over", async () => {
  const { sequelize } = server;
  await sequelize.query(
    "INSERT INTO rate_limits VALUES ('over', 1, 0), ('running', 1, 9e15)",
  );
  await server.sweep();
  const [kept] = await sequelize.query("SELECT key FROM rate_limits");
  assert.deepEqual(kept, [{ key: "running" }]);
});
