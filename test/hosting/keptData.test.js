import assert from "node:assert/strict";
import { readFile, readdir } from "node:fs/promises";
import { test } from "node:test";
import { callRoute } from "../api/routeTable.js";
import { addTask, complete } from "../support/tasks.js";
import { siteFor } from "./support/site.js";
import { assertTotalsMatchCompletions } from "./support/stored.js";

const FIXTURES = "test/fixtures/databases";

// A later release may answer more fields, but never fewer, nor other values.
function cutDownTo(model, value) {
  if (!model || !value || typeof model !== "object") return value;
  if (Array.isArray(value)) {
    return value.map((item, index) => cutDownTo(model[index], item));
  }
  return Object.fromEntries(
    Object.keys(model).map((key) => [key, cutDownTo(model[key], value[key])]),
  );
}

for (const release of await readdir(FIXTURES)) {
  test(`a database from ${release} opens whole and takes new writes`, async (t) => {
    const read = (name) => readFile(`${FIXTURES}/${release}/${name}`, "utf8");
    const { token, ids, answers } = JSON.parse(await read("answers.json"));
    const site = await siteFor(t);
    await site.sql(`${await read("dump.sql")} RESET search_path`);
    const server = await site.startWithClock();

    for (const [route, expected] of Object.entries(answers)) {
      const { body } = await callRoute({ server, ids }, route, { token });
      assert.deepEqual([route, cutDownTo(expected, body)], [route, expected]);
    }
    const member = server.clientFor(token);
    await complete(member, { id: ids.task });
    await complete(member, await addTask(member, ids.group));
    await assertTotalsMatchCompletions(site);
  });
}
