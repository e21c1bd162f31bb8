import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createSectionKeeper,
  dayProgress,
  pendingStars,
} from "../../rules/taskList.js";
import { departureSentence } from "../../rules/wording/departures.js";
import { weekLoads } from "../../rules/workload.js";
import { TODAY } from "../support/clock.js";

const DAILY = {
  repeat: "daily",
  occurrenceDate: TODAY,
  nextDate: "2027-01-14",
};
const TURNS = {
  ...DAILY,
  rotation: { mode: "order", memberIds: ["ann", "ben", "cat"] },
  nextAssigneeId: "ben",
};

function task(fields) {
  return {
    id: "a",
    assigneeId: "ann",
    stars: 2,
    status: "open",
    section: "today",
    repeat: "none",
    occurrenceDate: null,
    completion: null,
    ...fields,
  };
}

function loads(...tasks) {
  return Object.fromEntries(
    [...weekLoads(tasks.map(task), TODAY)].map(([id, load]) => [
      id,
      [load.tasks, load.stars],
    ]),
  );
}

test("a week's load counts what is waiting, and what falls due by the seventh day", () => {
  const days = [null, "2027-01-02", "2027-01-19", "2027-01-20"];
  assert.deepEqual(
    loads(...days.map((occurrenceDate) => ({ occurrenceDate }))),
    { ann: [3, 6] },
  );
});

test("a repeating task counts each time it is due, but not for what is done", () => {
  assert.deepEqual(loads(DAILY), { ann: [7, 14] });
  assert.deepEqual(loads({ ...DAILY, completion: {} }), { ann: [6, 12] });
  const mondayToFriday = {
    repeat: "weekly",
    repeatDays: [1, 3, 5],
    occurrenceDate: TODAY,
    nextDate: "2027-01-15",
  };
  assert.deepEqual(loads(mondayToFriday), { ann: [3, 6] });
});

test("turns spread a task's load down its list, from whoever holds the next one", () => {
  assert.deepEqual(loads(TURNS), { ann: [3, 6], ben: [2, 4], cat: [2, 4] });
  assert.deepEqual(loads({ ...TURNS, completion: {} }), {
    ben: [2, 4],
    cat: [2, 4],
    ann: [2, 4],
  });
});

test("a pending tick counts once, also when the list has already heard of it", () => {
  const done = task({ stars: 5, completion: { userId: "ann", stars: 3 } });
  assert.equal(pendingStars([task()], { a: true }, "ann"), 2);
  assert.equal(pendingStars([done], { a: true }, "ann"), 0);
  assert.equal(pendingStars([done], { a: false }, "ann"), -3);
  assert.equal(pendingStars([task()], { a: false, elsewhere: true }, "ann"), 0);
});

test("the day's ring counts overdue tasks and pending ticks, and not what is upcoming", () => {
  const tasks = [
    task(),
    task({ id: "b", section: "overdue" }),
    task({ id: "c", section: "upcoming" }),
  ];
  assert.deepEqual(dayProgress(tasks, { b: true }), { done: 1, total: 2 });
});

test("a tick leaves a row in its section, and a new date moves it", () => {
  const sort = createSectionKeeper();
  const late = task({ section: "overdue", dueDate: "2027-01-02" });
  sort([late]);
  assert.equal(
    sort([{ ...late, section: "today", completion: {} }]).overdue.length,
    1,
  );
  assert.equal(
    sort([{ ...late, section: "today", dueDate: TODAY }]).today.length,
    1,
  );
});

test("leaving says where open tasks and turns go", () => {
  const members = [
    { userId: "ann", displayName: "Ann", role: "member" },
    { userId: "ben", displayName: "Ben", role: "admin" },
  ];
  const say = (tasks) =>
    departureSentence({
      group: { createdBy: "ben", members },
      tasks,
      leaverId: "ann",
      myId: "ann",
    });
  assert.equal(
    say([task(), task(), task({ status: "done" }), task(TURNS)]),
    "2 open tasks go to Ben. 1 turn passes to whoever is next.",
  );
  assert.equal(
    say([task({ ...TURNS, completion: {} })]),
    "No open tasks change hands.",
  );
  assert.equal(say(undefined), "Any open tasks go to Ben.");
});
