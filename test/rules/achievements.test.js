import assert from "node:assert/strict";
import { test } from "node:test";
import { listAchievements } from "../../rules/achievements.js";
import { TODAY } from "../support/clock.js";
import { pluck } from "../support/views.js";
import { plusDays } from "./calendar.js";

const NOTHING = {
  stars: 0,
  completed: 0,
  goalsReached: 0,
  memberCount: 3,
  today: TODAY,
  days: [],
};

const daysAgo = (counts, scorers = 1) =>
  counts.map((count) => ({ day: plusDays(TODAY, -count), scorers }));

function earnedWith(facts, earnedIds) {
  const achievements = listAchievements({ ...NOTHING, ...facts }, earnedIds);
  for (const { earned, progress, target } of achievements) {
    assert.ok(earned ? progress === target : progress < target);
  }
  return pluck(
    achievements.filter(({ earned }) => earned),
    "id",
  );
}

test("a total earns its achievement at its target, and not before", () => {
  for (const [fact, target, id] of [
    ["stars", 100, "stars-100"],
    ["completed", 250, "tasks-250"],
    ["goalsReached", 3, "goals-3"],
  ]) {
    assert.deepEqual(earnedWith({ [fact]: target - 1 }), []);
    assert.deepEqual(earnedWith({ [fact]: target }), [id]);
  }
});

test("a full house takes every member on one day, and more than one member", () => {
  assert.deepEqual(earnedWith({ days: daysAgo([0, 1], 2) }), []);
  assert.deepEqual(earnedWith({ days: daysAgo([4], 3) }), ["full-house"]);
  assert.deepEqual(earnedWith({ days: daysAgo([0]), memberCount: 1 }), []);
});

test("a week's run takes seven days without a gap", () => {
  assert.deepEqual(earnedWith({ days: daysAgo([0, 1, 2, 4, 5, 6, 7]) }), []);
  assert.deepEqual(earnedWith({ days: daysAgo([3, 4, 5, 6, 7, 8, 9]) }), [
    "week-run",
  ]);
});

test("an achievement once earned stays earned", () => {
  assert.deepEqual(earnedWith({ stars: 98 }, ["stars-100"]), ["stars-100"]);
});
