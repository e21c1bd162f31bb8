import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { currentOccurrence, nextOccurrence } from "../../rules/schedule.js";
import { assertProperty } from "../support/property.js";
import { anyDay, anyRepeat, isScheduled, plusDays } from "./calendar.js";
import { playTask } from "./playedTask.js";

const anySchedule = fc
  .tuple(
    anyRepeat,
    anyDay,
    fc.option(fc.integer({ min: -70, max: 70 })),
    fc.nat(40),
  )
  .map(([repeat, start, madeAfter, changedAfter]) => {
    const createdOn = plusDays(start, madeAfter ?? 0);
    return {
      ...repeat,
      dueDate: madeAfter === null ? null : start,
      createdOn,
      scheduledOn: plusDays(createdOn, changedAfter),
    };
  });

// Walks a day at a time, from `day` itself, for longer than any wait that these tests make.
function walkTo(schedule, day, step) {
  for (let count = 0; count < 200; count += 1) {
    const candidate = plusDays(day, count * step);
    if (isScheduled(schedule, candidate)) return candidate;
  }
  return null;
}

// The occurrence that a tick would complete today, from the whole history, or null if none.
function tickable(schedule, history, today) {
  if (history.some(({ day }) => day === today)) return null;
  const isOpen = (day) =>
    day && !history.some(({ occurrenceDate }) => occurrenceDate === day);
  const current = walkTo(schedule, today, -1);
  if (isOpen(current)) return current;
  if (current === today || schedule.repeat === "daily") return null;
  const next = walkTo(schedule, plusDays(today, 1), 1);
  return isOpen(next) ? next : null;
}

test("monthly keeps its day of the month, and uses a shorter month's last", () => {
  const schedule = {
    repeat: "monthly",
    dueDate: "2028-01-31",
    createdOn: "2028-01-01",
    scheduledOn: "2028-01-01",
  };
  const days = [
    "2028-01-31",
    "2028-02-29",
    "2028-03-31",
    "2028-04-30",
    "2028-05-31",
  ];
  assert.deepEqual(
    days.slice(0, -1).map((day) => nextOccurrence(schedule, day)),
    days.slice(1),
  );
});

test("the current and next occurrences agree with a walk through the calendar", () =>
  assertProperty(
    fc.property(anySchedule, fc.nat(100), (schedule, age) => {
      const today = plusDays(schedule.scheduledOn, age);
      assert.equal(
        currentOccurrence(schedule, today),
        walkTo(schedule, today, -1),
      );
      assert.equal(
        nextOccurrence(schedule, today),
        walkTo(schedule, plusDays(today, 1), 1),
      );
    }),
    { numRuns: 2000 },
  ));

const anyMove = fc.oneof(
  { weight: 4, arbitrary: fc.record({ tick: fc.constant(true) }) },
  {
    weight: 4,
    arbitrary: fc.record({ wait: fc.constantFrom(1, 1, 1, 2, 3, 6, 20) }),
  },
  { weight: 1, arbitrary: fc.record({ undo: fc.constantFrom(-1, -2) }) },
  { weight: 2, arbitrary: fc.record({ edit: anyRepeat }) },
);

test("through ticks, undos, waits and new schedules, a tick takes what the whole history allows", () =>
  assertProperty(
    fc.property(
      anySchedule,
      fc.array(anyMove, { maxLength: 50, size: "max" }),
      (first, moves) => {
        const { createdOn, scheduledOn, ...fields } = first;
        const task = playTask(fields, createdOn);
        let schedule = { ...first, scheduledOn: createdOn };
        const pattern = ({ repeat, repeatDays }) =>
          repeat === "weekly" ? String(repeatDays) : repeat;

        for (const { tick, wait, undo, edit } of moves) {
          const today = task.today();
          const expected = tickable(schedule, task.standing, today);
          assert.equal(task.view().canComplete, expected !== null);

          if (tick && expected)
            assert.equal(task.tick().occurrenceDate, expected);
          if (tick && !expected)
            assert.throws(() => task.tick(), { status: 409 });
          if (wait) task.wait(wait);
          if (undo && task.standing.at(undo)?.day >= plusDays(today, -1))
            task.undo(task.standing.at(undo));
          if (edit) {
            task.edit(edit);
            if (pattern(edit) !== pattern(schedule))
              schedule = { ...schedule, ...edit, scheduledOn: today };
          }
        }
      },
    ),
    { numRuns: 1000 },
  ));

test("neither making a repeating task nor changing its schedule makes it overdue", () =>
  assertProperty(
    fc.property(
      anyRepeat,
      anyDay,
      anyDay,
      fc.nat(60),
      (repeat, dueDate, madeOn, age) => {
        const task = playTask({ ...repeat, dueDate }, madeOn);
        assert.notEqual(task.view().section, "overdue");
        task.wait(age);
        task.edit({ dueDate: plusDays(dueDate, -1) });
        assert.notEqual(task.view().section, "overdue");
      },
    ),
  ));
