import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { addTask } from "../support/tasks.js";
import { siteFor } from "./support/site.js";
import { eventually, letPollSettle } from "./support/waiting.js";

test("a shutdown answers waiting polls, finishes writes in flight and exits cleanly", async (t) => {
  const site = await siteFor(t);
  const server = await site.start();
  const { ann, ben, group } = await makeHome(server);
  const { cursor } = await ben.waitForChanges();
  const poll = ben.waitForChanges(cursor);
  await letPollSettle();

  await site.sql("BEGIN; LOCK tasks IN SHARE MODE");
  const write = addTask(ann, group.id);
  await eventually(async () => {
    const blocked = await site.sql(
      "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))",
    );
    assert.equal(blocked.length, 1);
  });

  const stopping = server.nextLog("stopping");
  const exitCode = server.stop("SIGTERM");
  await stopping;
  assert.deepEqual(await poll, { cursor, spaceIds: [] });
  await site.sql("COMMIT");

  const { id } = await write;
  assert.equal(await exitCode, 0);
  assert.deepEqual(await site.sql("SELECT id FROM tasks"), [{ id }]);
  await assertRefused(ann.checkHealth(), 0, "offline");
});
