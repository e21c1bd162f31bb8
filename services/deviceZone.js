import { getCalendars } from "expo-localization";

export function deviceZone() {
  return getCalendars()[0].timeZone ?? "UTC";
}
