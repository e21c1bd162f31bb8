import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { rankScores, sumStars } from "../../rules/ranking.js";
import { assertProperty } from "../support/property.js";
import { pluck } from "../support/views.js";
import { playTask } from "./playedTask.js";

const anyScores = fc
  .array(fc.record({ stars: fc.nat(6), ranked: fc.boolean() }), {
    maxLength: 12,
  })
  .map((scores) => scores.map((score, userId) => ({ ...score, userId })));

test("equal stars share a rank, and the next rank skips", () => {
  const scores = [3, 0, 5, 5].map((stars, userId) => ({
    userId,
    stars,
    ranked: true,
  }));
  assert.deepEqual(pluck(rankScores(scores), "rank"), [1, 1, 3, 4]);
  assert.deepEqual(pluck(rankScores(scores), "userId"), [2, 3, 0, 1]);
});

test("a member's rank is one more than the members ahead, and a leaver has none", () =>
  assertProperty(
    fc.property(anyScores, (scores) => {
      const rows = rankScores(scores);
      for (const { userId, stars, ranked } of scores) {
        const row = rows.find((listed) => listed.userId === userId);
        const ahead = scores.filter(
          (other) => other.ranked && other.stars > stars,
        );
        const rank = ranked ? ahead.length + 1 : null;
        assert.deepEqual(
          row,
          ranked || stars > 0 ? { userId, stars, rank } : undefined,
        );
      }
    }),
  ));

test("a board is best first with leavers last, and loses no stars", () =>
  assertProperty(
    fc.property(anyScores, (scores) => {
      const rows = rankScores(scores);
      const byPlace = (a, b) => !a.rank - !b.rank || b.stars - a.stars;
      assert.deepEqual(rows, rows.toSorted(byPlace));
      assert.equal(sumStars(rows), sumStars(scores));
    }),
  ));

test("a task's completions sum to its value at each tick that stands, whatever it became", () => {
  const stars = fc.integer({ min: 1, max: 5 });
  const anyDays = fc.array(
    fc.record({ before: stars, after: stars, undone: fc.boolean() }),
  );
  return assertProperty(
    fc.property(anyDays, (days) => {
      const task = playTask({ repeat: "daily" });
      let expected = 0;
      for (const day of days) {
        task.edit({ stars: day.before });
        const completion = task.tick();
        task.edit({ stars: day.after });
        if (day.undone) task.undo(completion);
        else expected += day.before;
        assert.equal(
          task.view().completion?.stars,
          day.undone ? undefined : day.before,
        );
        task.wait(1);
      }
      assert.equal(sumStars(task.standing), expected);
    }),
  );
});
