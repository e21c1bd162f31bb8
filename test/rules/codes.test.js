import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  inviteCodeFromBytes,
  invitePath,
  readInviteCode,
  readSignInCode,
} from "../../rules/codes.js";
import {
  checkInput,
  groupChangesInput,
  joinInput,
  parseInput,
  signInInput,
} from "../../rules/inputs.js";
import { assertProperty } from "../support/property.js";
import { times } from "../support/repeat.js";

const anyInviteCode = fc
  .uint8Array({ minLength: 6, maxLength: 6 })
  .map(inviteCodeFromBytes);
const anySignInCode = fc.stringMatching(/^\d{6}$/);

// Spaces and dashes of the kinds that keyboards and chat apps put in.
const anyGaps = fc.array(
  fc.constantFrom("", " ", "-", "\u00a0", "\u2013", "\u200b", "\n"),
  { minLength: 7, maxLength: 7 },
);

function withGaps(code, gaps) {
  return gaps.map((gap, index) => gap + code.charAt(index)).join("");
}

test("any bytes make six unambiguous characters that the server accepts", () =>
  assertProperty(
    fc.property(anyInviteCode, (inviteCode) => {
      assert.match(inviteCode, /^[A-HJ-NP-Z2-9]{6}$/);
      assert.deepEqual(parseInput(groupChangesInput, { inviteCode }), {
        inviteCode,
      });
    }),
  ));

test("each of the 32 characters is drawn equally often", () => {
  const drawn = [...inviteCodeFromBytes(times(256, (byte) => byte))];
  const counts = [...new Set(drawn)].map(
    (symbol) => drawn.filter((other) => other === symbol).length,
  );
  assert.deepEqual(
    counts,
    times(32, () => 8),
  );
});

test("an invite code is read through case, gaps, a link or a whole message", () =>
  assertProperty(
    fc.property(anyInviteCode, anyGaps, (code, gaps) => {
      for (const typed of [
        withGaps(code.toLowerCase(), gaps),
        `hearthstar:/${invitePath(code)}`,
        `Join us at https://home.example${invitePath(code)}/?from=chat. See you!`,
      ]) {
        assert.deepEqual(parseInput(joinInput, { code: typed }), { code });
      }
    }),
  ));

test("a sign-in code is read through gaps or its email's line, leading zeros and all", () =>
  assertProperty(
    fc.property(anySignInCode, anyGaps, (code, gaps) => {
      assert.equal(readSignInCode(withGaps(code, gaps)), code);
      assert.equal(
        readSignInCode(`Your code is ${code}. It lasts 10 minutes.`),
        code,
      );
    }),
  ));

test("an invite code is picked out of the words and marks around it", () => {
  for (const typed of [
    "KQ7M2X,",
    "“kq7m2x”.",
    "code: KQ7M2X",
    "The code is KQ7-M2X!",
  ]) {
    assert.equal(readInviteCode(typed), "KQ7M2X", typed);
  }
  assert.equal(readInviteCode("CODE 23"), "CODE23");
});

test("full-width characters from an East Asian keyboard are read", () => {
  assert.equal(readSignInCode("０１２３４５"), "012345");
  assert.equal(readInviteCode("ｋｑ７ｍ２ｘ"), "KQ7M2X");
});

test("a sign-in code of the wrong length is refused, not cut to fit", () => {
  for (const code of ["", "12345", "1234567", "12345a", 123456]) {
    const { fields } = checkInput(signInInput, {
      email: "sam@example.com",
      code,
    });
    assert.deepEqual(Object.keys(fields), ["code"]);
  }
});
