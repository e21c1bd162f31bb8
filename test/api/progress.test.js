import assert from "node:assert/strict";
import { test } from "node:test";
import { shiftDay } from "../../rules/days.js";
import { assertFields } from "../support/assertions.js";
import { leave, makeHome } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { oneByOne, times } from "../support/repeat.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn } from "../support/tasks.js";
import { pluck } from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;

async function streakOf(person) {
  const { streak } = await person.getProgress("personal");
  assert.equal((await person.getLeaderboard("personal")).streak, streak);
  return streak;
}

test("Personal shows my last seven days, today last, and my all-time stars", async () => {
  const ann = await signUp(server, "Ann");
  for (const [day, stars] of [
    ["2027-01-26", 5],
    ["2027-01-27", 1],
    ["2027-01-31", 7],
    ["2027-02-02", 2],
  ]) {
    clock.setDay(day);
    await earn(ann, "personal", stars);
  }
  assert.deepEqual(await ann.getProgress("personal"), {
    days: times(7, (index) => shiftDay("2027-01-27", index)),
    stars: [1, 0, 0, 0, 7, 0, 2],
    streak: 1,
    allTimeStars: 15,
  });
});

test("a streak runs over a month's end, lasts through the next day, then ends", async () => {
  clock.setDay("2027-01-25");
  const ann = await signUp(server, "Ann");
  assert.equal(await streakOf(ann), 0);
  for (let days = 1; days <= 10; days += 1) {
    await earn(ann, "personal", 6);
    assert.equal(await streakOf(ann), days);
    clock.advance({ days: 1 });
  }
  assert.equal(await streakOf(ann), 10);
  clock.advance({ days: 1 });
  assert.equal(await streakOf(ann), 0);
});

test("neither a group's completion nor an undone one feeds the streak", async () => {
  const { ann, group } = await makeHome(server);
  await earn(ann, group.id, 1);
  await ann.undoCompletion((await earn(ann, "personal", 1)).id);
  assert.equal(await streakOf(ann), 0);
});

test("an early tick counts on the day it was made", async () => {
  const ann = await signUp(server, "Ann");
  await complete(
    ann,
    await addTask(ann, "personal", {
      repeat: "monthly",
      dueDate: "2027-02-01",
    }),
  );
  assertFields(await ann.getProgress("personal"), {
    stars: [0, 0, 0, 0, 0, 0, 1],
    streak: 1,
  });
});

test("a group shows each active member's week, best first, on the group's days", async () => {
  const { ann, ben, dev, group } = await makeHome(server, {
    size: 4,
    timezone: "Asia/Tokyo",
  });
  await earn(ann, group.id, 2);
  await earn(dev, group.id, 5);
  await leave(dev, group);
  clock.set("2027-01-13T16:00:00Z");
  await earn(ben, group.id, 3);

  const { days, members } = await ann.getProgress(group.id);
  assert.equal(days.at(-1), "2027-01-14");
  assert.deepEqual(
    members.map(({ displayName, stars }) => `${displayName} ${stars}`),
    ["Ben 0,0,0,0,0,0,3", "Ann 0,0,0,0,0,2,0", "Cat 0,0,0,0,0,0,0"],
  );
});

test("recent activity is the last 20 standing completions, deleted tasks included", async () => {
  const { ann, ben, group } = await makeHome(server);
  const completions = await oneByOne(22, async (index) =>
    complete(ben, await addTask(ann, group.id, { title: `Job ${index}` })),
  );
  await ben.undoCompletion(completions[21].id);
  await ann.deleteTask(completions[20].taskId);

  const { recent } = await ann.getProgress(group.id);
  assert.deepEqual(
    pluck(recent, "title"),
    times(20, (index) => `Job ${20 - index}`),
  );
  assertFields(recent[0], { taskId: null, displayName: "Ben", stars: 1 });
  assert.equal(recent[1].taskId, completions[19].taskId);
});

test("achievements follow the group's combined stars", async () => {
  const { ann, ben, group } = await makeHome(server);
  const achievements = async () =>
    (await ann.getProgress(group.id)).achievements;
  assert.ok((await achievements()).length >= 6);
  assert.ok(
    (await achievements()).every(
      ({ earned, progress }) => !earned && progress === 0,
    ),
  );

  await earn(ann, group.id, 50);
  await ann.undoCompletion((await earn(ann, group.id, 5)).id);
  await earn(ben, group.id, 49);
  const close = (await achievements()).find(
    ({ target, progress }) => target === 100 && progress === 99,
  );
  const hundredStars = async () =>
    (await achievements()).find(({ id }) => id === close.id);
  assert.equal(close.earned, false);

  await earn(ben, group.id, 5);
  assertFields(await hundredStars(), { earned: true, progress: 100 });
});
