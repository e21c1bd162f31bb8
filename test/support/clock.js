import { milliseconds } from "date-fns/milliseconds";

// A Wednesday in mid-month, at an hour when London, New York and Tokyo share the date.
export const START = "2027-01-13T12:00:00Z";
export const TODAY = "2027-01-13";

// Each reading is a millisecond after the last, so events keep their order without real time passing.
export function createClock(start = START) {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time++),
    set(moment) {
      time = new Date(moment).getTime();
    },
    setDay(day) {
      time = new Date(`${day}T12:00:00Z`).getTime();
    },
    // Takes elapsed time, such as { days: 1, hours: 2 }.
    advance(duration) {
      time += milliseconds(duration);
    },
  };
}
