import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields, assertNotFound } from "../support/assertions.js";
import { makeHome } from "../support/groups.js";
import { signIn, signUp } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { earn } from "../support/tasks.js";
import { celebrationsOf, pluck } from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;

function setGoal({ ann, group }, goalStars, month = "2027-01") {
  return ann.savePrize(group.id, month, { prize: "Pizza night", goalStars });
}

async function reachGoal() {
  const home = await makeHome(server);
  await setGoal(home, 5);
  const completion = await earn(home.ann, home.group.id, 5);
  const [{ key }] = await celebrationsOf(home.ann, home.group, "goal");
  return { ...home, completion, key };
}

test("the goal is reached when the group's total meets it", async () => {
  const home = await makeHome(server);
  const { ann, ben, group } = home;
  await setGoal(home, 5);
  await earn(ann, group.id, 4);
  await earn(ann, "personal", 4);
  assert.deepEqual(await celebrationsOf(ann, group, "goal"), []);
  await earn(ben, group.id, 1);
  const [goal] = await celebrationsOf(ann, group, "goal");
  assertFields(goal, { month: "2027-01", goalStars: 5, prize: "Pizza night" });
});

test("each member sees it once, on whichever device asks first", async () => {
  const { ann, ben, group, key } = await reachGoal();
  const devices = [ann, await signIn(server, ann.email)];
  const claims = await Promise.all(
    devices.map((device) => device.claimCelebration(group.id, key)),
  );
  assert.deepEqual(pluck(claims, "first").sort(), [false, true]);
  assert.deepEqual(await celebrationsOf(ann, group, "goal"), []);
  assert.deepEqual(await ben.claimCelebration(group.id, key), { first: true });
});

test("reaching it again that month is not celebrated, and next month's is", async () => {
  const home = await reachGoal();
  const { ann, group } = home;
  await ann.claimCelebration(group.id, home.key);
  await ann.undoCompletion(home.completion.id);
  await setGoal(home, 8);
  await earn(ann, group.id, 8);
  assert.deepEqual(await celebrationsOf(ann, group, "goal"), []);

  clock.setDay("2027-02-01");
  await setGoal(home, 1, "2027-02");
  await earn(ann, group.id, 1);
  assert.deepEqual(pluck(await celebrationsOf(ann, group, "goal"), "month"), [
    "2027-02",
  ]);
});

test("a celebration that is not due cannot be used up", async () => {
  const { ann, ben, group, completion, key } = await reachGoal();
  await ann.undoCompletion(completion.id);
  assert.deepEqual(await celebrationsOf(ben, group, "goal"), []);
  await assertNotFound(ben.claimCelebration(group.id, key));
  await assertNotFound(ben.claimCelebration(group.id, "fireworks"));
  await earn(ann, group.id, 5);
  assert.deepEqual(await ben.claimCelebration(group.id, key), { first: true });
});

test("winners are celebrated for last month only, and only if it had any", async () => {
  const { ann, ben, group } = await reachGoal();
  clock.setDay("2027-02-01");
  await ben.listSpaces();
  const [celebration] = await celebrationsOf(ben, group, "winners");
  assertFields(celebration, {
    month: "2027-01",
    prize: "Pizza night",
    stars: 5,
    winners: [
      { userId: ann.id, displayName: "Ann", avatarColor: ann.user.avatarColor },
    ],
  });

  clock.setDay("2027-03-01");
  await ben.listSpaces();
  assert.deepEqual(await celebrationsOf(ben, group, "winners"), []);
});

test("each earned achievement is celebrated once", async () => {
  const { ann, ben, group } = await makeHome(server);
  await earn(ann, group.id, 100);
  const { achievements } = await ben.getProgress(group.id);
  const earned = achievements.filter((achievement) => achievement.earned);
  const due = await celebrationsOf(ben, group, "achievement");
  assert.notDeepEqual(due, []);
  assert.deepEqual(pluck(due, "title").sort(), pluck(earned, "title").sort());

  for (const { key } of due) await ben.claimCelebration(group.id, key);
  clock.setDay("2027-02-01");
  assert.deepEqual(await celebrationsOf(ben, group, "achievement"), []);
});

test("of what came before them, a newcomer sees only this month's goal", async () => {
  const home = await makeHome(server);
  const { ann, group } = home;
  await earn(ann, group.id, 100);
  clock.setDay("2027-02-05");
  await setGoal(home, 1, "2027-02");
  await earn(ann, group.id, 1);
  const cat = await signUp(server, "Cat");
  await cat.joinGroup({ code: group.inviteCode });
  await cat.listSpaces();
  const { celebrations } = await cat.listCelebrations(group.id);
  assert.deepEqual(pluck(celebrations, "kind"), ["goal"]);
});
