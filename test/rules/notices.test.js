import assert from "node:assert/strict";
import { test } from "node:test";
import {
  handoverNotices,
  monthEndNotice,
  noticeMessage,
} from "../../rules/notices.js";
import { pluck } from "../support/views.js";

const messageOf = (notice) => noticeMessage(notice, (name) => name);

function handedTo(assigneeId, title, handover = "left") {
  return { task: { id: title, title, assigneeId, groupId: "flat" }, handover };
}

test("one action makes one notice for each other person whom tasks reach", () => {
  const changes = [
    handedTo("Ben", "Bins"),
    handedTo("Ben", "Dishes"),
    handedTo("Cat", "Post"),
    handedTo("Ann", "Rent"),
    handedTo(null, "Dust"),
    handedTo("Eve", "Untouched", null),
  ];
  const notices = handoverNotices(changes, { actorId: "Ann", leaverId: "Dev" });
  assert.deepEqual(pluck(notices, "userId"), ["Ben", "Cat"]);
  assert.deepEqual(pluck(notices, "taskId"), [null, "Post"]);
  assert.match(messageOf(notices[0]), /^Dev .* 2 tasks/);
  assert.match(messageOf(notices[1]), /^Dev .*Post/);
});

test("a month's result reads well with any number of winners", () => {
  for (const [winnerIds, stars, message] of [
    [[], 0, "January ended without a winner."],
    [["Ann"], 1, "Ann won January with 1 star."],
    [["Ann", "Ben"], 1200, "Ann and Ben won January with 1,200 stars each."],
    [
      ["Ann", "Ben", "Cat", "Dev", "Eve"],
      2,
      "Ann, Ben, Cat and 2 others won January with 2 stars each.",
    ],
  ]) {
    const result = { month: "2027-01", winnerIds, stars };
    assert.equal(messageOf(monthEndNotice("Ann", result, "closed")), message);
  }
});
