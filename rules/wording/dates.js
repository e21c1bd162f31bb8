import { format } from "date-fns/format";
import { dayToDate, dayDistance } from "../days.js";

export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

const NEAR_DAYS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

export function fullDay(day) {
  return format(dayToDate(day), "EEE d MMM yyyy");
}

export function dayHeading(day) {
  return format(dayToDate(day), "EEEE d MMMM");
}

export function shortWeekday(day) {
  return format(dayToDate(day), "EEE");
}

export function dayFrom(today, day) {
  const away = dayDistance(today, day);
  if (away in NEAR_DAYS) return NEAR_DAYS[away];
  if (away > 0 && away < 7) return format(dayToDate(day), "EEEE");
  return format(dayToDate(day), Math.abs(away) < 300 ? "d MMM" : "d MMM yyyy");
}

export function monthName(month) {
  return format(dayToDate(`${month}-01`), "MMMM");
}

export function monthAndYear(month) {
  return format(dayToDate(`${month}-01`), "MMMM yyyy");
}

// On the reader's own clock.
export function moment(isoTime) {
  return format(new Date(isoTime), "d MMM yyyy, HH:mm");
}

export function zoneName(timezone) {
  return timezone.split("/").pop().replace(/_/g, " ");
}

export function zoneOffset(minutes) {
  const size = Math.abs(minutes);
  const rest = size % 60 ? `:${size % 60}` : "";
  return `UTC${minutes < 0 ? "−" : "+"}${Math.floor(size / 60)}${rest}`;
}
