import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  dayDistance,
  shiftDay,
  shiftMonth,
  weekdayOf,
} from "../../rules/days.js";
import { monthsBetween, prizeMonths } from "../../rules/months.js";
import { streakOf } from "../../rules/streak.js";
import { todayIn } from "../../rules/zones.js";
import { assertProperty } from "../support/property.js";
import { anyDay, plusDays } from "./calendar.js";

const anyZone = fc.constantFrom(
  "UTC",
  "Etc/GMT+12",
  "Etc/GMT-14",
  ...Intl.supportedValuesOf("timeZone"),
);

// Every zone's midnight is on a quarter of an hour, so these moments sit on both sides of midnights.
const anyMoment = fc
  .tuple(fc.nat(4 * 24 * 365 * 3), fc.constantFrom(-1, 0))
  .map(
    ([quarters, nudge]) =>
      new Date(Date.parse("2027-01-01") + quarters * 15 * 60_000 + nudge),
  );

test("a zone's day is the one that Intl prints", () =>
  assertProperty(
    fc.property(anyZone, anyMoment, (timeZone, now) => {
      assert.equal(
        todayIn(timeZone, now),
        now.toLocaleDateString("sv-SE", { timeZone }),
      );
    }),
    { numRuns: 3000 },
  ));

test("a day starts on time where summer time skips midnight", () => {
  const change = Date.parse("2027-03-14T05:00:00Z");
  assert.equal(todayIn("America/Havana", new Date(change - 1)), "2027-03-13");
  assert.equal(todayIn("America/Havana", new Date(change)), "2027-03-14");
});

for (const zone of [
  "UTC",
  "America/Santiago",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Australia/Lord_Howe",
]) {
  test(`day arithmetic is the same on a device in ${zone}`, () => {
    process.env.TZ = zone;
    return assertProperty(
      fc.property(anyDay, fc.integer({ min: -800, max: 800 }), (day, count) => {
        assert.equal(shiftDay(day, count), plusDays(day, count));
        assert.equal(dayDistance(day, plusDays(day, count)), count);
        assert.equal(weekdayOf(day), new Date(day).getUTCDay());
      }),
    );
  });
}

test("months run over the year's end", () => {
  assert.equal(shiftMonth("2027-01", -1), "2026-12");
  assert.deepEqual(monthsBetween("2026-11", "2027-02"), [
    "2026-11",
    "2026-12",
    "2027-01",
  ]);
  assert.deepEqual(monthsBetween("2027-02", "2027-02"), []);
  assert.deepEqual(prizeMonths("2027-12-31"), ["2027-12", "2028-01"]);
});

test("a streak is the run of days that ends today or yesterday", () =>
  assertProperty(
    fc.property(anyDay, fc.stringMatching(/^[x.]{0,20}$/), (today, marks) => {
      const days = [...marks.matchAll(/x/g)].map(({ index }) =>
        plusDays(today, -index),
      );
      assert.equal(streakOf(days, today), marks.match(/^\.?(x*)/)[1].length);
    }),
  ));
