import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";

// Days are "YYYY-MM-DD" and months "YYYY-MM". They carry no zone, and sort as text.

// Noon exists on every day, whatever the local clock changes do.
export function dayToDate(day) {
  const part = (from, to) => Number(day.slice(from, to));
  return new Date(part(0, 4), part(5, 7) - 1, part(8, 10), 12);
}

export function dateToDay(date) {
  return formatISO(date, { representation: "date" });
}

export function shiftDay(day, count) {
  return dateToDay(addDays(dayToDate(day), count));
}

export function dayDistance(from, to) {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

export function weekdayOf(day) {
  return dayToDate(day).getDay();
}

export function monthOf(day) {
  return day.slice(0, 7);
}

export function shiftMonth(month, count) {
  return monthOf(dateToDay(addMonths(dayToDate(`${month}-01`), count)));
}
