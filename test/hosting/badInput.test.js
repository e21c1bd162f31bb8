import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import * as inputs from "../../rules/inputs.js";
import { CALLERS, ROUTES, nameParameters } from "../api/routeTable.js";
import { makeCast, makeScene } from "../api/scene.js";
import { assertProperty } from "../support/property.js";
import { request } from "../support/request.js";
import { badText, badValue, unreadableJson } from "./support/badValues.js";
import { createSite } from "./support/site.js";
import { SIZES } from "./support/sizes.js";
import { summarise, tableNames } from "./support/stored.js";

// The routes that take more fields than the route table's good body has.
const FORMS = {
  "POST /auth/session": inputs.signInInput,
  "PATCH /me": inputs.profileInput,
  "PATCH /groups/:id": inputs.groupChangesInput,
  "POST /spaces/:space/tasks": inputs.newTaskInput,
  "PATCH /tasks/:id": inputs.taskChangesInput,
};
// Counting wrong guesses is the one thing that a refusal is meant to change.
const GUESS_COUNTERS = ["rate_limits", "sign_in_codes"];
const PARAMETER = /(?<=\/):\w+/g;

const site = await createSite();
after(site.close);
const server = await site.startWithClock();
const cast = await makeCast(server);
const tables = (await tableNames(site)).filter(
  (name) => !GUESS_COUNTERS.includes(name),
);
const fingerprint = () =>
  summarise(site, tables, "sum(hashtext(stored::text))");

// Only one part of a good request is spoiled, so that it gets past the checks on the others.
function flawsOf(route, goodBody) {
  const some = (names, values) =>
    fc.dictionary(fc.constantFrom(...names), values, {
      minKeys: 1,
      maxKeys: Math.min(names.length, 2),
    });
  const parameters = nameParameters(route).match(PARAMETER);
  const fields = Object.keys(FORMS[route]?.entries ?? goodBody ?? {});
  const flaws = [
    route.startsWith("GET")
      ? fc.record({
          query: some(
            ["cursor", "month"],
            fc.array(badText, { minLength: 1, maxLength: 2 }),
          ),
        })
      : fc.record({ text: unreadableJson }),
  ];
  if (parameters)
    flaws.push(
      fc.record({
        path: some(
          parameters,
          badText.filter((text) => !/^\.*$/.test(text)),
        ),
      }),
    );
  if (fields.length > 0) {
    flaws.push({
      weight: 6,
      arbitrary: fc.record({ body: some(fields, badValue) }),
    });
  }
  return fc.oneof(...flaws);
}

function addressOf(route, ids, { path, query = {} }) {
  const filled = nameParameters(route).replace(PARAMETER, (name) =>
    encodeURIComponent((path?.[name] ?? ids[name.slice(1)]).toWellFormed()),
  );
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    values.map((value) => [name, value]),
  );
  return `${filled}?${new URLSearchParams(pairs)}`;
}

const numRuns = Math.ceil(SIZES.badRequests / Object.keys(ROUTES).length);

for (const [route, [statuses, makeBody]] of Object.entries(ROUTES)) {
  test(`${route} survives bad input, and a refusal changes nothing`, async () => {
    const scene = await makeScene(server, cast);
    const { token } =
      cast[CALLERS[statuses.findLastIndex((status) => status < 300)]];
    const flaws = flawsOf(route, await makeBody?.(scene));
    let stored = await fingerprint();

    const holds = fc.asyncProperty(flaws, async (flaw) => {
      await site.sql("DELETE FROM rate_limits");
      const { status, body } = await request(
        server,
        addressOf(route, scene.ids, flaw),
        {
          token,
          text: flaw.text,
          body: makeBody && { ...(await makeBody(scene)), ...flaw.body },
        },
      );
      const before = stored;
      stored = await fingerprint();
      assert.ok(status < 500, `answered ${status}`);
      if (status < 400) return;
      assert.ok(body.error.code && body.error.message);
      assert.deepEqual(stored, before);
    });
    await assertProperty(holds, { numRuns });
  });
}
