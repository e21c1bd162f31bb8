import { mySpaces } from "./access.js";

// Marks a group, or a user's Personal space, as changed.
export function touch(record) {
  record.version += 1;
}

function stampsOf(request) {
  const spaces = mySpaces({ ...request, now: request.clock.now() });
  return Object.fromEntries(
    spaces.map(({ id, record, today }) => [id, `${record.version} ${today}`]),
  );
}

// With no timers, a poll never answers empty, and notices a new day at the backend's next call.
function waitForChange(request, seen) {
  const { store, signal } = request;
  return new Promise((resolve, reject) => {
    function check() {
      const stamps = stampsOf(request);
      const spaceIds = Object.keys({ ...stamps, ...seen }).filter(
        (id) => seen[id] !== stamps[id],
      );
      if (spaceIds.length === 0 && !signal?.aborted) return;
      store.polls.delete(check);
      signal?.removeEventListener("abort", check);
      if (signal?.aborted) reject(new Error("The poll was cancelled."));
      else resolve({ cursor: JSON.stringify(stamps), spaceIds });
    }
    store.polls.add(check);
    signal?.addEventListener("abort", check);
    check();
  });
}

export const changeRoutes = {
  "GET /changes"(request) {
    const { cursor } = request.query;
    if (cursor) return waitForChange(request, JSON.parse(cursor));
    return { cursor: JSON.stringify(stampsOf(request)), spaceIds: [] };
  },
};
