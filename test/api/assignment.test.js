import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  assertInvalid,
  assertRefused,
} from "../support/assertions.js";
import { leave, makeHome } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, inTurns } from "../support/tasks.js";
import { placeOf, pluck, rowOf, titlesIn } from "../support/views.js";

const server = await startSuiteServer();

async function handOvers(person, task) {
  const { assignments } = await person.listAssignments(task.id);
  return assignments.map(
    ({ reason, by, to }) =>
      `${reason}: ${by.displayName} to ${to?.displayName ?? "Anyone"}`,
  );
}

test("a task is its maker's by default, and any member may reassign or delete it", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await addTask(ann, group.id);
  assert.equal(task.assigneeId, ann.id);
  await ben.updateTask(task.id, { assigneeId: ben.id });
  assertFields(await rowOf(ann, task), { ownerId: ann.id, assigneeId: ben.id });
  await ben.deleteTask(task.id);
  assert.equal(await placeOf(ann, task), "unlisted");
});

test("only active members can be assigned or take turns", async () => {
  const { ann, ben, group } = await makeHome(server);
  const outsider = await signUp(server, "Olive");
  const task = await addTask(ann, group.id);
  await leave(ben, group);
  for (const person of [ben, outsider, { id: crypto.randomUUID() }]) {
    const attempts = {
      assigneeId: { assigneeId: person.id },
      rotation: inTurns([ann, person]),
    };
    for (const [field, fields] of Object.entries(attempts)) {
      await assertInvalid(addTask(ann, group.id, fields), field);
      await assertInvalid(ann.updateTask(task.id, fields), field);
    }
  }
  assert.deepEqual((await ann.listTasks(group.id)).tasks, [task]);
});

test("a personal task cannot be given to someone else", async () => {
  const { ann, ben } = await makeHome(server);
  await assertInvalid(
    addTask(ann, "personal", { assigneeId: ben.id }),
    "assigneeId",
  );
  await assertInvalid(
    addTask(ann, "personal", inTurns([ann, ben])),
    "rotation",
  );
});

test("a task for Anyone goes to whoever takes it, and the next is told who did", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await addTask(ann, group.id, { assigneeId: null });
  assert.equal(task.assigneeId, null);
  assert.equal((await ben.claimTask(task.id)).assigneeId, ben.id);
  await assertRefused(ann.claimTask(task.id), 409, "already_claimed", /^Ben /);
});

test("Everyone makes an independent copy for each active member", async () => {
  const { ann, ben, cat, dev, group } = await makeHome(server, { size: 4 });
  await leave(dev, group);
  const id = crypto.randomUUID();
  const habit = { title: "Stretch", repeat: "daily", stars: 2 };
  const bens = await addTask(ben, group.id, { ...habit, id, everyone: true });
  assertFields(bens, { id, assigneeId: ben.id });

  const { tasks } = await ann.listTasks(group.id);
  assert.deepEqual(
    pluck(tasks, "assigneeId").sort(),
    [ann.id, ben.id, cat.id].sort(),
  );
  for (const copy of tasks) assertFields(copy, { ...habit, ownerId: ben.id });

  await complete(ben, bens);
  await complete(
    ann,
    tasks.find((copy) => copy.assigneeId === ann.id),
  );
  await ben.deleteTask(id);
  assert.deepEqual(await titlesIn(cat, group.id), ["Stretch", "Stretch"]);
  assert.equal((await cat.getLeaderboard(group.id)).totalStars, 4);
});

test("a task records who handed it to whom and why, newest first", async () => {
  const { ann, ben, cat, group } = await makeHome(server, { size: 3 });
  const task = await addTask(ann, group.id, { assigneeId: ben.id });
  await ben.updateTask(task.id, { assigneeId: null });
  await cat.claimTask(task.id);
  await ann.updateTask(task.id, { title: "Bins", assigneeId: cat.id });
  await ann.updateTask(task.id, inTurns([ben, cat]));
  await complete(ben, task);
  await ann.removeMember(group.id, cat.id);
  assert.deepEqual(await handOvers(ann, task), [
    "left: Ann to Ben",
    "turn: Ben to Cat",
    "assigned: Ann to Ben",
    "assigned: Cat to Cat",
    "assigned: Ben to Anyone",
    "assigned: Ann to Ben",
  ]);
});

test("an undone turn leaves no hand-over, and a personal task has none", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await addTask(ann, group.id, inTurns([ann, ben]));
  await ann.undoCompletion((await complete(ann, task)).id);
  assert.deepEqual(await handOvers(ann, task), ["assigned: Ann to Ann"]);
  assert.deepEqual(await handOvers(ann, await addTask(ann, "personal")), []);
});
