import { tzOffset } from "@date-fns/tz/tzOffset";
import { millisecondsInMinute } from "date-fns/constants";

// For the server only: Hermes has refused valid zones, so the app is told the day.

export function todayIn(timezone, now) {
  // tzOffset keeps a formatter for each spelling of a zone, and letter case is free.
  const offset = tzOffset(timezone.toLowerCase(), now) * millisecondsInMinute;
  return new Date(now.getTime() + offset).toISOString().slice(0, 10);
}
