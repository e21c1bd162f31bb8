import { monthOf, shiftMonth } from "./days.js";

// From `first` up to, but not including, `end`.
export function monthsBetween(first, end) {
  const months = [];
  for (let month = first; month < end; month = shiftMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

export function prizeMonths(today) {
  return [monthOf(today), shiftMonth(monthOf(today), 1)];
}

// Whether a present member was also one at a month's end, in this stay or an earlier one.
export function sawMonthEnd({ joinedMonth, earlierMonths }, month) {
  return joinedMonth <= month || earlierMonths.includes(month);
}
