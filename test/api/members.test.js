import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertCodeNotFound,
  assertFields,
  assertNotFound,
  assertRefused,
} from "../support/assertions.js";
import {
  demote,
  leave,
  makeGroup,
  makeHome,
  newInviteCode,
  promote,
} from "../support/groups.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn, inTurns } from "../support/tasks.js";
import { pluck, rolesIn, standings } from "../support/views.js";

const server = await startSuiteServer();

const assigneeOf = async (person, task) =>
  (await person.getTask(task.id)).assigneeId;

test("the last admin can neither leave nor step down until someone is promoted", async () => {
  const { ann, ben, group } = await makeHome(server);
  const advice = /Promote someone or delete the group/;
  await assertRefused(leave(ann, group), 409, "last_admin", advice);
  await assertRefused(demote(ann, group, ann), 409, "last_admin", advice);

  await promote(ann, group, ben);
  await leave(ann, group);
  assert.deepEqual(await rolesIn(ben, group), ["Ben admin"]);
  await assertRefused(leave(ben, group), 409, "last_admin");
});

test("a role takes effect at once, and only in its own group", async () => {
  const { ann, ben, group } = await makeHome(server);
  const office = await makeGroup(ann, [ben]);
  await promote(ann, group, ben);
  await demote(ben, group, ann);
  assert.deepEqual(await rolesIn(ann, group), ["Ann member", "Ben admin"]);
  await assertRefused(ann.deleteGroup(group.id), 403, "admin_only");
  await assertRefused(ben.deleteGroup(office.id), 403, "admin_only");
});

test("a leaver's open tasks go to the creator, admin or not", async () => {
  const { ann, ben, cat, group } = await makeHome(server, { size: 3 });
  await promote(ann, group, cat);
  await demote(cat, group, ann);
  const oneOff = await addTask(ben, group.id, { dueDate: "2027-03-01" });
  const habit = await addTask(ben, group.id, { repeat: "daily" });
  const forAnyone = await addTask(ben, group.id, { assigneeId: null });
  const forCat = await addTask(ben, group.id, { assigneeId: cat.id });
  const { task: done } = await earn(ben, group.id, 1);
  await complete(ben, habit);
  await leave(ben, group);

  assert.equal(await assigneeOf(cat, oneOff), ann.id);
  assert.equal(await assigneeOf(cat, habit), ann.id);
  assert.equal(await assigneeOf(cat, forAnyone), null);
  assert.equal(await assigneeOf(cat, forCat), cat.id);
  assert.equal(await assigneeOf(cat, done), ben.id);
});

test("with the creator gone, they go to the admin who joined first", async () => {
  const { ann, ben, cat, dev, group } = await makeHome(server, { size: 4 });
  await promote(ann, group, dev);
  await promote(ann, group, cat);
  const anns = await addTask(ann, group.id);
  const bens = await addTask(ben, group.id);
  await leave(ann, group);
  await dev.removeMember(group.id, ben.id);
  assert.equal(await assigneeOf(dev, anns), cat.id);
  assert.equal(await assigneeOf(dev, bens), cat.id);
});

const REOPENINGS = {
  "an undo": (person, { id }) => person.undoCompletion(id),
  "a new repeat": (person, { taskId }) =>
    person.updateTask(taskId, { repeat: "daily" }),
};
for (const [cause, reopen] of Object.entries(REOPENINGS)) {
  test(`a leaver's done task goes to a member when ${cause} opens it again`, async () => {
    const { ann, ben, group } = await makeHome(server);
    const task = await addTask(ben, group.id);
    const completion = await complete(ann, task);
    await leave(ben, group);
    await reopen(ann, completion);
    assertFields(await ann.getTask(task.id), {
      status: "open",
      assigneeId: ann.id,
    });
  });
}

test("rejoining restores the membership, as a member, with its stars", async () => {
  const { ann, ben, group } = await makeHome(server);
  await promote(ann, group, ben);
  await earn(ben, group.id, 4);
  await leave(ben, group);
  await ben.joinGroup({ code: group.inviteCode });
  assert.deepEqual(await rolesIn(ben, group), ["Ann admin", "Ben member"]);
  assert.deepEqual(await standings(ben, group), ["1 Ben 4", "2 Ann 0"]);
});

test("a removed member needs a code newer than their removal", async () => {
  const { ann, ben, group } = await makeHome(server);
  await ann.removeMember(group.id, ben.id);
  await assertCodeNotFound(ben.previewInvite(group.inviteCode));
  await assertCodeNotFound(ben.joinGroup({ code: group.inviteCode }));

  const code = newInviteCode();
  await ann.updateGroup(group.id, { inviteCode: code });
  await ben.joinGroup({ code });
  await leave(ben, group);
  await ben.joinGroup({ code });
  assert.deepEqual(await rolesIn(ben, group), ["Ann admin", "Ben member"]);
});

test("a removed member sees nothing of the group, and hears no more from it", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await addTask(ann, group.id, inTurns([ben, ann]));
  const pushed = server.push.sentTo(ben);
  await ann.removeMember(group.id, ben.id);
  await complete(ann, task);
  server.clock.setDay("2027-02-01");
  await ann.listSpaces();

  const { spaces, unreadCount } = await ben.listSpaces();
  assert.deepEqual(pluck(spaces, "id"), ["personal"]);
  assert.equal(unreadCount, 0);
  assert.deepEqual(await ben.getAgenda(), { tasks: [] });
  assert.deepEqual((await ben.listNotices()).notices, []);
  assert.deepEqual(server.push.sentTo(ben), pushed);
});

test("someone who has left can be neither promoted nor removed", async () => {
  const { ann, ben, group } = await makeHome(server);
  await leave(ben, group);
  await assertNotFound(promote(ann, group, ben));
  await assertNotFound(ann.removeMember(group.id, ben.id));
  assert.equal((await ben.joinGroup({ code: group.inviteCode })).id, group.id);
});
