import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields, assertInvalid } from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, inTurns } from "../support/tasks.js";
import { noticesOf, pluck, turnOf } from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;
const { ann, ben, cat, dev, group } = await makeHome(server, { size: 4 });

const rotate = (people, mode) => addTask(ann, group.id, inTurns(people, mode));

// Each of `doers` completes the task on a day of their own. Answers who held it each next morning.
async function holdersAfter(task, doers) {
  const holders = [];
  for (const doer of doers) {
    await complete(doer, task);
    clock.advance({ days: 1 });
    holders.push((await turnOf(ann, task)).split(",")[0]);
  }
  return holders;
}

test("a rotation starts with the first listed", async () => {
  assert.equal(
    await turnOf(ann, await rotate([cat, ann, ben])),
    "Cat, then Ann",
  );
});

test("a rotation needs a repeat, a known mode and two different people", async () => {
  await assertInvalid(rotate([ann]), "rotation");
  await assertInvalid(rotate([ann, ann]), "rotation");
  await assertInvalid(rotate([ann, ben], "random"), "rotation");
  const oneOff = { ...inTurns([ann, ben]), repeat: "none" };
  await assertInvalid(addTask(ann, group.id, oneOff), "rotation");
});

test("in order, the turn goes round the list", async () => {
  const task = await rotate([ann, ben, cat]);
  assert.deepEqual(await holdersAfter(task, [ann, ben, cat]), [
    "Ben",
    "Cat",
    "Ann",
  ]);
});

test("in order, the turn follows the holder and passes over whoever just did it", async () => {
  const task = await rotate([ann, ben, cat]);
  assert.deepEqual(await holdersAfter(task, [ben, ben, dev]), [
    "Cat",
    "Ann",
    "Ben",
  ]);
});

test("of two people, the one who was covered for keeps the turn", async () => {
  assert.deepEqual(await holdersAfter(await rotate([ann, ben]), [ben]), [
    "Ann",
  ]);
});

test("by longest ago, the turn goes to who has waited longest, and ties follow the list", async () => {
  const task = await rotate([ann, ben, cat], "longestAgo");
  const holders = await holdersAfter(task, [cat, dev, ann, ben, ann, cat]);
  assert.deepEqual(holders, ["Ann", "Ann", "Ben", "Cat", "Cat", "Ben"]);
});

test("by longest ago, an undone completion does not count", async () => {
  const task = await rotate([ann, ben, cat], "longestAgo");
  await ben.undoCompletion((await complete(ben, task)).id);
  assert.deepEqual(await holdersAfter(task, [ann]), ["Ben"]);
});

test("by longest ago, the row names who would really be next", async () => {
  const task = await rotate([ann, ben, cat], "longestAgo");
  await holdersAfter(task, [cat, ben]);
  assert.equal(await turnOf(ann, task), "Ann, then Cat");
});

test("if nobody does it, the holder keeps the turn", async () => {
  const task = await rotate([ben, ann]);
  clock.advance({ days: 5 });
  assert.equal(await turnOf(ann, task), "Ben, then Ann");
});

test("a completed turn stays under its holder that day, and shows who is next", async () => {
  const task = await rotate([ann, ben, cat]);
  await complete(ben, task);
  assert.equal(await turnOf(ann, task), "Ann, then Cat");
  clock.advance({ days: 1 });
  assert.equal(await turnOf(ann, task), "Cat, then Ann");
});

test("undo puts the turn back and withdraws its notice, also the next morning", async () => {
  const task = await rotate([ann, ben, cat]);
  const isTold = async () =>
    pluck(await noticesOf(ben), "taskId").includes(task.id);
  for (const hours of [0, 20]) {
    const { id } = await complete(ann, task);
    assert.equal(await isTold(), true);
    clock.advance({ hours });
    await ann.undoCompletion(id);
    assert.equal(await turnOf(ann, task), "Ann, then Ben");
    assert.equal(await isTold(), false);
  }
});

test("undo leaves a turn that a later completion moved", async () => {
  const task = await rotate([ann, ben, cat]);
  const { id } = await complete(ann, task);
  clock.advance({ hours: 20 });
  await complete(ben, task);
  await ann.undoCompletion(id);
  assert.equal(await turnOf(ann, task), "Ben, then Cat");
});

test("undo leaves a turn that was handed on, even if it came back", async () => {
  const task = await rotate([ann, ben, cat]);
  const { id } = await complete(ann, task);
  await ben.updateTask(task.id, { assigneeId: cat.id });
  await cat.updateTask(task.id, { assigneeId: ben.id });
  await ann.undoCompletion(id);
  assert.equal(await turnOf(ann, task), "Ben, then Cat");
});

test("reassigning within the list passes the turn, and keeps the rotation", async () => {
  const task = await rotate([ann, ben, cat]);
  await ann.updateTask(task.id, { assigneeId: cat.id });
  assert.equal(await turnOf(ann, task), "Cat, then Ann");
});

test("reassigning on the day it was done moves the next turn", async () => {
  const task = await rotate([ann, ben, cat]);
  await complete(ann, task);
  await ann.updateTask(task.id, { assigneeId: cat.id });
  assert.equal(await turnOf(ann, task), "Ann, then Cat");
  await ann.updateTask(task.id, { assigneeId: ann.id });
  clock.advance({ days: 1 });
  assert.equal(await turnOf(ann, task), "Ann, then Ben");
});

for (const [edit, changes, assigneeId] of [
  ["reassigning outside the list", { assigneeId: dev.id }, dev.id],
  ["reassigning to Anyone", { assigneeId: null }, null],
  ["taking the repeat off", { repeat: "none" }, ben.id],
  ["clearing it", { rotation: null }, ben.id],
]) {
  test(`${edit} ends the rotation`, async () => {
    const task = await rotate([ben, cat]);
    assertFields(await ann.updateTask(task.id, changes), {
      rotation: null,
      assigneeId,
      nextAssigneeId: null,
    });
  });
}

test("a changed rotation keeps a listed holder, unless another comes with it", async () => {
  const task = await rotate([ben, cat]);
  await ann.updateTask(task.id, inTurns([ann, ben, dev]));
  assert.equal(await turnOf(ann, task), "Ben, then Dev");
  await ann.updateTask(task.id, inTurns([cat, dev]));
  assert.equal(await turnOf(ann, task), "Cat, then Dev");
  await ann.updateTask(task.id, {
    ...inTurns([cat, dev, ann]),
    assigneeId: dev.id,
  });
  assert.equal(await turnOf(ann, task), "Dev, then Ann");
});
