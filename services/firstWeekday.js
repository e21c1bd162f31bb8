import { getCalendars } from "expo-localization";

// Counted from Sunday as 0, like a task's weekdays. The device counts it as 1.
export function firstWeekday() {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}
