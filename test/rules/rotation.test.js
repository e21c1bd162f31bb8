import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { assertFields } from "../support/assertions.js";
import { assertProperty } from "../support/property.js";
import { MEMBER_IDS, playTask } from "./playedTask.js";

const anyRotation = fc.record({
  mode: fc.constantFrom("order", "longestAgo"),
  memberIds: fc.shuffledSubarray(MEMBER_IDS, { minLength: 2 }),
});
const anyMember = fc.constantFrom(...MEMBER_IDS);
const anyDoers = fc.array(anyMember, { maxLength: 25 });

function playTurns(rotation, doers = []) {
  const task = playTask({ repeat: "daily", rotation });
  for (const doer of doers) {
    task.tick(doer);
    task.wait(1);
  }
  return task;
}

// Who holds the turn after `doers` have done the task, one after another.
function expectedHolder({ mode, memberIds }, doers) {
  if (mode === "longestAgo") {
    return memberIds.toSorted(
      (a, b) => doers.lastIndexOf(a) - doers.lastIndexOf(b),
    )[0];
  }
  const queue = [...memberIds];
  for (const doer of doers) {
    do queue.push(queue.shift());
    while (queue[0] === doer);
  }
  return queue[0];
}

test("whoever does the task, the turn is where its mode says, and so is the next", () =>
  assertProperty(
    fc.property(anyRotation, anyDoers, (rotation, doers) => {
      const assigneeId = expectedHolder(rotation, doers);
      const nextAssigneeId = expectedHolder(rotation, [...doers, assigneeId]);
      assertFields(playTurns(rotation, doers).view(), {
        assigneeId,
        nextAssigneeId,
      });
    }),
  ));

test("when all do their own turns, their counts differ by at most one", () =>
  assertProperty(
    fc.property(
      anyRotation,
      fc.array(fc.integer({ min: 1, max: 9 }), { maxLength: 30 }),
      (rotation, gaps) => {
        const task = playTurns(rotation);
        for (const gap of gaps) {
          task.tick(task.view().assigneeId);
          task.wait(gap);
        }
        const counts = rotation.memberIds.map(
          (id) => task.standing.filter(({ userId }) => userId === id).length,
        );
        assert.ok(Math.max(...counts) - Math.min(...counts) <= 1);
      },
    ),
  ));

test("a tick and its undo leave the task as it was", () =>
  assertProperty(
    fc.property(anyRotation, anyDoers, anyMember, (rotation, doers, doer) => {
      const task = playTurns(rotation, doers);
      const { updatedAt, ...before } = task.view();
      task.undo(task.tick(doer));
      assertFields(task.view(), before);
    }),
  ));

test("two days' ticks, undone newest first, bring the turn back twice", () => {
  const task = playTurns({ mode: "order", memberIds: MEMBER_IDS }, ["ann"]);
  task.tick("ben");
  task.standing.toReversed().forEach(task.undo);
  assert.equal(task.view().assigneeId, "ann");
});

test("a leaver drops out, and only a turn that they held moves", () =>
  assertProperty(
    fc.property(anyRotation, anyDoers, anyMember, (rotation, doers, leaver) => {
      const { memberIds } = rotation;
      const task = playTurns(rotation, doers);
      const holder = task.view().assigneeId;
      task.lose(leaver);

      const staying = memberIds.filter((id) => id !== leaver);
      const nextListed =
        memberIds[(memberIds.indexOf(leaver) + 1) % memberIds.length];
      assertFields(task.view(), {
        assigneeId: holder === leaver ? nextListed : holder,
        rotation:
          staying.length > 1 ? { ...rotation, memberIds: staying } : null,
      });
    }),
  ));
