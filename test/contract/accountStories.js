import assert from "node:assert/strict";
import {
  assertFields,
  assertInvalid,
  assertNotFound,
  assertRefused,
} from "../support/assertions.js";
import { newEmail, signIn } from "../support/people.js";
import { oneByOne } from "../support/repeat.js";
import { addTask, earn } from "../support/tasks.js";
import { noticesOf, pluck, standings } from "../support/views.js";

export const accountStories = {
  async "a newcomer signs in, fills in a profile and signs out"({
    backend,
    ann,
  }) {
    const visitor = backend.clientFor(null);
    const email = newEmail();
    assert.deepEqual(await visitor.checkHealth(), { status: "ok" });
    await assertRefused(visitor.listSpaces(), 401, "signed_out");
    await assertInvalid(visitor.requestCode({ email: "sam" }), "email");
    await assertRefused(
      visitor.signIn({ email, code: "123456" }),
      400,
      "wrong_code",
    );

    const sam = await signIn(backend, email.toUpperCase(), "Asia/Tokyo");
    assertFields(sam.user, {
      email,
      displayName: null,
      timezone: "Asia/Tokyo",
    });
    await assertInvalid(sam.updateProfile({ displayName: " " }), "displayName");
    await ann.updateProfile({ pushToken: "tablet" });
    await sam.updateProfile({ displayName: " Sam ", pushToken: "tablet" });
    assertFields(await sam.getProfile(), {
      displayName: "Sam",
      pushToken: "tablet",
    });
    assert.equal((await ann.getProfile()).pushToken, null);

    assert.equal(await sam.signOut(), null);
    await assertRefused(sam.getProfile(), 401, "signed_out");
    assertFields((await signIn(backend, email)).user, {
      id: sam.id,
      pushToken: null,
    });
  },

  async "a member deletes their account, and the last admin cannot"({
    ann,
    ben,
    group,
  }) {
    await earn(ben, group.id, 3);
    const task = await addTask(ben, group.id);
    await assertRefused(ann.deleteAccount(), 409, "last_admin", /Flat 3B/);
    await ben.deleteAccount();
    await assertRefused(ben.getProfile(), 401, "signed_out");
    assert.equal((await standings(ann, group)).at(-1), "- Former member 3");
    assert.deepEqual(pluck(await noticesOf(ann), "taskId"), [task.id]);
  },

  async "notices arrive, obey their toggle and are read"({
    ann,
    ben,
    cat,
    group,
  }) {
    await cat.updateProfile({ notifyAssign: false });
    await oneByOne(2, () => addTask(ann, group.id, { everyone: true }));
    assert.deepEqual(await noticesOf(cat), []);
    const [, older] = await noticesOf(ben);
    await assertNotFound(ann.markNoticesRead({ upToId: older.id }));
    await ben.markNoticesRead({ upToId: older.id });
    assert.deepEqual(pluck(await noticesOf(ben), "read"), [false, true]);
    assert.equal((await ben.listSpaces()).unreadCount, 1);
  },

  async "a long list comes in pages"({ ann, ben, group }) {
    await oneByOne(101, () => addTask(ann, group.id, { assigneeId: ben.id }));
    const first = await ben.listNotices();
    const second = await ben.listNotices(first.nextCursor);
    assert.deepEqual(
      [first.notices.length, second.notices.length, second.nextCursor],
      [100, 1, null],
    );
  },

  async "a poll hears of changes, of a new day and of a lost group"({
    ann,
    ben,
    group,
    clock,
  }) {
    let { cursor } = await ben.waitForChanges();
    for (const [change, spaceIds] of [
      [() => addTask(ann, group.id), [group.id]],
      [() => addTask(ben, "personal"), ["personal"]],
      [() => ann.removeMember(group.id, ben.id), [group.id]],
    ]) {
      const [answer] = await Promise.all([
        ben.waitForChanges(cursor),
        change(),
      ]);
      assertFields(answer, { spaceIds });
      cursor = answer.cursor;
    }
    clock.advance({ days: 1 });
    assertFields(await ben.waitForChanges(cursor), { spaceIds: ["personal"] });
  },

  async "a cancelled poll rejects, and not with a refusal"({ ann }) {
    const controller = new AbortController();
    const { cursor } = await ann.waitForChanges();
    const waiting = ann.waitForChanges(cursor, controller.signal);
    controller.abort();
    await assert.rejects(waiting, (error) => error.name !== "Refusal");
  },
};
