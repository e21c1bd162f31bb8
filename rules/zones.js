import { tzOffset } from "@date-fns/tz/tzOffset";
import { addMinutes } from "date-fns/addMinutes";

// For the server only: Hermes has refused valid zones, so the app is told the day.

export function offsetMinutesIn(timezone, now) {
  // tzOffset keeps a formatter for each spelling of a zone, and letter case is free.
  return tzOffset(timezone.toLowerCase(), now);
}

export function todayIn(timezone, now) {
  const wallClock = addMinutes(now, offsetMinutesIn(timezone, now));
  return wallClock.toISOString().slice(0, 10);
}
