import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields, assertRefused } from "../support/assertions.js";
import { TODAY } from "../support/clock.js";
import { makeHome } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { request } from "../support/request.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn } from "../support/tasks.js";
import { placeOf, pluck, rowOf, standings, starsOf } from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;

test("completing a one-off makes it done and earns its stars", async () => {
  const ann = await signUp(server, "Ann");
  const task = await addTask(ann, "personal", { stars: 2 });
  const id = crypto.randomUUID();
  const { status, body } = await request(
    server,
    `POST /tasks/${task.id}/completions`,
    {
      token: ann.token,
      body: { id, stars: 5, occurrenceDate: "2027-01-01" },
    },
  );
  assert.equal(status, 201);
  assertFields(body, {
    id,
    taskId: task.id,
    userId: ann.id,
    groupId: null,
    stars: 2,
    occurrenceDate: TODAY,
    undone: false,
  });
  assertFields(body.task, { status: "done", canComplete: false });
  assert.deepEqual(await rowOf(ann, task), body.task);
  await assertRefused(complete(ann, task), 409, "already_done");
  clock.advance({ days: 1 });
  await assertRefused(complete(ann, task), 409, "already_done");
  assert.equal(await starsOf(ann, "personal"), 2);
});

test("the stars go to whoever completes a task, not to its assignee", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await addTask(ann, group.id, { stars: 3 });
  await complete(ben, task);
  const row = await rowOf(ann, task);
  assert.deepEqual([row.assigneeId, row.completion.userId], [ann.id, ben.id]);
  assert.deepEqual(await standings(ann, group), ["1 Ben 3", "2 Ann 0"]);
});

test("stars are fixed at completion, and undo takes back that amount", async () => {
  const { ann, group } = await makeHome(server);
  const { id, task } = await earn(ann, group.id, 3);
  await ann.updateTask(task.id, { stars: 5 });
  assert.equal(await starsOf(ann, group.id), 3);
  await ann.undoCompletion(id);
  assert.equal(await starsOf(ann, group.id), 0);
  await complete(ann, task);
  assert.equal(await starsOf(ann, group.id), 5);
});

test("undo puts an undated one-off back on Today, also from Completed", async () => {
  const ann = await signUp(server, "Ann");
  for (const hours of [0, 20]) {
    const { id, task } = await earn(ann, "personal", 1);
    clock.advance({ hours });
    const undone = await ann.undoCompletion(id);
    assert.deepEqual([undone.undone, undone.task.status], [true, "open"]);
    assert.equal(await placeOf(ann, task), "today");
  }
});

test("only the person who completed it can undo it, admin or not", async () => {
  const { ann, ben, group } = await makeHome(server);
  const { id } = await complete(ben, await addTask(ann, group.id));
  await assertRefused(ann.undoCompletion(id), 403, "not_your_completion");
  assert.equal(await starsOf(ben, group.id), 1);
  await ben.undoCompletion(id);
  assert.equal(await starsOf(ben, group.id), 0);
});

test("undo lasts 24 elapsed hours, also over a change of the clocks", async () => {
  clock.set("2027-03-27T12:00:00Z");
  const ann = await signUp(server, "Ann");
  const first = await earn(ann, "personal", 1);
  const second = await earn(ann, "personal", 2);
  clock.advance({ hours: 23, minutes: 59, seconds: 59 });
  await ann.undoCompletion(first.id);
  clock.advance({ seconds: 2 });
  await assertRefused(ann.undoCompletion(second.id), 409, "undo_expired");
  assert.equal(await starsOf(ann, "personal"), 2);
});

test("undoing yesterday's tick leaves today's", async () => {
  const ann = await signUp(server, "Ann");
  const task = await addTask(ann, "personal", { repeat: "daily" });
  const yesterdays = await complete(ann, task);
  clock.advance({ hours: 20 });
  await complete(ann, task);
  await ann.updateTask(task.id, { repeat: "none" });
  const undone = await ann.undoCompletion(yesterdays.id);
  assert.equal(undone.task.status, "done");
  assert.equal(await placeOf(ann, task), "today 2027-01-14 ticked");
  assert.equal(await starsOf(ann, "personal"), 1);
});

test("undo takes back a deleted task's stars, and does not bring it back", async () => {
  const ann = await signUp(server, "Ann");
  const { id, taskId } = await earn(ann, "personal", 3);
  await ann.deleteTask(taskId);
  assertFields(await ann.undoCompletion(id), { undone: true, task: null });
  assertFields(await ann.listTasks("personal"), { monthStars: 0, tasks: [] });
});

test("the history is newest first, without undone ones, and says what I can undo", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await addTask(ann, group.id, { repeat: "daily", stars: 2 });
  await complete(ben, task);
  clock.advance({ days: 1 });
  await complete(ann, task);
  await ann.updateTask(task.id, { stars: 4 });
  clock.advance({ hours: 20 });
  await ann.undoCompletion((await complete(ann, task)).id);
  await complete(ben, task);

  const { completions } = await ben.listCompletions(task.id);
  assert.deepEqual(pluck(completions, "displayName"), ["Ben", "Ann", "Ben"]);
  assert.deepEqual(pluck(completions, "stars"), [4, 2, 2]);
  assert.deepEqual(pluck(completions, "canUndo"), [true, false, false]);
});
