import assert from "node:assert/strict";
import { test } from "node:test";
import { readFile } from "node:fs/promises";
import { assertFields } from "../support/assertions.js";
import { makeGroup } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { request } from "../support/request.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask } from "../support/tasks.js";

const server = await startSuiteServer();
const ann = await signUp(server, "Ann");

const send = (route, options) =>
  request(server, route, { token: ann.token, ...options });

function assertError(answer, status, code) {
  assert.deepEqual([answer.status, answer.body.error.code], [status, code]);
  assert.match(answer.body.error.message, /\w+ \w+/);
}

test("the server has exactly the routes that docs/api.md names", async () => {
  const docs = await readFile(
    new URL("../../docs/api.md", import.meta.url),
    "utf8",
  );
  const rows = docs.matchAll(/^\| (?:`([A-Z]+)`, )?`([A-Z]+) (\/\S+)`/gm);
  const documented = [...rows].flatMap(([, first, second, path]) =>
    [first, second].filter(Boolean).map((method) => `${method} ${path}`),
  );
  assert.deepEqual([...server.routes].sort(), documented.sort());
});

test("an unknown API route is a JSON 404", async () => {
  assertError(await send("GET /nothing-here"), 404, "not_found");
  assertError(await send("PUT /me", { body: {} }), 404, "not_found");
});

test("a body that is missing, broken or not an object is a 400", async () => {
  for (const text of [undefined, "", "{", "[]", "null", '"title"']) {
    assertError(
      await send("POST /spaces/personal/tasks", { text }),
      400,
      "invalid_input",
    );
  }
});

test("a body can be 100 KB, and no more", async () => {
  const padded = (bytes) => send("PATCH /me", { text: "{}".padEnd(bytes) });
  assert.equal((await padded(100 * 1024)).status, 200);
  const answer = await padded(100 * 1024 + 1);
  assertError(answer, 413, "too_large");
  assert.match(answer.body.error.message, /100 KB/);
});

test("an id means the same in either letter case", async () => {
  const id = crypto.randomUUID();
  const group = await makeGroup(ann);
  await addTask(ann, group.id.toUpperCase(), { id: id.toUpperCase() });
  assertFields(await ann.getTask(id.toUpperCase()), { id, groupId: group.id });
});

test("without a public address, a group has no invite link", async () => {
  assert.equal((await makeGroup(ann)).inviteUrl, null);
});
