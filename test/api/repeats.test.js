import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields, assertInvalid } from "../support/assertions.js";
import { TODAY } from "../support/clock.js";
import { request } from "../support/request.js";
import { startSuiteServer } from "../support/suite.js";
import { complete } from "../support/tasks.js";
import { placeOf, rowOf, starsOf } from "../support/views.js";
import { MONDAYS, soloUser } from "./soloUser.js";

const server = await startSuiteServer();
const { clock } = server;
const { ann, add, tick, assertNoTick } = await soloUser(server);

// Each test starts on Wednesday 13 January.

test("a daily task takes one tick a day, and never becomes done", async () => {
  const task = await add({ repeat: "daily", stars: 2 });
  await tick(task);
  const stars = await starsOf(ann, "personal");
  await assertNoTick(task, "already_done");
  assert.equal(await starsOf(ann, "personal"), stars);
  assertFields(await rowOf(ann, task), {
    status: "open",
    nextDate: "2027-01-14",
  });
});

test("missed days never pile up", async () => {
  const task = await add({ repeat: "daily" });
  clock.setDay("2027-01-20");
  assert.equal(await placeOf(ann, task), "today 2027-01-20");
  assert.equal(await tick(task), "2027-01-20");
  await assertNoTick(task, "already_done");
});

test("a daily task starts on its due date, and cannot be done early", async () => {
  const task = await add({ repeat: "daily", dueDate: "2027-01-14" });
  assert.equal(await placeOf(ann, task), "upcoming 2027-01-14");
  await assertNoTick(task, "not_due");
  clock.setDay("2027-01-14");
  assert.equal(await tick(task), "2027-01-14");
});

test("weekday 0 is Sunday, and saving it again keeps it so", async () => {
  const task = await add({ repeat: "weekly", repeatDays: [0] });
  const { body } = await request(server, `PATCH /tasks/${task.id}`, {
    token: ann.token,
    headers: { "Accept-Language": "de-DE" },
    body: task,
  });
  assertFields(body, { repeatDays: [0], occurrenceDate: "2027-01-17" });
});

test("a weekly task needs a weekday, also after an edit", async () => {
  await assertInvalid(add({ repeat: "weekly" }), "repeatDays");
  const [oneOff, weekly] = [await add(), await add(MONDAYS)];
  await assertInvalid(
    ann.updateTask(oneOff.id, { repeat: "weekly" }),
    "repeatDays",
  );
  await assertInvalid(
    ann.updateTask(weekly.id, { repeatDays: [] }),
    "repeatDays",
  );
});

test("a missed weekly task is overdue for its latest day only", async () => {
  const task = await add({ repeat: "weekly", repeatDays: [1, 5] });
  clock.setDay("2027-01-27");
  assert.equal(await placeOf(ann, task), "overdue 2027-01-25");
  assert.equal(await tick(task), "2027-01-25");
  assert.equal(await placeOf(ann, task), "today 2027-01-25 ticked");
  await assertNoTick(task, "already_done");
  clock.setDay("2027-01-28");
  assert.equal(await placeOf(ann, task), "upcoming 2027-01-29");
});

test("the next weekly occurrence, and only that, can be done early", async () => {
  const task = await add(MONDAYS);
  assertFields(task, { section: "upcoming", canComplete: true });
  assert.equal(await tick(task), "2027-01-18");
  assert.equal(await placeOf(ann, task), "today 2027-01-18 ticked");

  clock.setDay("2027-01-14");
  assert.equal((await rowOf(ann, task)).canComplete, false);
  await assert.rejects(complete(ann, task), { status: 409 });
  clock.setDay("2027-01-19");
  assert.equal(await placeOf(ann, task), "upcoming 2027-01-25");
  assert.equal(await tick(task), "2027-01-25");
});

test("an occurrence done early earns nothing more on its own day", async () => {
  const task = await add(MONDAYS);
  await tick(task);
  clock.setDay("2027-01-18");
  assert.equal(await placeOf(ann, task), "today 2027-01-18 ticked");
  await assertNoTick(task, "already_done");
});

test("undoing an early or a late tick puts the occurrence back where it was", async () => {
  const task = await add(MONDAYS);
  for (const [day, section] of [
    [TODAY, "upcoming"],
    ["2027-01-20", "overdue"],
  ]) {
    clock.setDay(day);
    await ann.undoCompletion((await complete(ann, task)).id);
    assert.equal(await placeOf(ann, task), `${section} 2027-01-18`);
  }
});

test("monthly from the 31st uses a short month's last day, then returns to the 31st", async () => {
  const task = await add({ repeat: "monthly", dueDate: "2027-01-31" });
  for (const day of ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]) {
    assert.equal(await placeOf(ann, task), `upcoming ${day}`);
    clock.setDay(day);
    assert.equal(await placeOf(ann, task), `today ${day}`);
    assert.equal(await tick(task), day);
    clock.advance({ days: 1 });
  }
});

test("an undated monthly task keeps the day on which it was made", async () => {
  const task = await add({ repeat: "monthly" });
  assertFields(task, { occurrenceDate: TODAY, nextDate: "2027-02-13" });
  clock.setDay("2027-02-20");
  await ann.updateTask(task.id, { title: "Pay the rent" });
  assert.equal(await placeOf(ann, task), "overdue 2027-02-13");
});

test("a start date in the past does not make a new task overdue", async () => {
  const weekly = await add({ ...MONDAYS, dueDate: "2026-12-01" });
  const monthly = await add({ repeat: "monthly", dueDate: "2026-12-05" });
  assert.equal(await placeOf(ann, weekly), "upcoming 2027-01-18");
  assert.equal(await placeOf(ann, monthly), "upcoming 2027-02-05");
});
