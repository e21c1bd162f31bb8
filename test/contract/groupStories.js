import assert from "node:assert/strict";
import {
  assertCodeNotFound,
  assertFields,
  assertInvalid,
  assertNotFound,
  assertRefused,
} from "../support/assertions.js";
import {
  demote,
  groupInput,
  leave,
  makeGroup,
  newInviteCode,
  promote,
} from "../support/groups.js";
import { addTask, earn } from "../support/tasks.js";
import { noticesOf, pluck, rolesIn } from "../support/views.js";

export const groupStories = {
  async "a group is made, previewed and joined"({ ann, ben, group }) {
    const input = groupInput({ name: "Office", emoji: "💼" });
    await assertInvalid(ben.createGroup({ ...input, name: "" }), "name");
    await assertRefused(
      ben.createGroup({ ...input, inviteCode: group.inviteCode }),
      409,
      "invite_code_taken",
    );
    assert.deepEqual(
      await ben.createGroup(input),
      await ben.createGroup(input),
    );
    await assertRefused(makeGroup(ann, [], { id: input.id }), 409, "id_taken");
    await assertNotFound(ann.getGroup(input.id));

    const code = input.inviteCode.toLowerCase();
    await assertCodeNotFound(ann.joinGroup({ code: "ZZZZZZ" }));
    assert.deepEqual(await ann.previewInvite(code), {
      name: "Office",
      emoji: "💼",
      memberCount: 1,
    });
    await ann.joinGroup({ code });
    await assertRefused(ann.joinGroup({ code }), 409, "already_member");
    assert.equal((await ann.previewInvite(code)).groupId, input.id);
    assert.deepEqual(pluck((await ann.listSpaces()).spaces, "role"), [
      null,
      "admin",
      "member",
    ]);
  },

  async "an admin edits and deletes a group"({ ann, ben, group, clock }) {
    const timezone = "Asia/Tokyo";
    const { timezones } = await ann.listTimezones();
    assertFields(
      timezones.find(({ id }) => id === timezone),
      { country: "Japan", offsetMinutes: 540 },
    );

    await assertRefused(
      ben.updateGroup(group.id, { name: "Ben's" }),
      403,
      "admin_only",
    );
    assert.equal(
      (await ann.updateGroup(group.id, { name: "The Loft" })).name,
      "The Loft",
    );
    clock.set("2027-01-31T20:00:00Z");
    await assertRefused(
      ann.updateGroup(group.id, { timezone }),
      409,
      "timezone_changes_month",
    );

    const task = await addTask(ann, group.id, { assigneeId: ben.id });
    await assertRefused(ben.deleteGroup(group.id), 403, "admin_only");
    await ann.deleteGroup(group.id);
    await assertNotFound(ben.getTask(task.id));
    assert.deepEqual(await noticesOf(ben), []);
  },

  async "members are promoted, leave, are removed and come back"({
    ann,
    ben,
    cat,
    group,
  }) {
    const task = await addTask(ann, group.id);
    await assertRefused(leave(ann, group), 409, "last_admin");
    await assertRefused(demote(ann, group, ann), 409, "last_admin");
    await assertRefused(ben.removeMember(group.id, cat.id), 403, "admin_only");
    await promote(ann, group, ben);
    await leave(ann, group);
    assert.equal(
      (await ben.listAssignments(task.id)).assignments[0].reason,
      "left",
    );

    await ben.removeMember(group.id, cat.id);
    await assertNotFound(promote(ben, group, cat));
    await assertCodeNotFound(cat.joinGroup({ code: group.inviteCode }));
    const { inviteCode } = await ben.updateGroup(group.id, {
      inviteCode: newInviteCode(),
    });
    await cat.joinGroup({ code: inviteCode });
    await ann.joinGroup({ code: inviteCode });
    assert.deepEqual((await rolesIn(cat, group)).sort(), [
      "Ann member",
      "Ben admin",
      "Cat member",
    ]);
  },

  async "the switcher and the agenda cover every space"({ ann, ben, group }) {
    await addTask(ben, "personal", { title: "Floss", repeat: "daily" });
    await addTask(ann, group.id, {
      title: "Bins",
      assigneeId: ben.id,
      dueDate: "2027-01-10",
    });
    await addTask(ben, group.id, { dueDate: "2027-02-10" });
    await earn(ann, group.id, 2);
    assert.deepEqual(pluck((await ben.getAgenda()).tasks, "title"), [
      "Floss",
      "Bins",
    ]);
    assertFields((await ben.listSpaces()).spaces[1], {
      dueCount: 1,
      rank: 2,
      memberCount: 3,
    });
  },
};
