import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/assertions.js";
import { makeGroup, makeHome, newInviteCode } from "../support/groups.js";
import { newEmail, signUp, signUpAll } from "../support/people.js";
import { oneByOne, times } from "../support/repeat.js";
import { request } from "../support/request.js";
import { startSuiteServer } from "../support/suite.js";
import { pluck } from "../support/views.js";

const server = await startSuiteServer();

// Addresses from the range kept for documentation. They only ever appear in a header.
const address = (host) => `203.0.113.${host}`;
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

const askForCode = (email, from) =>
  request(server, "POST /auth/code", { body: { email }, address: from });
const tryCode = (email, code) =>
  request(server, "POST /auth/session", { body: { email, code } });

// Joins and previews share their limits, so guesses alternate between the two.
function tryInvite({ token }, index, from, code = "ZZZZZZ") {
  const options = { token, address: from };
  return index % 2
    ? request(server, `GET /invites/${code}`, options)
    : request(server, "POST /groups/join", { ...options, body: { code } });
}

function assertStatuses(answers, status) {
  assert.deepEqual([...new Set(pluck(answers, "status"))], [status]);
}

function assertTooOften({ status, body }, limit) {
  assert.deepEqual([status, body?.error?.code], [429, "too_often"]);
  assert.match(body.error.message, new RegExp(`\\b${limit}\\b`));
}

// Mails a new code, guesses wrongly so many times, and answers the right one.
async function guessWrongly(email, guesses) {
  await askForCode(email);
  const code = await server.codeFor(email);
  const answers = await oneByOne(guesses, () =>
    tryCode(email, otherThan(code)),
  );
  assert.deepEqual(
    pluck(answers, "status"),
    times(guesses, () => 400),
  );
  return code;
}

test("an email gets 5 codes an hour, however it is typed, also over a restart", async () => {
  const ann = await signUp(server, "Ann");
  assertStatuses(
    await oneByOne(4, (host) => askForCode(ann.email, address(host))),
    204,
  );
  await server.restart();
  assertTooOften(await askForCode(ann.email.toUpperCase(), address(5)), 5);

  const mails = server.mailbox.mails.filter(({ to }) => to === ann.email);
  assert.equal(mails.length, 5);
  assert.equal((await tryCode(ann.email, mails.at(-1).code)).status, 200);
  assert.equal((await ann.getProfile()).id, ann.id);
});

test("a network address gets 200 codes an hour", async () => {
  const ask = (host) => askForCode(newEmail(), address(host));
  const batches = await oneByOne(8, () =>
    Promise.all(times(25, () => ask(10))),
  );
  assertStatuses(batches.flat(), 204);
  assertTooOften(await ask(10), 200);
  assert.equal((await ask(11)).status, 204);
});

test("a code survives 4 wrong guesses and not 5, and a new one works again", async () => {
  const email = newEmail();
  assert.equal(
    (await tryCode(email, await guessWrongly(email, 4))).status,
    200,
  );
  assertTooOften(await tryCode(email, await guessWrongly(email, 5)), 5);
  assert.equal(
    (await tryCode(email, await guessWrongly(email, 0))).status,
    200,
  );
});

test("guesses made at the same moment are counted one by one", async () => {
  const email = newEmail();
  const wrong = otherThan(await guessWrongly(email, 0));
  const answers = await Promise.all(times(12, () => tryCode(email, wrong)));
  assert.deepEqual(
    pluck(answers, "status").sort(),
    times(12, (index) => (index < 5 ? 400 : 429)),
  );
});

test("an email survives 19 wrong guesses a day and not 20, whatever is resent", async () => {
  async function signInAfter(rounds) {
    const email = newEmail();
    for (const guesses of rounds) await guessWrongly(email, guesses);
    return tryCode(email, await guessWrongly(email, 0));
  }
  assert.equal((await signInAfter([5, 5, 5, 4])).status, 200);
  assertTooOften(await signInAfter([5, 5, 5, 5]), 20);
});

test("a user gets 20 wrong invite codes an hour, and right ones are not counted", async () => {
  const { ann, group } = await makeHome(server, { size: 1 });
  const ben = await signUp(server, "Ben");
  const preview = (person) =>
    tryInvite(person, 1, address(20), group.inviteCode);
  assertStatuses(
    await oneByOne(19, (index) => tryInvite(ben, index, address(index))),
    404,
  );
  assertStatuses(await oneByOne(3, () => preview(ben)), 200);
  assert.equal((await tryInvite(ben, 0)).status, 404);

  assertTooOften(await tryInvite(ben, 0), 20);
  assertTooOften(await preview(ben), 20);
  assert.equal((await preview(ann)).status, 200);
  assert.equal((await ben.getProfile()).id, ben.id);
});

test("a network address gets 200 wrong invite codes an hour", async () => {
  const [latecomer, ...guessers] = await signUpAll(
    server,
    ...times(11, String),
  );
  const answers = await Promise.all(
    guessers.map((guesser) =>
      oneByOne(20, (index) => tryInvite(guesser, index, address(30))),
    ),
  );
  assertStatuses(answers.flat(), 404);
  assertTooOften(await tryInvite(latecomer, 0, address(30)), 200);
  assert.equal((await tryInvite(latecomer, 0, address(31))).status, 404);
});

test("a user gets 60 new invite codes an hour, by creating or regenerating", async () => {
  const { ann, group } = await makeHome(server, { size: 1 });
  const regenerate = () =>
    ann.updateGroup(group.id, { inviteCode: newInviteCode() });
  await oneByOne(29, () => makeGroup(ann));
  await oneByOne(30, regenerate);
  await assertRefused(regenerate(), 429, "too_often", /\b60\b/);
  await assertRefused(makeGroup(ann), 429, "too_often", /\b60\b/);
  assert.equal(
    (await ann.updateGroup(group.id, { name: "Loft" })).name,
    "Loft",
  );
});

test("a clash counts as a new invite code, so clashes cannot be used to find groups", async () => {
  const { ben, group } = await makeHome(server);
  const clash = () => makeGroup(ben, [], { inviteCode: group.inviteCode });
  await oneByOne(60, () => assertRefused(clash(), 409, "invite_code_taken"));
  await assertRefused(clash(), 429, "too_often");
});

test("an hourly limit lifts after its hour", async (t) => {
  // The rate limiter's library reads Date rather than the server's clock.
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const pass = (minutes) => {
    t.mock.timers.tick(minutes * 60_000);
    server.clock.advance({ minutes });
  };
  const email = newEmail();
  await oneByOne(5, () => askForCode(email));
  pass(59);
  assertTooOften(await askForCode(email), 5);
  pass(2);
  assert.equal((await askForCode(email)).status, 204);
});
