import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields } from "../support/assertions.js";
import { leave, makeHome } from "../support/groups.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, inTurns } from "../support/tasks.js";
import { noticeCounts, rowOf, turnOf } from "../support/views.js";

const server = await startSuiteServer();

// Ann made the group and takes no turn, so a turn that wrongly falls to the creator shows.
async function makeRotation() {
  const home = await makeHome(server, { size: 4 });
  const { ann, ben, cat, dev, group } = home;
  return {
    ...home,
    task: await addTask(ann, group.id, inTurns([ben, cat, dev])),
  };
}

test("a leaver drops out of the list, and rejoining does not put them back", async () => {
  const { ben, cat, dev, group, task } = await makeRotation();
  await leave(cat, group);
  await cat.joinGroup({ code: group.inviteCode });
  assert.equal(await turnOf(ben, task), "Ben, then Dev");
  assert.deepEqual((await rowOf(ben, task)).rotation.memberIds, [
    ben.id,
    dev.id,
  ]);
});

test("a leaver's turn passes to the next listed, who is told", async () => {
  const { ann, cat, dev, group, task } = await makeRotation();
  await ann.updateTask(task.id, { assigneeId: cat.id });
  await leave(cat, group);
  assert.equal(await turnOf(ann, task), "Dev, then Ben");
  assert.deepEqual(await noticeCounts([ann, dev]), [0, 1]);
});

test("with one member left, the rotation ends and the task is theirs", async () => {
  const { ann, ben, cat, dev, group, task } = await makeRotation();
  await ann.removeMember(group.id, cat.id);
  await ben.deleteAccount();
  assertFields(await rowOf(ann, task), {
    rotation: null,
    assigneeId: dev.id,
    nextAssigneeId: null,
  });
});

test("a turn done today does not stay under a holder who has left", async () => {
  const { ann, ben, cat, group, task } = await makeRotation();
  await complete(ben, task);
  await leave(ben, group);
  assert.equal((await rowOf(ann, task)).assigneeId, cat.id);
});

test("undo never hands a turn back to someone who has left", async () => {
  const { ann, ben, group, task } = await makeRotation();
  const { id } = await complete(ann, task);
  await leave(ben, group);
  await ann.undoCompletion(id);
  assert.equal(await turnOf(ann, task), "Cat, then Dev");
});
