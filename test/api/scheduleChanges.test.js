import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields } from "../support/assertions.js";
import { TODAY } from "../support/clock.js";
import { startSuiteServer } from "../support/suite.js";
import { complete } from "../support/tasks.js";
import { placeOf } from "../support/views.js";
import { MONDAYS, soloUser } from "./soloUser.js";

const server = await startSuiteServer();
const { clock } = server;
const { ann, add, tick, assertNoTick } = await soloUser(server);

// Each test starts on Wednesday 13 January.

test("a changed schedule starts afresh, and an unchanged one does not", async () => {
  const task = await add(MONDAYS);
  clock.setDay("2027-01-21");
  await ann.updateTask(task.id, { ...MONDAYS, dueDate: null, stars: 3 });
  assert.equal(await placeOf(ann, task), "overdue 2027-01-18");
  await ann.updateTask(task.id, { repeatDays: [2] });
  assert.equal(await placeOf(ann, task), "upcoming 2027-01-26");
});

test("no change of schedule allows a second tick on one day", async () => {
  const task = await add(MONDAYS);
  await tick(task);
  for (const changes of [
    { repeatDays: [3] },
    { repeat: "daily" },
    { repeat: "monthly", dueDate: "2027-01-20" },
    { repeat: "none" },
  ]) {
    await ann.updateTask(task.id, changes);
    await assertNoTick(task, "already_done");
  }
});

test("a weekly task done early and then made daily is due on the days between", async () => {
  const task = await add(MONDAYS);
  await tick(task);
  await ann.updateTask(task.id, { repeat: "daily" });
  for (const day of ["2027-01-14", "2027-01-15", "2027-01-16", "2027-01-17"]) {
    clock.setDay(day);
    assert.equal(await tick(task), day);
  }
  clock.setDay("2027-01-18");
  await assertNoTick(task, "already_done");
});

test("giving a done one-off a repeat opens it again", async () => {
  const task = await add();
  await tick(task);
  clock.setDay("2027-01-15");
  assert.equal(
    (await ann.updateTask(task.id, { repeat: "daily" })).status,
    "open",
  );
  assert.equal(await placeOf(ann, task), "today 2027-01-15");
});

test("taking the repeat off clears a past start date, and keeps a future one", async () => {
  const started = await add({ repeat: "daily", dueDate: TODAY });
  const waiting = await add({ repeat: "daily", dueDate: "2027-02-01" });
  await tick(started);
  clock.setDay("2027-01-14");
  const stop = (task) => ann.updateTask(task.id, { repeat: "none" });
  assertFields(await stop(started), {
    dueDate: null,
    status: "open",
    section: "today",
    canComplete: true,
  });
  assertFields(await stop(waiting), {
    dueDate: "2027-02-01",
    section: "upcoming",
  });
});

test("taking the repeat off a task completed today makes it done, until an undo", async () => {
  const task = await add({ repeat: "daily" });
  const completion = await complete(ann, task);
  assert.equal(
    (await ann.updateTask(task.id, { repeat: "none" })).status,
    "done",
  );
  assert.equal((await ann.undoCompletion(completion.id)).task.status, "open");
});
