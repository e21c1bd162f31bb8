import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { request } from "../support/request.js";
import { addTask, complete } from "../support/tasks.js";
import { siteFor } from "./support/site.js";

const PRIVATE = "Private words";

test("logs are JSON without tokens, codes, emails or text, even about faults", async (t) => {
  const site = await siteFor(t);
  const server = await site.start();
  const { ann, ben, group } = await makeHome(server, { name: PRIVATE });
  const fields = { title: PRIVATE, notes: PRIVATE, assigneeId: ben.id };
  await ann.updateProfile({ displayName: PRIVATE, pushToken: PRIVATE });
  await ben.previewInvite(group.inviteCode);
  await fetch(`${server.url}/join/${group.inviteCode}`);
  await complete(ben, await addTask(ann, group.id, fields));
  await request(server, "PATCH /me", { token: ann.token, text: `{${PRIVATE}` });

  // PostgreSQL's error quotes the whole row that it refuses.
  await site.sql("ALTER TABLE tasks ADD CHECK (false) NOT VALID");
  await assertRefused(addTask(ann, group.id, fields), 500, "server_error");
  await server.stop("SIGTERM");

  const entries = server.output.map((line) => JSON.parse(line));
  assert.ok(entries.some(({ route }) => route?.endsWith("/invites/:code")));
  assert.ok(entries.some(({ msg }) => msg === "server_error"));
  // These three hold digits that could match a sign-in code by chance.
  const logged = JSON.stringify(
    entries.map(({ time, pid, hostname, ...entry }) => entry),
  );
  const codes = site.mailbox.mails.map(({ code }) => code);
  const secrets = [
    PRIVATE,
    "@example.com",
    ann.token,
    ben.token,
    group.inviteCode,
    ...codes,
  ];
  assert.deepEqual(
    secrets.filter((secret) => logged.includes(secret)),
    [],
  );
});
