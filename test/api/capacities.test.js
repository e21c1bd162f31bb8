import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, outcomesOf } from "../support/assertions.js";
import { copyRow } from "../support/bulk.js";
import {
  groupInput,
  leave,
  makeGroup,
  makeHome,
  newInviteCode,
} from "../support/groups.js";
import { newEmail, signUpAll } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete } from "../support/tasks.js";
import { noticesOf, standings, titlesIn } from "../support/views.js";

const server = await startSuiteServer();
const { Group, Membership, Task, User } = server.sequelize.models;

const newId = () => ({ id: crypto.randomUUID() });

async function fillWithTasks(person, space, count) {
  const task = await addTask(person, space);
  await copyRow(Task, { id: task.id }, count - 1, newId);
  return task;
}

const assertTooManyTasks = (attempt) =>
  assertRefused(attempt, 409, "too_many_tasks", /5,000/);

test("a user can be in 100 groups, by creating or joining, and no more", async () => {
  const { ann, ben, group } = await makeHome(server);
  const copies = await copyRow(Group, { id: group.id }, 98, () => ({
    ...newId(),
    inviteCode: newInviteCode(),
  }));
  await copyRow(Membership, { userId: ben.id }, 98, (index) => ({
    groupId: copies[index].id,
  }));
  const joinNew = async () =>
    ben.joinGroup({ code: (await makeGroup(ann)).inviteCode });

  const outcomes = await outcomesOf([joinNew(), joinNew()]);
  assert.deepEqual(outcomes.sort(), ["ok", "too_many_groups"]);
  await assertRefused(makeGroup(ben), 409, "too_many_groups", /100/);
  assert.equal((await ben.listSpaces()).spaces.length, 1 + 100);

  await leave(ben, group);
  const last = groupInput();
  assert.deepEqual(await ben.createGroup(last), await ben.createGroup(last));
});

test("a group holds 500 members, and no more", async () => {
  const { ann, ben, group } = await makeHome(server);
  const users = await copyRow(User, { id: ben.id }, 497, () => ({
    ...newId(),
    authId: crypto.randomUUID(),
    email: newEmail(),
  }));
  await copyRow(Membership, { userId: ben.id }, 497, (index) => ({
    userId: users[index].id,
  }));
  const [cat, dev, eve] = await signUpAll(server, "Cat", "Dev", "Eve");
  const join = (person) => person.joinGroup({ code: group.inviteCode });

  assert.deepEqual((await outcomesOf([join(cat), join(dev)])).sort(), [
    "group_full",
    "ok",
  ]);
  await assertRefused(join(eve), 409, "group_full", /500/);
  await leave(ben, group);
  assert.equal((await join(eve)).members.length, 500);

  await addTask(ann, group.id, { everyone: true });
  assert.equal((await titlesIn(eve, group.id)).length, 500);
  assert.equal((await standings(eve, group)).length, 500);
});

test("a space holds 5,000 open tasks, and done or deleted ones make room", async () => {
  const { ann, group } = await makeHome(server, { size: 1 });
  const first = await fillWithTasks(ann, "personal", 4999);
  const add = (fields) => addTask(ann, "personal", fields);

  assert.deepEqual((await outcomesOf([add(), add()])).sort(), [
    "ok",
    "too_many_tasks",
  ]);
  assert.equal((await add({ id: first.id })).id, first.id);
  await addTask(ann, group.id);

  await complete(ann, first);
  await ann.deleteTask((await add()).id);
  await add();
  await assertTooManyTasks(add());
  await assertTooManyTasks(ann.updateTask(first.id, { repeat: "daily" }));
  const { tasks } = await ann.listTasks("personal");
  assert.equal(tasks.filter(({ status }) => status === "open").length, 5000);
});

test("Everyone makes all its copies or none", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await fillWithTasks(ann, group.id, 4999);
  await assertTooManyTasks(addTask(ann, group.id, { everyone: true }));
  assert.equal((await titlesIn(ann, group.id)).length, 4999);
  assert.deepEqual(await noticesOf(ben), []);

  await ann.deleteTask(task.id);
  await addTask(ann, group.id, { everyone: true });
  assert.equal((await titlesIn(ann, group.id)).length, 5000);
});
