export const FILTERS = {
  all: { title: "All", keeps: () => true },
  mine: { title: "Mine", keeps: (task, myId) => task.ownerId === myId },
  assigned: {
    title: "Assigned to me",
    keeps: (task, myId) => task.assigneeId === myId,
  },
};

export function filterTasks(tasks, filter, myId) {
  return tasks.filter((task) => FILTERS[filter].keeps(task, myId));
}

export function starsEarnedBy(userId, { completion }) {
  return completion?.userId === userId ? completion.stars : 0;
}

// Who has to do it next. A turn that was done today still shows under its last holder.
export function holderOf(task) {
  return task.rotation && task.completion
    ? task.nextAssigneeId
    : task.assigneeId;
}

// `pendingTicks` maps a task's id to whether it is being completed or undone.
export function pendingStars(tasks, pendingTicks, myId) {
  let stars = 0;
  for (const [id, done] of Object.entries(pendingTicks)) {
    const task = tasks.find((listed) => listed.id === id);
    if (task && !done) stars -= starsEarnedBy(myId, task);
    else if (task && !task.completion) stars += task.stars;
  }
  return stars;
}

export function dayProgress(tasks, pendingTicks) {
  const due = tasks.filter((task) => task.section !== "upcoming");
  const done = due.filter((task) => pendingTicks[task.id] ?? task.completion);
  return { done: done.length, total: due.length };
}

// Makes a function that sorts tasks into sections and remembers where it put them. A tick or an undo
// changes a task's section, but only a change of schedule moves its row.
export function createSectionKeeper() {
  const places = new Map();

  function placeOf(task) {
    const schedule = `${task.dueDate}${task.repeat}${task.repeatDays}`;
    if (places.get(task.id)?.schedule !== schedule) {
      places.set(task.id, {
        schedule,
        section: task.section,
        day: task.occurrenceDate,
      });
    }
    return places.get(task.id);
  }

  function byDay(a, b) {
    const [first, second] = [places.get(a.id).day, places.get(b.id).day];
    return Number(first > second) - Number(first < second);
  }

  return (tasks) => {
    const sections = { overdue: [], today: [], upcoming: [] };
    for (const task of tasks) sections[placeOf(task).section].push(task);
    sections.overdue.sort(byDay);
    sections.upcoming.sort(byDay);
    return sections;
  };
}

// Hermes has no Map.groupBy.
export function groupBy(tasks, keyOf) {
  const groups = new Map();
  for (const task of tasks) {
    const key = keyOf(task);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(task);
  }
  return groups;
}
