import assert from "node:assert/strict";
import { test } from "node:test";
import { assertInvalid } from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { oneByOne } from "../support/repeat.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn } from "../support/tasks.js";
import { pluck } from "../support/views.js";

const server = await startSuiteServer();

// `add` makes one record, and `list` reads a page that holds its records under `name`.
async function assertPaged({ name, add, list }) {
  await oneByOne(100, add);
  const full = await list();
  assert.deepEqual([full[name].length, full.nextCursor], [100, null]);

  await add(100);
  const first = await list();
  assert.deepEqual(
    pluck(first[name], "id").slice(1),
    pluck(full[name], "id").slice(0, 99),
  );

  // A record that arrives between two pages must not shift the second.
  await add(101);
  const second = await list(first.nextCursor);
  assert.deepEqual(pluck(second[name], "id"), [full[name].at(-1).id]);
  assert.equal(second.nextCursor, null);
  await assertInvalid(list("not a cursor"), "cursor");
}

const { ann, ben, group } = await makeHome(server);

test("completed tasks come 100 to a page", () =>
  assertPaged({
    name: "tasks",
    async add() {
      await earn(ann, "personal", 1);
      server.clock.advance({ days: 1 });
    },
    list: (cursor) => ann.listCompletedTasks("personal", cursor),
  }));

test("a task's completions come 100 to a page", async () => {
  const task = await addTask(ann, "personal", { repeat: "daily" });
  await assertPaged({
    name: "completions",
    async add() {
      await complete(ann, task);
      server.clock.advance({ days: 1 });
    },
    list: (cursor) => ann.listCompletions(task.id, cursor),
  });
});

test("hand-overs come 100 to a page", async () => {
  const task = await addTask(ann, group.id);
  const handOver = (index) =>
    ann.updateTask(task.id, { assigneeId: index % 2 ? null : ann.id });
  await assertPaged({
    name: "assignments",
    // The first of these changes nothing, and stands for the task's creation.
    add: handOver,
    list: (cursor) => ann.listAssignments(task.id, cursor),
  });
});

test("notices come 100 to a page, also when all share one millisecond", async (t) => {
  t.mock.method(server.clock, "now", () => new Date("2027-01-13T13:00:00Z"));
  await assertPaged({
    name: "notices",
    add: () => addTask(ann, group.id, { assigneeId: ben.id }),
    list: ben.listNotices,
  });
});
