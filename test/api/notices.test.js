import assert from "node:assert/strict";
import { test } from "node:test";
import { pino } from "pino";
import { assertFields } from "../support/assertions.js";
import { leave, makeHome } from "../support/groups.js";
import { oneByOne } from "../support/repeat.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn, inTurns } from "../support/tasks.js";
import { startTestServer } from "../support/testServer.js";
import { noticeCounts, noticesOf, pluck } from "../support/views.js";

const server = await startSuiteServer({ logger: pino({ level: "silent" }) });

const assign = (by, group, to) =>
  addTask(by, group.id, { title: "Take out trash", assigneeId: to.id });
const unreadCountOf = async (person) => (await person.listSpaces()).unreadCount;

test("assigning to someone else tells them, and assigning to myself tells nobody", async () => {
  const { ann, ben, people, group } = await makeHome(server);
  const task = await assign(ann, group, ben);
  await assign(ann, group, ann);
  assert.deepEqual(await noticeCounts(people), [0, 1]);

  const [notice] = await noticesOf(ben);
  assertFields(notice, {
    groupId: group.id,
    groupName: "Flat 3B",
    groupEmoji: "🏠",
    taskId: task.id,
    month: null,
    read: false,
  });
  assert.match(notice.message, /Ann.*Take out trash/);
  assert.deepEqual(server.push.sentTo(ann), []);
  const pushes = server.push.sentTo(ben);
  assert.deepEqual(pluck(pushes, "kind"), ["assignment"]);
  assertFields(pushes[0].payload, { taskId: task.id, message: notice.message });
});

test("reassigning a task that is already done tells nobody", async () => {
  const { ann, ben, people, group } = await makeHome(server);
  const task = await addTask(ann, group.id);
  await complete(ann, task);
  await ann.updateTask(task.id, { assigneeId: ben.id });
  assert.deepEqual(await noticeCounts(people), [0, 0]);
});

test("a reassignment tells only the new assignee, and other edits nobody", async () => {
  const { ann, ben, cat, people, group } = await makeHome(server, { size: 3 });
  const task = await addTask(ann, group.id, { assigneeId: null });
  await ben.claimTask(task.id);
  await ann.updateTask(task.id, { assigneeId: cat.id });
  await ann.updateTask(task.id, { assigneeId: cat.id, stars: 4 });
  await complete(ann, task);
  assert.deepEqual(await noticeCounts(people), [0, 0, 1]);
});

test("Everyone tells each other member once, about their own copy", async () => {
  const { ann, ben, people, group } = await makeHome(server, { size: 3 });
  await addTask(ann, group.id, { everyone: true });
  assert.deepEqual(await noticeCounts(people), [0, 1, 1]);
  const [{ taskId }] = await noticesOf(ben);
  assert.equal((await ben.getTask(taskId)).assigneeId, ben.id);
});

test("a turn tells whoever it reaches, and nobody that it passes over", async () => {
  const { ann, ben, people, group } = await makeHome(server, { size: 3 });
  await complete(ben, await addTask(ann, group.id, inTurns(people)));
  assert.deepEqual(await noticeCounts(people), [0, 0, 1]);
});

test("a leaver's tasks make one notice, and none for an heir who removed them", async () => {
  const { ann, ben, cat, group } = await makeHome(server, { size: 3 });
  for (const person of [ben, ben, cat, cat]) await addTask(person, group.id);
  await addTask(ben, group.id, inTurns([ben, ann]));
  await ann.removeMember(group.id, cat.id);
  assert.deepEqual(await noticesOf(ann), []);

  await leave(ben, group);
  const notices = await noticesOf(ann);
  assert.deepEqual(pluck(notices, "taskId"), [null]);
  assert.match(notices[0].message, /3 .*tasks/);
});

test("each toggle turns off its own kind, stored and pushed", async () => {
  const { ann, ben, cat, group } = await makeHome(server, { size: 3 });
  await ben.updateProfile({ notifyAssign: false });
  await cat.updateProfile({ notifyMonthEnd: false });
  await addTask(ann, group.id, { everyone: true });
  server.clock.setDay("2027-02-01");
  await ann.listSpaces();
  for (const [person, kind] of [
    [ben, "monthEnd"],
    [cat, "assignment"],
  ]) {
    assert.deepEqual(pluck((await person.listNotices()).notices, "kind"), [
      kind,
    ]);
    assert.deepEqual(pluck(server.push.sentTo(person), "kind"), [kind]);
  }
});

test("when the push fails, the write and the stored notice stand", async (t) => {
  const { ann, ben, group } = await makeHome(server);
  server.push.failing = true;
  t.after(() => (server.push.failing = false));
  const task = await assign(ann, group, ben);
  assert.equal((await ben.getTask(task.id)).assigneeId, ben.id);
  assert.deepEqual(pluck(await noticesOf(ben), "taskId"), [task.id]);
});

test("a push is sent after the commit, so its task can be opened at once", async (t) => {
  const { ann, ben, group } = await makeHome(server);
  const send = t.mock.method(
    server.push,
    "send",
    (_userId, _kind, { taskId }) => ben.getTask(taskId),
  );
  const task = await assign(ann, group, ben);
  assert.deepEqual(await send.mock.calls[0].result, task);
});

test("without a PushService, notices still arrive", async (t) => {
  const pushless = await startTestServer({ push: null });
  t.after(pushless.close);
  const { ann, ben, group } = await makeHome(pushless);
  await assign(ann, group, ben);
  assert.equal(await unreadCountOf(ben), 1);
});

test("reading a notice reads the older ones too, and leaves newer ones", async () => {
  const { ann, ben, group } = await makeHome(server);
  await assign(ben, group, ann);
  const tasks = await oneByOne(3, () => assign(ann, group, ben));
  const notices = await noticesOf(ben);
  assert.deepEqual(pluck(notices, "taskId"), pluck(tasks, "id").reverse());

  await ben.markNoticesRead({ upToId: notices[1].id });
  assert.deepEqual(pluck(await noticesOf(ben), "read"), [false, true, true]);
  assert.equal(await unreadCountOf(ben), 1);
  assert.equal(await unreadCountOf(ann), 1);
});

test("a deleted account's name is gone from the notices that it caused", async () => {
  const { ann, ben, group } = await makeHome(server);
  await assign(ben, group, ann);
  await addTask(ben, group.id);
  await earn(ben, group.id, 1);
  server.clock.setDay("2027-02-01");
  await ben.listSpaces();
  await ben.deleteAccount();
  const { notices } = await ann.listNotices();
  assert.equal(notices.length, 3);
  for (const { message } of notices) assert.doesNotMatch(message, /Ben/);
});
