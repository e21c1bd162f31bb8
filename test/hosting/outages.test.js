import assert from "node:assert/strict";
import { test } from "node:test";
import { createHttpBackend } from "../../services/api/httpBackend.js";
import { assertRefused, outcomesOf } from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { newEmail, signIn } from "../support/people.js";
import { oneByOne, times } from "../support/repeat.js";
import { addTask } from "../support/tasks.js";
import { noticeCounts, starsOf, titlesIn } from "../support/views.js";
import { startProxy } from "./support/proxy.js";
import { siteFor } from "./support/site.js";
import { assertWokenBy, eventually, letPollSettle } from "./support/waiting.js";

async function homeBehindDatabaseProxy(t) {
  const site = await siteFor(t);
  const proxy = await startProxy(t, site.database.url);
  const server = await site.start({ env: { DATABASE_URL: proxy.url } });
  return { site, proxy, ...(await makeHome(server)) };
}

for (const [fault, state] of [
  ["cut", "cut off"],
  ["goSilent", "silent"],
]) {
  test(`with the database ${state} it answers 503, then recovers, live updates included`, async (t) => {
    const { proxy, ann, ben, group } = await homeBehindDatabaseProxy(t);
    proxy[fault]();
    const outcomes = await outcomesOf([
      ann.checkHealth(),
      ann.listSpaces(),
      addTask(ann, group.id),
      ann.requestCode({ email: newEmail() }),
    ]);
    assert.deepEqual(
      outcomes,
      times(4, () => "database_away"),
    );

    proxy.mend();
    assert.deepEqual(await eventually(() => titlesIn(ann, group.id)), []);
    await Promise.all(times(12, () => ann.listSpaces()));
    await assertWokenBy(ann, ben, group);
  });
}

test("writes caught by a cut answer 503, and their retries save once", async (t) => {
  const { proxy, ann, group } = await homeBehindDatabaseProxy(t);
  const ids = times(30, () => crypto.randomUUID());
  const sendAll = () => ids.map((id) => addTask(ann, group.id, { id }));

  const attempts = sendAll();
  await Promise.race(attempts);
  proxy.cut();
  for (const outcome of await outcomesOf(attempts)) {
    assert.match(outcome, /^(ok|database_away)$/);
  }
  proxy.mend();
  await Promise.all(sendAll());
  assert.equal((await titlesIn(ann, group.id)).length, ids.length);
});

test("a poll that waited through a cut hears what it missed", async (t) => {
  const { site, proxy, ann, ben, group } = await homeBehindDatabaseProxy(t);
  const unaffected = await site.start();
  const poll = ben.waitForChanges((await ben.waitForChanges()).cursor);
  await letPollSettle();

  proxy.cut();
  await addTask(unaffected.as(ann), group.id);
  await unaffected.stop("SIGTERM");
  proxy.mend();
  assert.deepEqual((await poll).spaceIds, [group.id]);
});

test("with SMTP down sign-in says so, uses up no allowance, and works on the next try", async (t) => {
  const site = await siteFor(t);
  const proxy = await startProxy(t, site.mailbox.url);
  const server = await site.start({ env: { SMTP_URL: proxy.url } });
  const email = newEmail();

  proxy.cut();
  await oneByOne(6, () =>
    assertRefused(
      server.clientFor(null).requestCode({ email }),
      503,
      "mail_away",
    ),
  );
  proxy.mend();
  assert.equal((await signIn(server, email)).user.email, email);
});

test("a reply lost after the commit, then a retry, saves once", async (t) => {
  const server = await (await siteFor(t)).start();
  const proxy = await startProxy(t, server.url);
  const { ann, ben, group } = await makeHome(server);
  const phone = createHttpBackend({ serverUrl: proxy.url }).clientFor(
    ann.token,
  );
  const task = {
    id: crypto.randomUUID(),
    title: "Dust",
    stars: 3,
    assigneeId: ben.id,
  };
  const completion = { id: crypto.randomUUID() };
  const writes = [
    () => phone.createTask(group.id, task),
    () => phone.completeTask(task.id, completion),
  ];
  async function assertSavedOnce() {
    assert.deepEqual(await titlesIn(ann, group.id), ["Dust"]);
    assert.equal(await starsOf(ann, group.id), 3);
    assert.deepEqual(await noticeCounts([ben]), [1]);
  }

  proxy.loseReplies();
  for (const write of writes) await assertRefused(write(), 0, "offline");
  await assertSavedOnce();
  proxy.mend();
  for (const write of writes) await write();
  await assertSavedOnce();
});
