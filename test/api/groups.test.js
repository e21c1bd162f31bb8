import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertCodeNotFound,
  assertFields,
  assertInvalid,
  assertNotFound,
  assertRefused,
} from "../support/assertions.js";
import {
  groupInput,
  leave,
  makeGroup,
  makeHome,
  newInviteCode,
} from "../support/groups.js";
import { newEmail, signIn, signUp } from "../support/people.js";
import { request } from "../support/request.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete } from "../support/tasks.js";
import { noticesOf, pluck, rolesIn } from "../support/views.js";

const PUBLIC_URL = "https://hearthstar.example";
const server = await startSuiteServer({ env: { PUBLIC_URL } });

test("the creator of a group is its admin", async () => {
  const ann = await signUp(server, "Ann");
  const input = groupInput({ timezone: "America/New_York" });
  const { status, body } = await request(server, "POST /groups", {
    token: ann.token,
    body: input,
  });
  assert.equal(status, 201);
  assertFields(body, {
    ...input,
    createdBy: ann.id,
    inviteUrl: `${PUBLIC_URL}/join/${input.inviteCode}`,
  });
  assert.deepEqual(await rolesIn(ann, body), ["Ann admin"]);
});

test("a group needs a name, one emoji, a real timezone and an unambiguous code", async () => {
  const ann = await signUp(server, "Ann");
  const faults = {
    id: ["7", undefined],
    name: ["", "   ", undefined],
    emoji: ["", "x", "🏠🏠"],
    timezone: ["Mars/Olympus", "+01:00", ""],
    inviteCode: ["ABCDE", "ABCDEFG", "ABCDEO", "ABCDE0", "ABCDEI", "ABCDE1"],
  };
  for (const [field, values] of Object.entries(faults)) {
    for (const value of values) {
      await assertInvalid(makeGroup(ann, [], { [field]: value }), field);
    }
  }
  assert.deepEqual(pluck((await ann.listSpaces()).spaces, "id"), ["personal"]);
});

test("no two groups share an invite code", async () => {
  const { ben, group } = await makeHome(server);
  const clash = { inviteCode: group.inviteCode };
  const input = groupInput();
  await assertRefused(
    ben.createGroup({ ...input, ...clash }),
    409,
    "invite_code_taken",
  );
  await ben.createGroup(input);
  await assertRefused(
    ben.updateGroup(input.id, clash),
    409,
    "invite_code_taken",
  );
});

test("an invite shows the name, emoji and size, and the id only to a member", async () => {
  const { ben, group } = await makeHome(server);
  const cat = await signUp(server, "Cat");
  const preview = { name: "Flat 3B", emoji: "🏠", memberCount: 2 };
  assert.deepEqual(await cat.previewInvite(group.inviteCode), preview);
  assert.deepEqual(await ben.previewInvite(group.inviteCode), {
    ...preview,
    groupId: group.id,
  });
  await leave(ben, group);
  assert.deepEqual(await ben.previewInvite(group.inviteCode), {
    ...preview,
    memberCount: 1,
  });
});

test("members are listed earliest first, also one who has no name yet", async () => {
  const { group } = await makeHome(server);
  const newcomer = await signIn(server, newEmail());
  await newcomer.joinGroup({ code: group.inviteCode });
  assert.deepEqual(await rolesIn(newcomer, group), [
    "Ann admin",
    "Ben member",
    "New member member",
  ]);
});

test("a code works as people type or paste it", async () => {
  const { ben, group } = await makeHome(server, { inviteCode: "KQ7M2X" });
  assert.equal((await ben.previewInvite("kq7-m2x")).groupId, group.id);
  for (const code of [
    "kq7m2x",
    " KQ7 M2X\n",
    "kq7-m2x",
    "hearthstar://join/KQ7M2X",
    `Join Flat 3B on Hearthstar: ${group.inviteUrl}?from=chat`,
  ]) {
    await leave(ben, group);
    assert.equal((await ben.joinGroup({ code })).id, group.id);
  }
});

test("a wrong code and a second join get the promised messages", async () => {
  const { ben, group } = await makeHome(server);
  for (const code of [newInviteCode(), "O0I1", "' OR 1=1", "%", "______"]) {
    await assertCodeNotFound(ben.joinGroup({ code }));
    await assertCodeNotFound(ben.previewInvite(code));
  }
  await assertRefused(
    ben.joinGroup({ code: group.inviteCode }),
    409,
    "already_member",
    "You're already in this group.",
  );
});

test("regenerating the code ends the old one at once", async () => {
  const { ann, group } = await makeHome(server, { size: 1 });
  const ben = await signUp(server, "Ben");
  const inviteCode = newInviteCode();
  await ann.updateGroup(group.id, { inviteCode });
  await assertCodeNotFound(ben.joinGroup({ code: group.inviteCode }));
  assert.equal((await ben.joinGroup({ code: inviteCode })).id, group.id);
});

test("an admin's edit changes only the fields that it sends", async () => {
  const { ann, ben, group } = await makeHome(server);
  const changes = { name: "The Loft", emoji: "🛋️" };
  await ann.updateGroup(group.id, { ...changes, createdBy: ben.id });
  assert.deepEqual(await ben.getGroup(group.id), { ...group, ...changes });
});

test("deleting a group deletes its tasks, completions, prizes and notices, and no others", async () => {
  const { ann, ben, group } = await makeHome(server);
  const office = await makeGroup(ann, [ben]);
  for (const { id } of [group, office]) {
    await complete(ben, await addTask(ann, id, { assigneeId: ben.id }));
    await ann.savePrize(id, "2027-01", { prize: "Pizza night" });
  }
  await ann.deleteGroup(group.id);

  await assertNotFound(ben.getGroup(group.id));
  await assertCodeNotFound(ben.joinGroup({ code: group.inviteCode }));
  assert.deepEqual(pluck(await noticesOf(ben), "groupId"), [office.id]);
  for (const name of ["Task", "Completion", "MonthlyPrize"]) {
    const left = await server.sequelize.models[name].findAll({
      where: { groupId: [group.id, office.id] },
    });
    assert.deepEqual(pluck(left, "groupId"), [office.id], name);
  }
});
