import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/assertions.js";
import { leave, makeGroup, makeHome, promote } from "../support/groups.js";
import { signIn, signUp } from "../support/people.js";
import { times } from "../support/repeat.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask } from "../support/tasks.js";
import { noticesOf } from "../support/views.js";

const server = await startSuiteServer();

// Less than the server holds a poll, so one that is never woken fails rather than catching up late.
const PATIENCE_MS = 10_000;

// Answers a function that waits for the spaces that have changed since it last answered.
async function watch(person) {
  let { cursor } = await person.waitForChanges();
  return async () => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const answer = await person.waitForChanges(cursor, signal);
    cursor = answer.cursor;
    return answer.spaceIds.sort();
  };
}

test("without a cursor it answers at once, with a cursor and no changes", async () => {
  const ann = await signUp(server, "Ann");
  const { cursor, spaceIds } = await ann.waitForChanges();
  assert.equal(typeof cursor, "string");
  assert.deepEqual(spaceIds, []);
});

test("each change in a group reaches another member's waiting poll", async (t) => {
  const { ann, ben, group } = await makeHome(server);
  const cat = await signUp(server, "Cat");
  const [taskId, completionId] = times(2, () => crypto.randomUUID());
  const changes = {
    "a new task": () => addTask(ann, group.id, { id: taskId }),
    "an edit": () => ann.updateTask(taskId, { stars: 3 }),
    "a reassignment": () => ann.updateTask(taskId, { assigneeId: null }),
    "a claim": () => ann.claimTask(taskId),
    "a tick": () => ann.completeTask(taskId, { id: completionId }),
    "an undo": () => ann.undoCompletion(completionId),
    "a deleted task": () => ann.deleteTask(taskId),
    "a prize": () => ann.savePrize(group.id, "2027-01", { prize: "Pizza" }),
    "a new group name": () => ann.updateGroup(group.id, { name: "The Loft" }),
    "a member's new name": () => ann.updateProfile({ displayName: "Anna" }),
    "a newcomer": () => cat.joinGroup({ code: group.inviteCode }),
    "a promotion": () => promote(ann, group, cat),
    "a leaver": () => leave(ann, group),
    "the group's deletion": () => cat.deleteGroup(group.id),
  };
  const nextChange = await watch(ben);
  for (const [name, change] of Object.entries(changes)) {
    await t.test(name, async () => {
      const waiting = nextChange();
      await ben.getProfile();
      await change();
      assert.deepEqual(await waiting, [group.id]);
    });
  }
});

test("Personal covers my tasks, my profile and my reading of notices", async () => {
  const { ann, ben, group } = await makeHome(server);
  await addTask(ann, group.id, { assigneeId: ben.id });
  const [notice] = await noticesOf(ben);
  const nextChange = await watch(await signIn(server, ben.email));
  for (const change of [
    () => addTask(ben, "personal"),
    () => ben.updateProfile({ notifyAssign: false }),
    () => ben.markNoticesRead({ upToId: notice.id }),
  ]) {
    const [spaceIds] = await Promise.all([nextChange(), change()]);
    assert.deepEqual(spaceIds, ["personal"]);
  }
});

test("I hear when I join a group and when I lose it, and nothing of it after", async () => {
  const { ann, group } = await makeHome(server, { size: 1 });
  const ben = await signUp(server, "Ben");
  const nextChange = await watch(ben);
  for (const change of [
    () => ben.joinGroup({ code: group.inviteCode }),
    () => ann.removeMember(group.id, ben.id),
  ]) {
    const [spaceIds] = await Promise.all([nextChange(), change()]);
    assert.ok(spaceIds.includes(group.id));
  }
  await addTask(ann, group.id);
  await addTask(ben, "personal");
  assert.deepEqual(await nextChange(), ["personal"]);
});

test("a cursor catches up on all that changed over a gap and a restart", async () => {
  const { ann, ben, group } = await makeHome(server);
  const office = await makeGroup(ann, [ben]);
  await makeGroup(ann, [ben], { name: "Quiet" });
  const nextChange = await watch(ben);
  await addTask(ann, group.id);
  await server.restart();
  await addTask(ann, office.id);
  assert.deepEqual(await nextChange(), [group.id, office.id].sort());
});

test("a space changes at its own midnight", async () => {
  const { ann, group } = await makeHome(server, { timezone: "Asia/Tokyo" });
  const nextChange = await watch(ann);
  server.clock.set("2027-01-13T15:00:00Z");
  assert.deepEqual(await nextChange(), [group.id]);
  server.clock.set("2027-01-14T00:00:00Z");
  assert.deepEqual(await nextChange(), ["personal"]);
});

test("reads, refusals and other people's spaces end in an empty answer, not a timeout", async () => {
  const { ann, ben, group } = await makeHome(server);
  const office = await makeGroup(ann);
  const waiting = ben.waitForChanges((await ben.waitForChanges()).cursor);
  await addTask(ann, office.id);
  await addTask(ann, "personal");
  await ann.listSpaces();
  await ann.getLeaderboard(group.id);
  await assertRefused(leave(ann, group), 409, "last_admin");
  assert.deepEqual((await waiting).spaceIds, []);
});
