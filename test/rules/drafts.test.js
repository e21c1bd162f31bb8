import assert from "node:assert/strict";
import { test } from "node:test";
import { GOOD_HABITS } from "../../constants/goodHabits.js";
import { checkPrizeDraft } from "../../rules/prizeDraft.js";
import { search } from "../../rules/search.js";
import {
  EVERYONE,
  changedFields,
  checkDraft,
  newDraft,
} from "../../rules/taskDraft.js";
import { ordinal } from "../../rules/wording/numbers.js";

const ME = "5f0c1c1e-8a52-4b53-9d0e-0f3a1b2c3d4e";
const draft = (fields) => ({ ...newDraft({ title: "Bins" }, ME), ...fields });
const goal = (goalStars) =>
  checkPrizeDraft({ month: "2027-01", prize: "Pizza", goalStars });

test("a goal is read as people type it", () => {
  for (const typed of [
    "1000",
    " 1,000 ",
    "1.000",
    "1\u202f000",
    "1'000",
    "１０００",
    "1000 Stars",
  ]) {
    assert.equal(goal(typed).values.goalStars, 1000, typed);
  }
  assert.equal(goal("  ").values.goalStars, null);
});

test("a goal that is no whole number in range is refused at its field", () => {
  for (const typed of ["0", "10001", "2.5", "1,5", "-4", "1e3", "lots"]) {
    assert.match(
      goal(typed).fields.goalStars,
      /whole number from 1 to 10,000/,
      typed,
    );
  }
});

test("hidden weekdays and turns are not saved, and an untouched draft changes nothing", () => {
  const { values } = checkDraft(
    draft({ repeatDays: [1], rotation: { mode: "order", memberIds: [] } }),
  );
  assert.equal(changedFields(draft(), values), null);
});

test("Everyone is sent in place of an assignee", () => {
  const { values } = checkDraft(draft({ assigneeId: EVERYONE }));
  assert.deepEqual([values.everyone, values.assigneeId], [true, undefined]);
});

test("a draft names each of its faults at once", () => {
  const { fields } = checkDraft(
    draft({ title: " ", repeat: "weekly", dueDate: "" }),
  );
  assert.deepEqual(Object.keys(fields), ["title", "dueDate", "repeatDays"]);
});

test("every bundled habit has its own id, and saves as a repeating task", () => {
  assert.equal(
    new Set(GOOD_HABITS.map(({ id }) => id)).size,
    GOOD_HABITS.length,
  );
  for (const habit of GOOD_HABITS) {
    assert.notEqual(checkDraft(newDraft(habit, ME)).values.repeat, "none");
  }
});

test("search ignores case, accents, spaces and word order", () => {
  const zones = ["America/Sao_Paulo", "Europe/Zurich"];
  assert.deepEqual(search(zones, "  PAULO são ", String), [zones[0]]);
  assert.deepEqual(search(zones, "Zürich", String), [zones[1]]);
  assert.deepEqual(search(zones, " ", String), zones);
});

test("search puts whole words first", () => {
  const zones = ["Indian/Mahe", "Asia/Kolkata India"];
  assert.deepEqual(search(zones, "india", String), zones.toReversed());
});

test("ranks are written as ordinals", () => {
  assert.equal(
    [1, 2, 3, 4, 11, 13, 21, 112].map(ordinal).join(" "),
    "1st 2nd 3rd 4th 11th 13th 21st 112th",
  );
});
