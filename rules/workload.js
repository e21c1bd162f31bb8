import { shiftDay, weekdayOf } from "./days.js";
import { holderOf } from "./taskList.js";

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export const NO_LOAD = { tasks: 0, stars: 0 };

function comesAgainOn({ repeat, repeatDays, nextDate }, { day, weekday }) {
  if (!nextDate || day < nextDate) return false;
  return (
    day === nextDate ||
    repeat === "daily" ||
    (repeat === "weekly" && repeatDays.includes(weekday))
  );
}

function timesDue(task, week) {
  const isWaiting =
    !task.completion &&
    (task.occurrenceDate ?? "") <= week[week.length - 1].day;
  return (
    Number(isWaiting) + week.filter((date) => comesAgainOn(task, date)).length
  );
}

// Later turns are counted as if everyone does their own, down the list.
function assigneeOfTurn(task, turn) {
  if (!task.rotation) return task.assigneeId;
  const { memberIds } = task.rotation;
  return memberIds[
    (memberIds.indexOf(holderOf(task)) + turn) % memberIds.length
  ];
}

// What each assignee (null for Anyone) has waiting or due in the seven days from today.
// A repeating task counts each time that it is due.
export function weekLoads(tasks, today) {
  const week = WEEK.map((offset) => shiftDay(today, offset)).map((day) => ({
    day,
    weekday: weekdayOf(day),
  }));
  const loads = new Map();
  for (const task of tasks) {
    const times = timesDue(task, week);
    for (let turn = 0; turn < times; turn += 1) {
      const userId = assigneeOfTurn(task, turn);
      const load = loads.get(userId) ?? NO_LOAD;
      loads.set(userId, {
        tasks: load.tasks + 1,
        stars: load.stars + task.stars,
      });
    }
  }
  return loads;
}
