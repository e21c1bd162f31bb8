import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  assertInvalid,
  assertRefused,
} from "../support/assertions.js";
import { makeGroup, makeHome, promote } from "../support/groups.js";
import { newEmail, signIn, signUp, signUpAll } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, earn } from "../support/tasks.js";
import { rolesIn, standings, winnersOf } from "../support/views.js";

const server = await startSuiteServer();

test("a profile edit changes only the fields that it sends", async () => {
  const ann = await signUp(server, "Ann");
  const changes = { notifyAssign: false, timezone: "Asia/Tokyo" };
  await ann.updateProfile(changes);
  assert.deepEqual(await ann.getProfile(), { ...ann.user, ...changes });
});

test("a profile edit cannot reach the id or the email", async () => {
  const ann = await signUp(server, "Ann");
  const changes = { id: crypto.randomUUID(), authId: "x", email: newEmail() };
  assert.deepEqual(await ann.updateProfile(changes), ann.user);
});

test("a bad profile edit names each bad field and saves none", async () => {
  const ann = await signUp(server, "Ann");
  const changes = {
    displayName: "Anna",
    timezone: "Mars/Olympus",
    notifyAssign: "no",
  };
  await assertInvalid(ann.updateProfile(changes), "timezone", "notifyAssign");
  assert.deepEqual(await ann.getProfile(), ann.user);
});

test("saving a push token takes it from any other user", async () => {
  const [ann, ben] = await signUpAll(server, "Ann", "Ben");
  await ann.updateProfile({ pushToken: "shared-tablet" });
  await ben.updateProfile({ pushToken: "shared-tablet" });
  assert.equal((await ann.getProfile()).pushToken, null);
  assert.equal((await ben.getProfile()).pushToken, "shared-tablet");
  assert.equal((await ben.updateProfile({ pushToken: null })).pushToken, null);
});

test("deleting an account ends every session, and its email starts afresh", async () => {
  const phone = await signUp(server, "Ann");
  const laptop = await signIn(server, phone.email);
  await earn(phone, "personal", 3);
  await phone.deleteAccount();
  await assertRefused(laptop.getProfile(), 401, "signed_out");

  const again = await signIn(server, phone.email);
  assert.notEqual(again.id, phone.id);
  assert.equal(again.user.displayName, null);
  assertFields(await again.listTasks("personal"), { monthStars: 0, tasks: [] });
});

test("deleting an account erases its email, name and personal space", async () => {
  const ann = await signUp(server, "Annabel Lee");
  await ann.updateProfile({ pushToken: "annabel-phone" });
  const completion = await earn(ann, "personal", 3);
  await ann.deleteAccount();

  const { User, Task, Completion } = server.sequelize.models;
  const users = JSON.stringify(await User.findAll({ raw: true }));
  for (const detail of [ann.email, "Annabel Lee", "annabel-phone"]) {
    assert.ok(!users.includes(detail), `${detail} is still stored`);
  }
  assert.equal(await Task.findByPk(completion.taskId), null);
  assert.equal(await Completion.findByPk(completion.id), null);
});

test("a deleted account leaves each group, and its open tasks pass on", async () => {
  const { ann, ben, group } = await makeHome(server);
  const office = await makeGroup(ann, [ben]);
  const tasks = [await addTask(ben, group.id), await addTask(ben, office.id)];
  await ben.deleteAccount();
  for (const task of tasks) {
    assert.deepEqual(await rolesIn(ann, { id: task.groupId }), ["Ann admin"]);
    assert.equal((await ann.getTask(task.id)).assigneeId, ann.id);
  }
});

test("a deleted account keeps its stars and wins, as a former member", async () => {
  const { ann, ben, group } = await makeHome(server);
  await earn(ben, group.id, 4);
  server.clock.setDay("2027-02-02");
  const { taskId } = await earn(ben, group.id, 2);
  await ben.deleteAccount();

  assert.deepEqual(await standings(ann, group), [
    "1 Ann 0",
    "- Former member 2",
  ]);
  assert.deepEqual(await standings(ann, group, "2027-01"), [
    "1 Former member 4",
    "2 Ann 0",
  ]);
  assert.deepEqual(await winnersOf(ann, group, "2027-01"), ["Former member"]);
  const { completions } = await ann.listCompletions(taskId);
  const { assignments } = await ann.listAssignments(taskId);
  const { recent } = await ann.getProgress(group.id);
  for (const mention of [completions[0], assignments[0].to, recent[0]]) {
    assert.equal(mention.displayName, "Former member");
  }
});

test("the last admin of any group cannot delete their account, and leaves none", async () => {
  const { ann, ben, group } = await makeHome(server);
  const band = await makeGroup(ben, [ann], { name: "The Band" });
  await assertRefused(ben.deleteAccount(), 409, "last_admin", /The Band/);
  assert.deepEqual(await rolesIn(ben, group), ["Ann admin", "Ben member"]);

  await promote(ben, band, ann);
  await ben.deleteAccount();
  assert.deepEqual(await rolesIn(ann, band), ["Ann admin"]);
});
