import { rawTimeZones } from "@vvo/tzdb";
import { offsetMinutesIn } from "../../rules/zones.js";

const UTC = { name: "UTC", countryName: "Universal time", mainCities: [] };

export function listTimezones({ clock }) {
  const now = clock.now();
  const timezones = [UTC, ...rawTimeZones]
    .map(({ name, countryName, mainCities }) => ({
      id: name,
      country: countryName,
      cities: mainCities.filter(Boolean),
      offsetMinutes: offsetMinutesIn(name, now),
    }))
    // The list can be newer than this Node's own zone data.
    .filter(({ offsetMinutes }) => !Number.isNaN(offsetMinutes))
    .sort((a, b) => a.offsetMinutes - b.offsetMinutes);
  return { timezones };
}
