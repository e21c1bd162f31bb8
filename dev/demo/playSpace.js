import { hash, randomUUID } from "node:crypto";
import {
  dayDistance,
  monthOf,
  shiftDay,
  shiftMonth,
  weekdayOf,
} from "../../rules/days.js";

const NOTICE_DAYS = 3;

// Looks like chance, but the same day always plays out the same way.
function luck(...facts) {
  return hash("sha1", facts.join(), "buffer")[0] / 256;
}

/** Adds a space's routines, and answers a function that plays one of its days. */
export async function openSpace({ spaceId, plan, people, today }) {
  const members = plan.members.map((name) => people[name]);
  const plans = new Map();

  async function add(author, planned) {
    const { to, turns, mode = "order", daysFromToday, dueIn } = planned;
    const { id } = await author.createTask(spaceId, {
      ...planned,
      id: randomUUID(),
      assigneeId: to && people[to].id,
      dueDate: dueIn === undefined ? null : shiftDay(today, dueIn),
      repeatDays: daysFromToday?.map((days) =>
        weekdayOf(shiftDay(today, days)),
      ),
      rotation: turns && {
        mode,
        memberIds: turns.map((name) => people[name].id),
      },
    });
    plans.set(id, planned);
  }

  function isAway({ awayMonthsAgo }, day) {
    if (!awayMonthsAgo) return false;
    const midMonth = `${shiftMonth(monthOf(today), -awayMonthsAgo)}-15`;
    return Math.abs(dayDistance(midMonth, day)) <= 3;
  }

  // The next member, if there is one, covers for someone who is away.
  function doerOf({ assigneeId }, day) {
    if (!assigneeId) return null;
    const place = members.findIndex(({ id }) => id === assigneeId);
    return members[isAway(members[place], day) ? place + 1 : place];
  }

  function getsDone(task, doer, day) {
    const { done, doneToday } = plans.get(task.id);
    if (!task.canComplete || task.section === "upcoming") return false;
    if (day === today) return doneToday;
    if (task.repeat === "none") return done;
    return task.section === "overdue" || luck(task.title, day) < doer.diligence;
  }

  for (const routine of plan.routines) await add(members[0], routine);

  return async function playDay(day, letTimePass) {
    for (const errand of plan.errands) {
      const addedOn = shiftDay(
        today,
        Math.min((errand.dueIn ?? 0) - NOTICE_DAYS, -1),
      );
      const author = members.find((member) => member !== people[errand.to]);
      if (addedOn === day) await add(author, errand);
    }
    const { tasks } = await members[0].listTasks(spaceId);
    for (const task of tasks) {
      const doer = doerOf(task, day);
      if (!doer || !getsDone(task, doer, day)) continue;
      letTimePass();
      await doer.completeTask(task.id, { id: randomUUID() });
    }
  };
}
