import fc from "fast-check";

// A calendar with no code in common with the rules, for their answers to be checked against.

const DAY_MS = 24 * 60 * 60 * 1000;

export function plusDays(day, count) {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function isScheduled(
  { repeat, repeatDays, dueDate, createdOn, scheduledOn },
  day,
) {
  const start = dueDate ?? createdOn;
  if (day < start || day < scheduledOn) return false;
  if (repeat === "daily") return true;
  if (repeat === "weekly")
    return repeatDays.includes(new Date(day).getUTCDay());
  const endsMonth = plusDays(day, 1).endsWith("-01");
  return (
    day.slice(8) === start.slice(8) ||
    (endsMonth && day.slice(8) < start.slice(8))
  );
}

// Days around a leap year, with months' ends as likely as all the others.
export const anyDay = fc.oneof(
  fc.nat(3 * 365).map((count) => plusDays("2027-01-01", count)),
  fc
    .tuple(fc.nat(36), fc.nat(3))
    .map(([month, back]) =>
      new Date(Date.UTC(2027, month, -back)).toISOString().slice(0, 10),
    ),
);

export const anyRepeat = fc.record({
  repeat: fc.constantFrom("daily", "weekly", "monthly"),
  repeatDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
});
