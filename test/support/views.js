import { spaceIdOf } from "../../rules/spaces.js";

// What a person sees, cut down to what tests compare.

export function pluck(records, field) {
  return records.map((record) => record[field]);
}

export async function titlesIn(person, space) {
  return pluck((await person.listTasks(space)).tasks, "title");
}

// The task's row in its space's list, or undefined.
export async function rowOf(person, task) {
  const { tasks } = await person.listTasks(spaceIdOf(task));
  return tasks.find(({ id }) => id === task.id);
}

// Such as "overdue 2027-01-11" or "today 2027-01-13 ticked".
export async function placeOf(person, task) {
  const row = await rowOf(person, task);
  if (!row) return "unlisted";
  const parts = [row.section, row.occurrenceDate, row.completion && "ticked"];
  return parts.filter(Boolean).join(" ");
}

export async function starsOf(person, space) {
  return (await person.listTasks(space)).monthStars;
}

// Rank, name and stars of each row, such as "1 Ben 3". A leaver's rank shows as "-".
export async function standings(person, group, month) {
  const { rows } = await person.getLeaderboard(group.id, month);
  return rows.map(
    (row) => `${row.rank ?? "-"} ${row.displayName} ${row.stars}`,
  );
}

export async function winnersOf(person, group, month) {
  const { rows, winnerIds } = await person.getLeaderboard(group.id, month);
  const nameOf = (id) => rows.find((row) => row.userId === id).displayName;
  return winnerIds.map(nameOf).sort();
}

// Such as ["Ann admin", "Ben member"].
export async function rolesIn(person, group) {
  const { members } = await person.getGroup(group.id);
  return members.map(({ displayName, role }) => `${displayName} ${role}`);
}

// A rotating task's holder and who is next, such as "Ann, then Ben".
export async function turnOf(person, task) {
  const { members } = await person.getGroup(task.groupId);
  const { assigneeId, nextAssigneeId } = await rowOf(person, task);
  return [assigneeId, nextAssigneeId]
    .filter(Boolean)
    .map((id) => members.find(({ userId }) => userId === id))
    .map((member) => member?.displayName ?? "a non-member")
    .join(", then ");
}

export async function noticesOf(person, kind = "assignment") {
  const { notices } = await person.listNotices();
  return notices.filter((notice) => notice.kind === kind);
}

export function noticeCounts(people, kind) {
  const countOf = async (person) => (await noticesOf(person, kind)).length;
  return Promise.all(people.map(countOf));
}

export async function celebrationsOf(person, group, kind) {
  const { celebrations } = await person.listCelebrations(group.id);
  return celebrations.filter((celebration) => celebration.kind === kind);
}
