import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { TODAY } from "../support/clock.js";
import { assertProperty } from "../support/property.js";
import { startSuiteServer } from "../support/suite.js";
import { pluck } from "../support/views.js";
import { makeHousehold } from "./household.js";

const server = await startSuiteServer();

const DAYS = 90;
const roll = fc.noBias(fc.nat(999));
const someDay = fc.noBias(fc.nat(DAYS - 1));
const everyDay = (plan) =>
  fc.array(fc.noBias(plan), { minLength: DAYS, maxLength: DAYS });

// Hours from 6 to 21 UTC are on the same date in London, and put undos on both sides of 24 hours.
const hour = fc.integer({ min: 6, max: 21 });
const move = fc.record({
  kind: fc.constantFrom(
    "ownTurn",
    "ownTurn",
    "ownTurn",
    "cover",
    "undo",
    "handOver",
    "add",
  ),
  who: roll,
  what: roll,
});

function startDay(day, hours = 12) {
  server.clock.set(TODAY);
  // The minutes keep any two days from being exactly 24 hours apart.
  server.clock.advance({ days: day, hours, minutes: day / 2 });
}

// Shrinking would replay the 90 days hundreds of times.
const assertPlayed = (property, numRuns) =>
  assertProperty(property, { numRuns, endOnFailure: true });

test("over 90 unruly days, tasks stay with members and stars equal completions", () => {
  const plans = everyDay(
    fc.record({ hour, moves: fc.array(move, { maxLength: 6 }) }),
  );
  const events = fc.record({
    leaver: roll,
    leavesOn: someDay,
    arrivesOn: someDay,
  });
  return assertPlayed(
    fc.asyncProperty(
      plans,
      events,
      async (days, { leaver, leavesOn, arrivesOn }) => {
        startDay(0, 0);
        const home = await makeHousehold(server);
        for (const [day, plan] of days.entries()) {
          startDay(day, plan.hour);
          for (const next of plan.moves) await home.play(next);
          if (day === leavesOn) await home.moveOut(leaver);
          if (day === arrivesOn) await home.moveIn();
          await home.assertSound();
        }
        for (const month of ["2027-01", "2027-02", "2027-03"]) {
          const { rows, winnerIds } = await home.assertSound(month);
          const best = rows.filter(
            ({ rank, stars }) => rank === 1 && stars > 0,
          );
          assert.deepEqual(winnerIds.sort(), pluck(best, "userId").sort());
        }
      },
    ),
    2,
  );
});

test("when all do their own turns, missed days or not, their counts differ by at most one", () =>
  assertPlayed(
    fc.asyncProperty(
      everyDay(fc.subarray(["Dishes", "Cooking", "Bins", "Bathroom"])),
      async (days) => {
        startDay(0, 0);
        const home = await makeHousehold(server);
        const turnsDone = [];
        for (const [day, titles] of days.entries()) {
          startDay(day);
          for (const task of await home.listTasks()) {
            if (task.section === "upcoming" || !titles.includes(task.title))
              continue;
            await home.tick(home.holderOf(task), task);
            turnsDone.push(task);
            const counts = task.rotation.memberIds.map(
              (userId) =>
                turnsDone.filter(
                  (turn) => turn.id === task.id && turn.assigneeId === userId,
                ).length,
            );
            assert.ok(
              Math.max(...counts) - Math.min(...counts) <= 1,
              `${task.title}: ${counts}`,
            );
          }
        }
        assert.ok(turnsDone.length > DAYS / 2);
        await home.assertSound();
      },
    ),
    1,
  ));
