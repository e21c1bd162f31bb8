import assert from "node:assert/strict";
import {
  assertFields,
  assertInvalid,
  assertNotFound,
  assertRefused,
} from "../support/assertions.js";
import { leave } from "../support/groups.js";
import { oneByOne } from "../support/repeat.js";
import { earn } from "../support/tasks.js";
import {
  celebrationsOf,
  noticesOf,
  pluck,
  standings,
} from "../support/views.js";

const PIZZA = { prize: "Pizza night", goalStars: 5 };

export const boardStories = {
  async "a goal is set, reached and celebrated once"({ ann, ben, group }) {
    await assertRefused(
      ben.savePrize(group.id, "2027-01", PIZZA),
      403,
      "admin_only",
    );
    await assertRefused(
      ann.savePrize(group.id, "2027-03", PIZZA),
      409,
      "month_not_editable",
    );
    await assertInvalid(
      ann.savePrize(group.id, "2027-01", { prize: "" }),
      "prize",
    );
    await ann.savePrize(group.id, "2027-01", PIZZA);
    await earn(ben, group.id, 5);
    assertFields(await ben.getLeaderboard(group.id), {
      ...PIZZA,
      totalStars: 5,
    });

    const [{ key }] = await celebrationsOf(ben, group, "goal");
    assert.deepEqual(
      pluck(
        await oneByOne(2, () => ben.claimCelebration(group.id, key)),
        "first",
      ),
      [true, false],
    );
    assert.deepEqual(await celebrationsOf(ben, group, "goal"), []);
    await assertNotFound(ben.claimCelebration(group.id, "fireworks"));
  },

  async "a month closes on a tie, and an undo breaks it"({
    ann,
    ben,
    cat,
    group,
    clock,
  }) {
    await ann.savePrize(group.id, "2027-01", PIZZA);
    await ann.savePrize(group.id, "2027-02", { prize: "Cinema" });
    clock.set("2027-01-31T23:00:00Z");
    await earn(ann, group.id, 4);
    const { id } = await earn(ben, group.id, 4);
    await earn(cat, group.id, 5);
    await leave(cat, group);
    clock.advance({ hours: 2 });

    assert.deepEqual(await standings(ann, group, "2027-01"), [
      "1 Ann 4",
      "1 Ben 4",
      "- Cat 5",
    ]);
    assert.equal(
      (await celebrationsOf(ann, group, "winners"))[0].winners.length,
      2,
    );
    await ben.undoCompletion(id);
    assert.deepEqual(
      pluck((await ben.listPrizes(group.id)).prizes, "winnerIds"),
      [[], [ann.id]],
    );
    assert.equal((await noticesOf(ann, "monthEnd")).length, 2);
  },

  async "a group follows its progress and earns an achievement"({
    ann,
    people,
    group,
  }) {
    const completions = await oneByOne(3, (index) =>
      earn(people[index], group.id, index + 1),
    );
    await ann.deleteTask(completions[2].taskId);
    const { members, recent, achievements } = await ann.getProgress(group.id);
    assert.deepEqual(pluck(members, "displayName"), ["Cat", "Ben", "Ann"]);
    assertFields(recent[0], { taskId: null, stars: 3 });
    const [{ title }] = await celebrationsOf(ann, group, "achievement");
    assertFields(
      achievements.find(({ earned }) => earned),
      { title },
    );
  },

  async "Personal keeps its own stars and streak"({ ann, clock }) {
    for (const day of ["2027-01-31", "2027-02-01"]) {
      clock.setDay(day);
      await earn(ann, "personal", 2);
    }
    assertFields(await ann.getLeaderboard("personal"), {
      totalStars: 2,
      streak: 2,
      firstMonth: "2027-01",
    });
    assertFields(await ann.getProgress("personal"), {
      stars: [0, 0, 0, 0, 0, 2, 2],
      allTimeStars: 4,
    });
    await assertInvalid(ann.getLeaderboard("personal", "soon"), "month");
  },
};
