import assert from "node:assert/strict";
import { test } from "node:test";
import { makeHome } from "../support/groups.js";
import { pluck } from "../support/views.js";
import { siteFor } from "./support/site.js";
import { SIZES } from "./support/sizes.js";
import { assertTotalsMatchCompletions, summarise } from "./support/stored.js";

// Without end: assigns a task to someone else, then completes it.
function* writesFor(group, assigneeId) {
  for (;;) {
    const task = { id: crypto.randomUUID(), title: "Sweep", assigneeId };
    yield (client) => client.createTask(group.id, task);
    const completion = { id: crypto.randomUUID() };
    yield (client) => client.completeTask(task.id, completion);
  }
}

// Like the app, a writer sends the same write again until it is confirmed.
function createWriter(person, writes) {
  let write = writes.next().value;
  return async (server) => {
    const { id } = await write(server.as(person));
    write = writes.next().value;
    return id;
  };
}

test(`killed ${SIZES.kills} times mid-write, it keeps confirmed writes and saves retried ones once`, async (t) => {
  const site = await siteFor(t);
  let server = await site.start();
  const { people, group } = await makeHome(server, { size: 4 });
  const writers = people.map((person, index) =>
    createWriter(person, writesFor(group, people.at(index - 1).id)),
  );
  const confirmed = [];

  for (let kill = 0; kill < SIZES.kills; kill += 1) {
    const fatalCount = confirmed.length + 10 + kill;
    const writeUntilCutOff = async (write) => {
      for (;;) {
        if (confirmed.push(await write(server)) === fatalCount)
          server.stop("SIGKILL");
      }
    };
    await Promise.all(
      writers.map((write) =>
        assert.rejects(writeUntilCutOff(write), { code: "offline" }),
      ),
    );
    server = await site.start();
    for (const retry of writers) confirmed.push(await retry(server));
  }

  const stored = await site.sql(
    "SELECT id FROM tasks UNION ALL SELECT id FROM completions",
  );
  assert.deepEqual(pluck(stored, "id").sort(), confirmed.sort());
  const { tasks } = await summarise(site, ["tasks"], "count(*)");
  assert.deepEqual(
    await summarise(site, ["assignments", "notices"], 'count("taskId")'),
    {
      assignments: tasks,
      notices: tasks,
    },
  );
  await assertTotalsMatchCompletions(site);
});
