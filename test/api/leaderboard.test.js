import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields, assertInvalid } from "../support/assertions.js";
import { leave, makeGroup, makeHome } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { startSuiteServer } from "../support/suite.js";
import { earn } from "../support/tasks.js";
import {
  noticesOf,
  pluck,
  standings,
  starsOf,
  winnersOf,
} from "../support/views.js";

const server = await startSuiteServer();
const { clock } = server;

test("every member sees the same board", async () => {
  const { ann, ben, group } = await makeHome(server);
  await earn(ann, group.id, 1);
  await earn(ann, group.id, 1);
  await earn(ben, group.id, 3);
  await ben.undoCompletion((await earn(ben, group.id, 5)).id);

  const board = await ann.getLeaderboard(group.id);
  assert.deepEqual(await ben.getLeaderboard(group.id), board);
  assert.deepEqual(await standings(ann, group), ["1 Ben 3", "2 Ann 2"]);
  assert.deepEqual(pluck(board.rows, "completed"), [1, 2]);
  assertFields(board, {
    month: "2027-01",
    totalStars: 5,
    allTimeStars: 5,
    prize: null,
    goalStars: null,
    winnerIds: [],
  });
});

test("equal stars share a rank, and members without stars are listed", async () => {
  const { ann, cat, dev, group } = await makeHome(server, { size: 4 });
  await earn(cat, group.id, 4);
  await earn(dev, group.id, 4);
  await earn(ann, group.id, 1);
  assert.deepEqual(await standings(ann, group), [
    "1 Cat 4",
    "1 Dev 4",
    "3 Ann 1",
    "4 Ben 0",
  ]);
});

test("stars count only in the space where they were earned", async () => {
  const { ann, group } = await makeHome(server);
  const office = await makeGroup(ann);
  const earnings = [
    ["personal", 1],
    [group.id, 2],
    [office.id, 4],
  ];
  for (const [space, stars] of earnings) await earn(ann, space, stars);
  for (const [space, stars] of earnings) {
    assertFields(await ann.getLeaderboard(space), {
      totalStars: stars,
      allTimeStars: stars,
    });
    assert.equal(await starsOf(ann, space), stars);
  }
});

test("a new month starts from nothing, and earlier ones can be looked up", async () => {
  const { ann, group } = await makeHome(server);
  const spaces = [group.id, "personal"];
  for (const space of spaces) await earn(ann, space, 3);
  clock.setDay("2027-03-02");
  const span = {
    firstMonth: "2027-01",
    currentMonth: "2027-03",
    allTimeStars: 4,
  };
  for (const space of spaces) {
    await earn(ann, space, 1);
    assert.equal(await starsOf(ann, space), 1);
    for (const [month, totalStars] of [
      ["2027-01", 3],
      ["2027-02", 0],
      ["2027-03", 1],
    ]) {
      assertFields(await ann.getLeaderboard(space, month), {
        ...span,
        month,
        totalStars,
      });
    }
  }
});

test("a malformed month is refused", async () => {
  const { ann, group } = await makeHome(server);
  for (const month of ["2027-13", "2027-1", "January", "2027-01-13"]) {
    await assertInvalid(ann.getLeaderboard(group.id, month), "month");
  }
});

test("a leaver who scored is listed last and unranked; their stars count, and cannot win", async () => {
  const { ann, ben, cat, group } = await makeHome(server, { size: 3 });
  await earn(ann, group.id, 1);
  await earn(ben, group.id, 5);
  await leave(ben, group);
  await ann.removeMember(group.id, cat.id);
  assert.deepEqual(await standings(ann, group), ["1 Ann 1", "- Ben 5"]);
  assertFields(await ann.getLeaderboard(group.id), {
    totalStars: 6,
    allTimeStars: 6,
  });
  clock.setDay("2027-02-01");
  assert.deepEqual(await winnersOf(ann, group, "2027-01"), ["Ann"]);
});

test("leaving after a month's end keeps its rank and win, even before it is closed", async () => {
  const { ann, ben, group } = await makeHome(server);
  await earn(ben, group.id, 5);
  clock.set("2027-02-01T00:00:01Z");
  await leave(ben, group);
  assert.deepEqual(await standings(ann, group, "2027-01"), [
    "1 Ben 5",
    "2 Ann 0",
  ]);
  assert.deepEqual(await winnersOf(ann, group, "2027-01"), ["Ben"]);
  assert.deepEqual(await standings(ann, group), ["1 Ann 0"]);
});

test("whether someone left before a month's end is judged in the group's zone", async () => {
  const { ann, ben, group } = await makeHome(server, {
    timezone: "America/New_York",
  });
  await earn(ben, group.id, 5);
  clock.set("2027-02-01T03:00:00Z");
  await leave(ben, group);
  clock.setDay("2027-02-10");
  await ann.updateGroup(group.id, { timezone: "Asia/Tokyo" });
  assert.deepEqual(await standings(ann, group, "2027-01"), [
    "1 Ann 0",
    "- Ben 5",
  ]);
  assert.deepEqual(await winnersOf(ann, group, "2027-01"), []);
});

test("a newcomer is not on the boards of earlier months", async () => {
  const { group } = await makeHome(server, { size: 1 });
  clock.setDay("2027-02-01");
  const ben = await signUp(server, "Ben");
  await ben.joinGroup({ code: group.inviteCode });
  assert.deepEqual(await standings(ben, group, "2027-01"), ["1 Ann 0"]);
  assert.deepEqual(await noticesOf(ben, "monthEnd"), []);
});

test("a rejoiner is ranked in just the months at whose end they belonged", async () => {
  const { ben, group } = await makeHome(server);
  await earn(ben, group.id, 1);
  clock.setDay("2027-02-10");
  await earn(ben, group.id, 2);
  await leave(ben, group);
  clock.setDay("2027-04-10");
  await ben.joinGroup({ code: group.inviteCode });
  await earn(ben, group.id, 4);

  assert.deepEqual(await standings(ben, group, "2027-01"), [
    "1 Ben 1",
    "2 Ann 0",
  ]);
  assert.deepEqual(await standings(ben, group, "2027-02"), [
    "1 Ann 0",
    "- Ben 2",
  ]);
  assert.deepEqual(await winnersOf(ben, group, "2027-02"), []);
  assert.deepEqual(await standings(ben, group, "2027-03"), ["1 Ann 0"]);
  assert.deepEqual(await standings(ben, group), ["1 Ben 4", "2 Ann 0"]);
});
