import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  assertInvalid,
  outcomesOf,
} from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { startSuiteServer } from "../support/suite.js";

const server = await startSuiteServer();

const PIZZA = { prize: "Pizza night", goalStars: 50 };

test("an admin's prize and goal head the board for every member", async () => {
  const { ann, people, group } = await makeHome(server);
  const saved = await ann.savePrize(group.id, "2027-01", PIZZA);
  assertFields(saved, {
    ...PIZZA,
    groupId: group.id,
    month: "2027-01",
    winnerIds: [],
    closedAt: null,
  });
  for (const person of people) {
    assertFields(await person.getLeaderboard(group.id), PIZZA);
  }
});

test("saving again replaces the month's prize, and can drop the goal", async () => {
  const { ann, group } = await makeHome(server);
  const { id } = await ann.savePrize(group.id, "2027-01", PIZZA);
  await ann.savePrize(group.id, "2027-01", {
    prize: "Cinema",
    winnerIds: [ann.id],
  });
  const { prizes } = await ann.listPrizes(group.id);
  assert.equal(prizes.length, 1);
  assertFields(prizes[0], {
    id,
    prize: "Cinema",
    goalStars: null,
    winnerIds: [],
  });
});

test("next month's prize waits for its month", async () => {
  const { ann, group } = await makeHome(server);
  await ann.savePrize(group.id, "2027-02", PIZZA);
  assert.equal((await ann.getLeaderboard(group.id)).prize, null);
  server.clock.setDay("2027-02-01");
  assertFields(await ann.getLeaderboard(group.id), PIZZA);
  const { prizes } = await ann.listPrizes(group.id);
  assertFields(prizes[0], { month: "2027-02", closedAt: null });
});

test("only this month and next, by the group's zone, take a prize", async () => {
  const { ann, group } = await makeHome(server, { timezone: "Asia/Tokyo" });
  server.clock.set("2027-01-31T16:00:00Z");
  const months = ["2027-01", "2027-02", "2027-03", "2027-04"];
  const outcomes = await outcomesOf(
    months.map((month) => ann.savePrize(group.id, month, PIZZA)),
  );
  assert.deepEqual(outcomes, [
    "month_not_editable",
    "ok",
    "ok",
    "month_not_editable",
  ]);
});

test("a goal is a whole number from 1 to 10,000", async () => {
  const { ann, group } = await makeHome(server);
  const save = (goalStars) =>
    ann.savePrize(group.id, "2027-01", { ...PIZZA, goalStars });
  for (const goalStars of [1, 10_000, null]) {
    assertFields(await save(goalStars), { goalStars });
  }
  for (const goalStars of [0, 10_001, 2.5, "50"]) {
    await assertInvalid(save(goalStars), "goalStars");
  }
});
