import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields, assertRefused } from "../support/assertions.js";
import { TODAY } from "../support/clock.js";
import {
  groupInput,
  makeGroup,
  makeHome,
  newInviteCode,
  promote,
} from "../support/groups.js";
import { signUp } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn, inTurns } from "../support/tasks.js";
import {
  noticeCounts,
  placeOf,
  pluck,
  starsOf,
  titlesIn,
  turnOf,
} from "../support/views.js";

const server = await startSuiteServer();

// Sends twice at the same moment, then once more, as Retry does after a lost answer.
async function sendThrice(send) {
  return [...(await Promise.all([send(), send()])), await send()];
}

test("a retried group is made once", async () => {
  const ann = await signUp(server, "Ann");
  const input = groupInput();
  const [first, ...repeats] = await sendThrice(() => ann.createGroup(input));
  assert.deepEqual(repeats, [first, first]);
  assert.deepEqual(
    await ann.createGroup({ ...input, inviteCode: newInviteCode() }),
    first,
  );
  assert.deepEqual(pluck((await ann.listSpaces()).spaces, "id"), [
    "personal",
    input.id,
  ]);
});

test("a retried task is made once, and its assignee is told once", async () => {
  const { ann, ben, group } = await makeHome(server);
  const input = { id: crypto.randomUUID(), assigneeId: ben.id };
  const [first, ...repeats] = await sendThrice(() =>
    addTask(ann, group.id, input),
  );
  assert.deepEqual(repeats, [first, first]);
  assert.deepEqual((await ben.listTasks(group.id)).tasks, [first]);
  assert.equal((await ben.listAssignments(first.id)).assignments.length, 1);
  assert.deepEqual(await noticeCounts([ben]), [1]);
  assert.equal(server.push.sentTo(ben).length, 1);
});

test("a retried task for Everyone makes one copy each", async () => {
  const { ann, people, group } = await makeHome(server, { size: 3 });
  const input = { id: crypto.randomUUID(), everyone: true };
  await sendThrice(() => addTask(ann, group.id, input));
  assert.equal((await titlesIn(ann, group.id)).length, 3);
  assert.deepEqual(await noticeCounts(people), [0, 1, 1]);
});

test("a retried tick earns once and passes the turn once, also after midnight", async () => {
  const { ann, people, group } = await makeHome(server, { size: 3 });
  const task = await addTask(ann, group.id, inTurns(people));
  const input = { id: crypto.randomUUID() };
  const [first, ...repeats] = await sendThrice(() =>
    ann.completeTask(task.id, input),
  );
  assert.deepEqual(repeats, [first, first]);

  server.clock.advance({ days: 1 });
  assert.equal((await ann.completeTask(task.id, input)).occurrenceDate, TODAY);
  assert.equal(await starsOf(ann, group.id), 1);
  assert.equal(await turnOf(ann, task), "Ben, then Cat");
});

test("a late repeat of a tick does not bring back what was undone", async () => {
  const ann = await signUp(server, "Ann");
  const { id, taskId } = await earn(ann, "personal", 3);
  await ann.undoCompletion(id);
  assertFields(await ann.completeTask(taskId, { id }), { id, undone: true });
  assert.equal(await starsOf(ann, "personal"), 0);
});

test("a repeated undo succeeds, takes back once, and leaves a newer tick", async () => {
  const ann = await signUp(server, "Ann");
  await earn(ann, "personal", 5);
  const { id, task } = await earn(ann, "personal", 3);
  await sendThrice(() => ann.undoCompletion(id));
  assert.equal(await starsOf(ann, "personal"), 5);

  await complete(ann, task);
  server.clock.advance({ days: 2 });
  assert.equal((await ann.undoCompletion(id)).task.status, "done");
  assert.equal(await starsOf(ann, "personal"), 8);
});

test("a repeated claim succeeds, and is recorded once", async () => {
  const { ann, ben, group } = await makeHome(server);
  const task = await addTask(ann, group.id, { assigneeId: null });
  await sendThrice(() => ben.claimTask(task.id));
  const { assignments } = await ben.listAssignments(task.id);
  assert.equal(assignments.filter(({ to }) => to?.userId === ben.id).length, 1);
});

test("someone else's id is not a retry", async () => {
  const { ann, ben, group } = await makeHome(server);
  const { id, taskId } = await earn(ann, group.id, 3);
  const other = await addTask(ben, group.id);
  await assertRefused(makeGroup(ben, [], { id: group.id }), 409, "id_taken");
  await assertRefused(addTask(ben, group.id, { id: taskId }), 409, "id_taken");
  await assertRefused(ben.completeTask(other.id, { id }), 409, "id_taken");
  assert.equal(await placeOf(ben, other), "today");
});

test("my own id is not a retry in another space or on another task", async () => {
  const { ann, group } = await makeHome(server);
  const { id, taskId } = await earn(ann, group.id, 3);
  const other = await addTask(ann, group.id);
  await assertRefused(
    addTask(ann, "personal", { id: taskId }),
    409,
    "id_taken",
  );
  await assertRefused(ann.completeTask(other.id, { id }), 409, "id_taken");
});

test("repeating a group's creation shows nothing to a creator who was removed", async () => {
  const { ann, ben, group } = await makeHome(server);
  await promote(ann, group, ben);
  await ben.removeMember(group.id, ann.id);
  await assertRefused(makeGroup(ann, [], { id: group.id }), 409, "id_taken");
});
