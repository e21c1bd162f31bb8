import assert from "node:assert/strict";
import { pluck } from "../support/views.js";

// What must hold after any actions in any order: an admin, no doubled member, no task with a non-member.
export async function assertSoundGroup(viewer, group) {
  const [{ members }, { tasks }] = await Promise.all([
    viewer.getGroup(group.id),
    viewer.listTasks(group.id),
  ]);
  const memberIds = new Set(pluck(members, "userId"));
  assert.equal(memberIds.size, members.length, "a membership is doubled");
  assert.ok(pluck(members, "role").includes("admin"), "there is no admin");

  for (const task of tasks.filter(({ status }) => status === "open")) {
    const named = [
      task.assigneeId,
      task.nextAssigneeId,
      ...(task.rotation?.memberIds ?? []),
    ];
    const strangers = named.filter((id) => id && !memberIds.has(id));
    assert.deepEqual(strangers, [], `${task.title} is with a non-member`);
  }
}
