import { PAGE_SIZE } from "../../rules/limits.js";
import { shownName } from "../../rules/members.js";
import { invalidFields, refusal } from "../../rules/refusals.js";

export function createStore() {
  // Every list is oldest first.
  return {
    users: [],
    groups: [],
    tasks: [],
    completions: [],
    assignments: [],
    notices: [],
    codes: new Map(),
    sessions: new Map(),
    polls: new Set(),
  };
}

export const newId = () => crypto.randomUUID();

export function findById(records, id) {
  return records.find((record) => record.id === id);
}

export function found(record) {
  if (!record) throw refusal("not_found");
  return record;
}

export function discard(store, tables, isUnwanted) {
  for (const table of tables) {
    store[table] = store[table].filter((record) => !isUnwanted(record));
  }
}

export function newestFirst(records) {
  return [...records].reverse();
}

// One page of `records`, which are oldest first. The cursor is the id of the last record shown.
export function pageOf(name, records, cursor, present) {
  const all = newestFirst(records);
  const start = all.findIndex(({ id }) => id === cursor) + 1;
  if (cursor && start === 0)
    throw invalidFields({ cursor: "That cursor is not valid." });
  const page = all.slice(start, start + PAGE_SIZE);
  const hasMore = start + PAGE_SIZE < all.length;
  return {
    [name]: page.map(present),
    nextCursor: hasMore ? page.at(-1).id : null,
  };
}

export function presentPerson(store, userId) {
  const user = findById(store.users, userId);
  return {
    userId,
    displayName: shownName(user),
    avatarColor: user.avatarColor,
  };
}
