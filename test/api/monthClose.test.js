import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields } from "../support/assertions.js";
import { TODAY } from "../support/clock.js";
import { makeGroup, makeHome } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { addTask, complete, earn } from "../support/tasks.js";
import {
  noticeCounts,
  noticesOf,
  pluck,
  standings,
  winnersOf,
} from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;

const JANUARY = "2027-01";
const monthEndCounts = (people) => noticeCounts(people, "monthEnd");

// Ann and Ben earn these stars in January's last hour, and then the month is closed.
async function closeJanuaryWith(annsStars, bensStars) {
  const home = await makeHome(server);
  clock.set("2027-01-31T23:00:00Z");
  const anns = await earn(home.ann, home.group.id, annsStars);
  const bens = await earn(home.ben, home.group.id, bensStars);
  clock.set("2027-02-01T08:00:00Z");
  await home.ann.listSpaces();
  return { ...home, anns, bens };
}

test("the first open after a month's end closes it and tells every member", async () => {
  const { ann, ben, people, group } = await closeJanuaryWith(2, 3);
  for (const person of people) {
    const [notice, ...others] = await noticesOf(person, "monthEnd");
    assertFields(notice, { groupId: group.id, month: JANUARY, taskId: null });
    assert.deepEqual(others, []);
    assert.deepEqual(pluck(server.push.sentTo(person), "kind"), ["monthEnd"]);
  }
  const { prizes } = await ann.listPrizes(group.id);
  assertFields(prizes[0], { month: JANUARY, prize: null, winnerIds: [ben.id] });
  assert.match(prizes[0].closedAt, /^2027-02-01T08:00/);
});

test("a tie has several winners", async () => {
  const { ann, group } = await closeJanuaryWith(10, 10);
  assert.deepEqual(await winnersOf(ann, group, JANUARY), ["Ann", "Ben"]);
});

test("nobody wins a month in which nobody scored", async () => {
  const { ann, group } = await closeJanuaryWith(0, 0);
  assert.deepEqual(await winnersOf(ann, group, JANUARY), []);
});

test("a month closes once, however many open the app at that moment", async () => {
  const { ann, people, group } = await makeHome(server);
  await ann.savePrize(group.id, JANUARY, { prize: "Pizza night" });
  await earn(ann, group.id, 1);
  clock.setDay("2027-02-01");
  await Promise.all(
    people.flatMap((person) => [
      person.listSpaces(),
      person.getLeaderboard(group.id),
      person.listSpaces(),
    ]),
  );
  const closed = await ann.listPrizes(group.id);
  assert.equal(closed.prizes.length, 1);
  assertFields(closed.prizes[0], { prize: "Pizza night", winnerIds: [ann.id] });

  clock.advance({ days: 1 });
  await ann.listSpaces();
  assert.deepEqual(await ann.listPrizes(group.id), closed);
  assert.deepEqual(await monthEndCounts(people), [1, 1]);
});

test("after a long absence every month closes, and only the latest sends notices", async () => {
  clock.setDay("2026-11-20");
  const { ann, ben, group } = await makeHome(server);
  await earn(ben, group.id, 2);
  clock.setDay("2027-02-03");
  await ann.getLeaderboard(group.id);

  const { prizes } = await ann.listPrizes(group.id);
  assert.deepEqual(pluck(prizes, "month"), [JANUARY, "2026-12", "2026-11"]);
  assert.deepEqual(pluck(prizes, "winnerIds"), [[], [], [ben.id]]);
  assert.ok(prizes.every((prize) => prize.closedAt));
  assert.deepEqual(pluck(await noticesOf(ben, "monthEnd"), "month"), [JANUARY]);
});

test("one open closes each of my groups whose month has ended, and counts their notices", async () => {
  const { ann, group } = await makeHome(server, { size: 1 });
  const tokyo = await makeGroup(ann, [], { timezone: "Asia/Tokyo" });
  await makeGroup(ann, [], { timezone: "America/New_York" });
  clock.set("2027-02-01T01:00:00Z");
  assert.equal((await ann.listSpaces()).unreadCount, 2);
  const notices = await noticesOf(ann, "monthEnd");
  assert.deepEqual(
    pluck(notices, "groupId").sort(),
    [group.id, tokyo.id].sort(),
  );
});

test("an undo after the close sets the winners again, and members are told", async () => {
  const { ann, ben, people, group, bens } = await closeJanuaryWith(2, 3);
  await ben.undoCompletion(bens.id);
  assert.deepEqual(await standings(ann, group, JANUARY), [
    "1 Ann 2",
    "2 Ben 0",
  ]);
  assert.deepEqual(await winnersOf(ann, group, JANUARY), ["Ann"]);
  assertFields(await ann.getLeaderboard(group.id), {
    totalStars: 0,
    allTimeStars: 2,
  });
  assert.deepEqual(await monthEndCounts(people), [2, 2]);
});

test("an undo that leaves the winners as they were tells nobody", async () => {
  const { ann, people, group, anns } = await closeJanuaryWith(2, 3);
  await ann.undoCompletion(anns.id);
  assert.deepEqual(await winnersOf(ann, group, JANUARY), ["Ben"]);
  assert.deepEqual(await monthEndCounts(people), [1, 1]);
});

test("undoing a closed month's only stars leaves it without a winner", async () => {
  const { ben, group, bens } = await closeJanuaryWith(0, 3);
  await ben.undoCompletion(bens.id);
  assert.deepEqual(await winnersOf(ben, group, JANUARY), []);
});

test("nothing else changes a closed month", async () => {
  const { ann, ben, group, bens } = await closeJanuaryWith(2, 3);
  const { allTimeStars, ...january } = await ann.getLeaderboard(
    group.id,
    JANUARY,
  );
  await complete(
    ann,
    await addTask(ann, group.id, { dueDate: "2027-01-30", stars: 5 }),
  );
  await ann.updateTask(bens.taskId, { stars: 1 });
  await ann.deleteTask(bens.taskId);
  await ann.removeMember(group.id, ben.id);
  await ann.updateGroup(group.id, { timezone: "Asia/Tokyo" });
  await (await signUp(server, "Cat")).joinGroup({ code: group.inviteCode });
  assertFields(await ann.getLeaderboard(group.id, JANUARY), january);
});

test("a late tick of last month's occurrence counts in the month it was made", async () => {
  const { ann, group } = await makeHome(server);
  const task = await addTask(ann, group.id, { repeat: "monthly" });
  clock.setDay("2027-02-02");
  assert.equal((await complete(ann, task)).occurrenceDate, TODAY);
  assert.equal((await ann.getLeaderboard(group.id)).totalStars, 1);
  assert.equal((await ann.getLeaderboard(group.id, JANUARY)).totalStars, 0);
});
