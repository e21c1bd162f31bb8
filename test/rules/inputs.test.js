import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  checkInput,
  codeRequestInput,
  groupChangesInput,
  joinInput,
  newGroupInput,
  newTaskInput,
  prizeInput,
  profileInput,
  signInInput,
  taskChangesInput,
} from "../../rules/inputs.js";
import { assertProperty } from "../support/property.js";
import { anyDay } from "./calendar.js";

// The value as it would be stored, or undefined if it is refused.
const read = (schema, field) => (value) =>
  checkInput(schema, { [field]: value }).values?.[field];

const readName = read(profileInput, "displayName");
const readTitle = read(taskChangesInput, "title");
const readEmail = read(codeRequestInput, "email");

function assertAccepts(readField, { good, bad }) {
  assert.deepEqual(good.map(readField), good);
  assert.deepEqual(
    bad.filter((value) => readField(value) !== undefined),
    [],
  );
}

test("length is counted in the characters that people see", () => {
  const character = fc.constantFrom(
    "a",
    "ß",
    "字",
    "ش",
    "e\u0301",
    "😀",
    "👍🏽",
    "🇳🇿",
    "👨‍👩‍👧‍👦",
    "1️⃣",
  );
  return assertProperty(
    fc.property(
      fc.array(character, { minLength: 26, maxLength: 34 }),
      (characters) => {
        const name = characters.join("");
        assert.equal(
          readName(` ${name}\n`),
          characters.length <= 30 ? name : undefined,
        );
      },
    ),
  );
});

test("whatever is typed, a title is refused or is one trimmed, storable line that saves again unchanged", () => {
  const awkward = fc.constantFrom(
    " ",
    "\n",
    "\t",
    "\0",
    "\ud83d",
    "\u200b",
    "\u2028",
  );
  const anyText = fc.stringOf(
    fc.oneof(fc.char16bits(), fc.fullUnicode(), fc.char(), awkward),
  );
  return assertProperty(
    fc.property(anyText, (typed) => {
      const title = readTitle(typed);
      fc.pre(title !== undefined);
      assert.ok(title.isWellFormed());
      assert.doesNotMatch(title, /^$|^\s|\s$|[\0\n\u2028]/);
      assert.equal(readTitle(title), title);
    }),
  );
});

test("a pasted line break becomes a space, and invisible text is no title", () => {
  assert.equal(readTitle("Buy\r\nmilk"), "Buy milk");
  assertAccepts(readTitle, {
    good: ["0", "-", "😀"],
    bad: ["", "\u00a0", "\u200b\u200f", "\u3000"],
  });
});

test("no schema throws on any JSON", () => {
  const schemas = [
    signInInput,
    profileInput,
    newGroupInput,
    joinInput,
    newTaskInput,
    prizeInput,
  ];
  for (const schema of schemas) {
    const anyBody = fc.dictionary(
      fc.constantFrom(...Object.keys(schema.entries)),
      fc.jsonValue(),
    );
    assertProperty(
      fc.property(fc.oneof(anyBody, fc.jsonValue()), (body) => {
        const { values, fields } = checkInput(schema, body);
        assert.ok(
          values ??
            Object.values(fields).every((message) => message.endsWith(".")),
        );
      }),
    );
  }
});

test("an email is read as people type or paste it", () => {
  for (const typed of [
    " Sam@Example.COM ",
    "Sam Lee <sam@example.com>",
    "mailto:sam@example.com",
  ]) {
    assert.equal(readEmail(typed), "sam@example.com");
  }
  assertAccepts(readEmail, {
    good: ["o'neil+home@mail.example.co.uk"],
    bad: [
      "sam",
      "sam@example",
      "sam @example.com",
      "sam@example.com\nBcc: a@example.com",
      `${"a".repeat(250)}@example.com`,
    ],
  });
});

test("a due date is a real day", () => {
  const readDay = read(taskChangesInput, "dueDate");
  assertAccepts(readDay, {
    good: ["2028-02-29", null],
    bad: ["2027-02-29", "2027-04-31", "2027-00-10", "2027-1-5", "0027-01-05"],
  });
  return assertProperty(fc.property(anyDay, (day) => readDay(day) === day));
});

test("a group's emoji is one emoji of any build", () => {
  assertAccepts(read(groupChangesInput, "emoji"), {
    good: ["🏠", "❤️", "👍🏽", "🇳🇿", "👨‍👩‍👧‍👦", "3️⃣", "🏴󠁧󠁢󠁳󠁣󠁴󠁿"],
    bad: ["", "3", "A", "🏠🏠", "🏠x"],
  });
});

test("a timezone is any name that devices report, old ones too", () => {
  assertAccepts(read(profileInput, "timezone"), {
    good: [
      "UTC",
      "Asia/Calcutta",
      "Asia/Kolkata",
      "Etc/GMT+5",
      "America/Argentina/Buenos_Aires",
      "America/Port-au-Prince",
    ],
    bad: ["", "London", "+01:00", "Europe/London; --"],
  });
});

test("weekdays are stored once each, in order", () => {
  assert.deepEqual(
    read(taskChangesInput, "repeatDays")([6, 0, 6, 3]),
    [0, 3, 6],
  );
});
