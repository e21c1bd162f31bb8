import assert from "node:assert/strict";
import { test } from "node:test";
import { createHash } from "node:crypto";
import {
  assertFields,
  assertInvalid,
  assertRefused,
  outcomesOf,
} from "../support/assertions.js";
import { newEmail, signIn, signUp, signUpAll } from "../support/people.js";
import { times } from "../support/repeat.js";
import { request } from "../support/request.js";
import { startSuiteServer } from "../support/suite.js";
import { titlesIn } from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;
const visitor = server.clientFor(null);

async function askForCode(email = newEmail()) {
  await visitor.requestCode({ email });
  return { email, code: await server.codeFor(email) };
}

const assertWrongCode = (answer) =>
  assertRefused(visitor.signIn(answer), 400, "wrong_code");
const assertSignedOut = (client) =>
  assertRefused(client.getProfile(), 401, "signed_out");

async function everythingStored() {
  const tables = await server.sequelize.getQueryInterface().showAllTables();
  const rowsOf = (table) =>
    server.sequelize.query(`SELECT to_json(t) FROM "${table}" t`, {
      type: "SELECT",
    });
  return JSON.stringify(await Promise.all(tables.map(rowsOf)));
}

test("a mailed code opens a new account with no name and an empty list", async () => {
  const answer = await askForCode();
  assert.match(answer.code, /^\d{6}$/);
  const mail = server.mailbox.mails.at(-1);
  assert.ok(mail.text.includes(answer.code) && mail.html.includes(answer.code));

  const { token, user } = await visitor.signIn({
    ...answer,
    timezone: "Asia/Tokyo",
  });
  assertFields(user, {
    email: answer.email,
    displayName: null,
    timezone: "Asia/Tokyo",
    notifyAssign: true,
    notifyMonthEnd: true,
    pushToken: null,
  });
  assert.deepEqual(await titlesIn(server.clientFor(token), "personal"), []);
});

test("a code works once, also when it is sent twice at the same moment", async () => {
  const answer = await askForCode();
  const outcomes = await outcomesOf(times(2, () => visitor.signIn(answer)));
  assert.deepEqual(outcomes.sort(), ["ok", "wrong_code"]);
  await assertWrongCode(answer);
});

test("a code lasts ten minutes", async () => {
  const [prompt, late] = await Promise.all([askForCode(), askForCode()]);
  clock.advance({ minutes: 9, seconds: 59 });
  assert.equal((await visitor.signIn(prompt)).user.email, prompt.email);
  clock.advance({ seconds: 2 });
  await assertWrongCode(late);
});

test("a new code replaces the old one", async () => {
  const old = await askForCode();
  const fresh = await askForCode(old.email);
  await assertWrongCode(old);
  assert.equal((await visitor.signIn(fresh)).user.email, old.email);
});

test("a code opens only the address that it was mailed to", async () => {
  const { code } = await askForCode();
  await assertWrongCode({ email: newEmail(), code });
});

test("no answer shows whether an address has an account", async () => {
  const ann = await signUp(server, "Ann");
  const answersFor = async (email) => {
    const body = { email, code: "000000" };
    const guess = await request(server, "POST /auth/session", { body });
    const ask = await request(server, "POST /auth/code", { body });
    return [ask.status, ask.body, guess.status, guess.body];
  };
  const known = await answersFor(ann.email);
  assert.deepEqual(known.slice(0, 3), [204, null, 400]);
  assert.deepEqual(await answersFor(newEmail()), known);
});

test("an email is one account however it is typed", async () => {
  const sam = await signIn(server, "Sam@Example.com");
  for (const typed of ["sam@example.com", "  SAM@EXAMPLE.COM "]) {
    const { user } = await signIn(server, typed);
    assertFields(user, { id: sam.id, email: "sam@example.com" });
  }
});

test("a code may be typed with spaces and hyphens", async () => {
  const { email, code } = await askForCode();
  const typed = ` ${code.slice(0, 2)} ${code.slice(2, 4)}-${code.slice(4)} `;
  const { user } = await visitor.signIn({ email, code: typed });
  assert.equal(user.email, email);
});

test("a malformed email is refused at its field, and nothing is mailed", async () => {
  const mailed = server.mailbox.mails.length;
  for (const email of ["", "sam", "sam@", "a@example.com, b@example.com", 7]) {
    await assertInvalid(visitor.requestCode({ email }), "email");
  }
  assert.equal(server.mailbox.mails.length, mailed);
});

test("the database holds no token, no code and no unkeyed hash of a code", async () => {
  const { token } = await signUp(server, "Ann");
  const { code } = await askForCode();
  const stored = await everythingStored();
  const hashes = ["hex", "base64", "base64url"].map((encoding) =>
    createHash("sha256").update(code).digest(encoding),
  );
  for (const secret of [token, `"${code}"`, ...hashes]) {
    assert.ok(!stored.includes(secret), `${secret} is stored`);
  }
});

test("a token is long enough for 256 bits, and no other is accepted", async () => {
  const { token } = await signUp(server, "Ann");
  assert.ok(Buffer.from(token, "base64url").length >= 32);
  await assertSignedOut(server.clientFor(token.slice(1)));
  await assertSignedOut(visitor);
});

test("signing out ends that device's session and clears the push token", async () => {
  const phone = await signUp(server, "Ann");
  const laptop = await signIn(server, phone.email);
  await phone.updateProfile({ pushToken: "ann-phone" });
  await phone.signOut();
  await assertSignedOut(phone);
  assertFields(await laptop.getProfile(), {
    displayName: "Ann",
    pushToken: null,
  });
});

test("a session ends after 90 idle days, and use keeps it alive", async () => {
  const [regular, idle] = await signUpAll(server, "Ann", "Ben");
  clock.advance({ days: 89, hours: 23 });
  await regular.getProfile();
  clock.advance({ hours: 2 });
  await assertSignedOut(idle);
  clock.advance({ days: 89 });
  assert.equal((await regular.getProfile()).id, regular.id);
});
