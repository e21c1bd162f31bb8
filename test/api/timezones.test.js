import assert from "node:assert/strict";
import { test } from "node:test";
import { shiftDay } from "../../rules/days.js";
import { assertFields, assertRefused } from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn } from "../support/tasks.js";
import { placeOf, pluck, starsOf, winnersOf } from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;

const NEW_YORK = { timezone: "America/New_York" };
const LOS_ANGELES = { timezone: "America/Los_Angeles" };
const TOKYO = { timezone: "Asia/Tokyo" };
const DAILY = { repeat: "daily" };

test("a group's day is its own, not the server's or the member's", async () => {
  clock.set("2027-01-12T01:30:00Z");
  const { ann, group } = await makeHome(server, NEW_YORK);
  const task = await addTask(ann, group.id, {
    repeat: "weekly",
    repeatDays: [1],
  });
  assert.equal(await placeOf(ann, task), "today 2027-01-11");
  assert.equal((await complete(ann, task)).occurrenceDate, "2027-01-11");
});

test("a group's month runs to its own midnight", async () => {
  const { ann, ben, group } = await makeHome(server, NEW_YORK);
  clock.set("2027-02-01T04:56:00Z");
  await earn(ben, group.id, 3);
  assertFields(await ann.getLeaderboard(group.id), {
    month: "2027-01",
    totalStars: 3,
    winnerIds: [],
  });
  assert.deepEqual(await ann.listPrizes(group.id), { prizes: [] });

  clock.set("2027-02-01T05:00:00Z");
  assertFields(await ann.getLeaderboard(group.id), {
    month: "2027-02",
    totalStars: 0,
  });
  assert.deepEqual(await winnersOf(ann, group, "2027-01"), ["Ben"]);
});

test("travelling does not reopen a group's task", async () => {
  const { ben, group } = await makeHome(server);
  clock.set("2027-01-14T02:00:00Z");
  const task = await addTask(ben, group.id, DAILY);
  await complete(ben, task);
  await ben.updateProfile(LOS_ANGELES);
  assert.equal(await placeOf(ben, task), "today 2027-01-14 ticked");
  await assertRefused(complete(ben, task), 409, "already_done");
  assert.equal(await starsOf(ben, group.id), 1);
});

test("Personal follows the user's zone, and a day lived twice is awarded once", async () => {
  const ann = await signUp(server, "Ann");
  const task = await addTask(ann, "personal", DAILY);
  await complete(ann, task);
  clock.set("2027-01-14T02:00:00Z");
  await complete(ann, task);
  await ann.updateProfile(LOS_ANGELES);
  for (const today of ["2027-01-13", "2027-01-14"]) {
    await assertRefused(complete(ann, task), 409, "already_done");
    assertFields(await ann.listTasks("personal"), { today, monthStars: 2 });
    clock.advance({ days: 1 });
  }
});

test("a one-off done before flying west is still in one of the lists", async () => {
  clock.set("2027-01-14T02:00:00Z");
  const ann = await signUp(server, "Ann");
  const { taskId } = await earn(ann, "personal", 1);
  await ann.updateProfile(LOS_ANGELES);
  const lists = [
    await ann.listTasks("personal"),
    await ann.listCompletedTasks("personal"),
  ];
  assert.deepEqual(pluck(pluck(lists, "tasks").flat(), "id"), [taskId]);
});

test("a daily task ticked at 23:50 is open again at 07:00", async () => {
  const ann = await signUp(server, "Ann");
  const task = await addTask(ann, "personal", DAILY);
  clock.set("2027-01-13T23:50:00Z");
  await complete(ann, task);
  clock.set("2027-01-14T07:00:00Z");
  assert.equal(await placeOf(ann, task), "today 2027-01-14");
  assert.equal((await complete(ann, task)).occurrenceDate, "2027-01-14");
});

test("midnight moves with summer time and with odd offsets", async () => {
  for (const [timezone, midnight, day] of [
    ["America/New_York", "2027-03-15T04:00:00Z", "2027-03-15"],
    ["America/New_York", "2027-11-08T05:00:00Z", "2027-11-08"],
    ["Asia/Kathmandu", "2027-01-13T18:15:00Z", "2027-01-14"],
    ["Pacific/Kiritimati", "2027-12-31T10:00:00Z", "2028-01-01"],
  ]) {
    clock.set(Date.parse(midnight) - 1000);
    const ann = await signUp(server, "Ann", { timezone });
    assert.equal((await ann.listTasks("personal")).today, shiftDay(day, -1));
    clock.set(midnight);
    assert.equal((await ann.listTasks("personal")).today, day);
  }
});

test("a later change of zone moves no completion to another day or month", async () => {
  const { ann, group } = await makeHome(server);
  const spaces = [group.id, "personal"];
  clock.set("2027-01-31T22:00:00Z");
  for (const space of spaces) await earn(ann, space, 3);
  clock.setDay("2027-02-10");
  await ann.updateGroup(group.id, TOKYO);
  await ann.updateProfile(TOKYO);

  for (const space of spaces) {
    assert.equal((await ann.getLeaderboard(space, "2027-01")).totalStars, 3);
    assert.equal((await ann.getLeaderboard(space)).totalStars, 0);
    const { tasks } = await ann.listCompletedTasks(space);
    assert.equal(tasks[0].completion.occurrenceDate, "2027-01-31");
  }
});

test("a group cannot move to a zone that is in another month", async () => {
  const { ann, group } = await makeHome(server);
  for (const [moment, zone] of [
    ["2027-01-31T20:00:00Z", TOKYO],
    ["2027-02-01T02:00:00Z", NEW_YORK],
  ]) {
    clock.set(moment);
    await assertRefused(
      ann.updateGroup(group.id, { ...zone, name: "Moved" }),
      409,
      "timezone_changes_month",
    );
  }
  assert.deepEqual(await ann.getGroup(group.id), group);
  clock.set("2027-02-01T05:00:00Z");
  assertFields(await ann.updateGroup(group.id, NEW_YORK), NEW_YORK);
});
