import { shiftDay } from "./days.js";

export const CHART_DAYS = 7;

export function runEndingOn(daySet, lastDay, limit = Infinity) {
  let length = 0;
  while (length < limit && daySet.has(shiftDay(lastDay, -length))) length += 1;
  return length;
}

// The run of `days` that ends today or yesterday.
export function streakOf(days, today) {
  const daySet = new Set(days);
  return runEndingOn(daySet, today) || runEndingOn(daySet, shiftDay(today, -1));
}

export function lastSevenDays(today) {
  return Array.from({ length: CHART_DAYS }, (_, index) =>
    shiftDay(today, index + 1 - CHART_DAYS),
  );
}
