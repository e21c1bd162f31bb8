import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { assertFields, assertInvalid } from "../support/assertions.js";
import { makeGroup, makeHome } from "../support/groups.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask } from "../support/tasks.js";
import { noticesOf, rowOf } from "../support/views.js";

const server = await startSuiteServer();
const { ann, ben, group } = await makeHome(server);
const task = await addTask(ann, group.id);

const taskField = (limit) => ({
  limit,
  save: (changes) => ann.updateTask(task.id, changes),
  read: () => rowOf(ben, task),
});

// Ann saves each field, and Ben reads the record that holds it.
const FIELDS = {
  displayName: {
    limit: 30,
    save: ann.updateProfile,
    read: async () => (await ben.getGroup(group.id)).members[0],
  },
  name: {
    limit: 40,
    save: (changes) => ann.updateGroup(group.id, changes),
    read: () => ben.getGroup(group.id),
  },
  title: taskField(120),
  notes: taskField(1000),
  prize: {
    limit: 100,
    save: (prize) => ann.savePrize(group.id, "2027-01", prize),
    read: () => ben.getLeaderboard(group.id),
  },
};

const AS_TYPED = [
  "<b>Tom</b> &amp; <script>",
  `O'Neil's "big" \\ day; --`,
  "$1 :id ? %s $& {{x}} $$",
  "شراء الحليب וגם לחם",
  "👨‍👩‍👧‍👦 🇳🇿 👍🏽 洗濯",
  "Cafe\u0301  two  spaces",
  "null",
  "007",
];

// One visible character that takes this many UTF-16 units.
const heavyLetter = (units) => "e".padEnd(units, "\u0301");

for (const [field, { limit, save, read }] of Object.entries(FIELDS)) {
  const assertRejected = (text) =>
    assertInvalid(save({ [field]: text }), field);
  async function assertSaved(text, expected = text) {
    await save({ [field]: text });
    assert.equal((await read())[field], expected);
  }

  describe(field, () => {
    test("markup, quotes, right-to-left text and emoji come back as typed", async () => {
      for (const text of AS_TYPED) await assertSaved(text);
    });

    test("outer spaces are trimmed before the length is counted", async () => {
      await assertSaved(`  ${"a".repeat(limit)} \n`, "a".repeat(limit));
      await (field === "notes" ? assertSaved("  ", "") : assertRejected("  "));
    });

    test(`holds ${limit} characters as people count them, and no more`, async () => {
      for (const character of ["a", "👨‍👩‍👧‍👦"]) {
        await assertSaved(character.repeat(limit));
        await assertRejected(character.repeat(limit + 1));
      }
    });

    test("stores 16 units for each character allowed, and no more", async () => {
      const heaviest = heavyLetter(16).repeat(limit);
      await assertSaved(heaviest);
      await assertRejected(`${heaviest}\u0301`);
    });

    test("refuses NUL and half an emoji", async () => {
      await assertRejected("a\0b");
      await assertRejected("a\ud83d");
    });
  });
}

test("notes keep their line breaks", async () => {
  const notes = "Milk\n\n\tEggs";
  assertFields(await ann.updateTask(task.id, { notes }), { notes });
});

test("new groups, new tasks and their notices carry text as typed", async () => {
  for (const text of AS_TYPED) {
    await ann.updateProfile({ displayName: text });
    const { id } = await makeGroup(ann, [ben], { name: text });
    const fields = { title: text, notes: text, assigneeId: ben.id };
    assertFields(await rowOf(ben, await addTask(ann, id, fields)), fields);
    const [{ groupName, message }] = await noticesOf(ben);
    assert.equal(groupName, text);
    assert.ok(message.split(text).length > 2, message);
  }
});
