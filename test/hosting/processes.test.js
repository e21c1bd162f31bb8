import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { after, test } from "node:test";
import { outcomesOf } from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { newEmail } from "../support/people.js";
import { times } from "../support/repeat.js";
import { addTask, earn } from "../support/tasks.js";
import { noticeCounts, pluck, winnersOf } from "../support/views.js";
import { createSite } from "./support/site.js";
import { assertWokenBy } from "./support/waiting.js";

const site = await createSite();
after(site.close);
const servers = await Promise.all(times(2, site.startWithClock));
const [first, second] = servers;

test("processes that start together on an empty database migrate it once", async () => {
  const applied = await site.sql("SELECT name FROM migrations ORDER BY name");
  assert.deepEqual(
    pluck(applied, "name"),
    await readdir("server/database/migrations"),
  );
});

test("a code mailed by one process signs in on the other", async () => {
  const email = newEmail();
  await first.clientFor(null).requestCode({ email });
  const code = await first.codeFor(email);
  const { token } = await second.clientFor(null).signIn({ email, code });
  assert.equal((await first.clientFor(token).getProfile()).email, email);
});

test("a rate limit is shared between them", async () => {
  const email = newEmail();
  const outcomes = await outcomesOf(
    times(8, (index) =>
      servers[index % 2].clientFor(null).requestCode({ email }),
    ),
  );
  assert.deepEqual(outcomes.sort(), [
    ...times(5, () => "ok"),
    ...times(3, () => "too_often"),
  ]);
});

test("a write on one wakes a poll on the other", async () => {
  const { ann, ben, group } = await makeHome(first);
  await assertWokenBy(ann, second.as(ben), group);
  await assertWokenBy(second.as(ben), ann, group);
});

test("a cursor from one catches up on the other", async () => {
  const { ann, ben, group } = await makeHome(first);
  const { cursor } = await ben.waitForChanges();
  await addTask(ann, group.id);
  const { spaceIds } = await second.as(ben).waitForChanges(cursor);
  assert.deepEqual(spaceIds, [group.id]);
});

test("a month opened on both at once closes once", async () => {
  const { ann, ben, people, group } = await makeHome(first, { size: 4 });
  await earn(ben, group.id, 3);
  for (const server of servers) await server.setTime("2027-02-01T09:00Z");

  await Promise.all(
    servers.flatMap((server) =>
      people.map((person) => server.as(person).listSpaces()),
    ),
  );
  assert.deepEqual(await winnersOf(ann, group, "2027-01"), ["Ben"]);
  assert.deepEqual(await noticeCounts(people, "monthEnd"), [1, 1, 1, 1]);
});
