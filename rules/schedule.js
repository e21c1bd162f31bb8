import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { dayToDate, monthOf, shiftDay, shiftMonth, weekdayOf } from "./days.js";

// A schedule is a task's { repeat, repeatDays, dueDate, createdOn, scheduledOn }:
// `createdOn` is the day it was made, `scheduledOn` the day its schedule last changed.

const FORWARD = 1;
const BACK = -1;

function startOf(task) {
  return task.dueDate ?? task.createdOn;
}

function earliestDay(task) {
  const start = startOf(task);
  return start > task.scheduledOn ? start : task.scheduledOn;
}

function monthlyDayIn(task, month) {
  const date = startOf(task).slice(8);
  const lastDate = getDaysInMonth(dayToDate(`${month}-01`));
  return `${month}-${Number(date) > lastDate ? lastDate : date}`;
}

// The scheduled day nearest to `day` in one direction, counting `day` itself.
const NEAREST = {
  daily: (_task, day) => day,
  weekly(task, day, direction) {
    const from = weekdayOf(day);
    const gaps = task.repeatDays.map((to) => ((to - from) * direction + 7) % 7);
    return shiftDay(day, Math.min(...gaps) * direction);
  },
  monthly(task, day, direction) {
    const inSameMonth = monthlyDayIn(task, monthOf(day));
    const missed = direction === BACK ? inSameMonth > day : inSameMonth < day;
    return missed
      ? monthlyDayIn(task, shiftMonth(monthOf(day), direction))
      : inSameMonth;
  },
};

export function repeats(task) {
  return task.repeat !== "none";
}

// The latest scheduled day up to today. Null for a one-off, and before the first.
export function currentOccurrence(task, today) {
  if (!repeats(task)) return null;
  const day = NEAREST[task.repeat](task, today, BACK);
  return day >= earliestDay(task) ? day : null;
}

// The first scheduled day after `day`. Null for a one-off.
export function nextOccurrence(task, day) {
  if (!repeats(task)) return null;
  const earliest = earliestDay(task);
  const from = day < earliest ? earliest : shiftDay(day, 1);
  return NEAREST[task.repeat](task, from, FORWARD);
}

export function sameSchedule(a, b) {
  return (
    a.repeat === b.repeat &&
    a.dueDate === b.dueDate &&
    a.repeatDays.join() === b.repeatDays.join()
  );
}
