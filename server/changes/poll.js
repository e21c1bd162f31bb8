import { PERSONAL, spaceIdOf } from "../../rules/spaces.js";
import { query } from "../database/sql.js";
import { todayOf } from "../spaces/access.js";
import { differingSpaces, stampOf, writeCursor } from "./cursor.js";

// Under the 15 seconds after which the app gives a request up.
const WAIT_MS = 12_000;

// Personal comes first, as the cursor needs.
function findRevisions(context) {
  return query(
    context,
    `SELECT NULL AS "groupId", s.revision, u.timezone, NULL AS "openMonth"
     FROM users u LEFT JOIN spaces s USING (id) WHERE u.id = $userId
     UNION ALL
     SELECT g.id, s.revision, g.timezone, g."openMonth"
     FROM memberships m JOIN groups g ON g.id = m."groupId" JOIN spaces s USING (id)
     WHERE m."userId" = $userId AND m.active
     ORDER BY "groupId" NULLS FIRST`,
    { userId: context.user.id },
  );
}

function stampsOf(spaces, now) {
  return new Map(
    spaces.map((space) => [
      spaceIdOf(space),
      stampOf(space.revision, todayOf(space, now)),
    ]),
  );
}

// `stale` says that the database must be read again, and `over` that it is time to answer.
function startWatch({ feed, user }, seen, response) {
  let wake = () => {};
  const watch = { stale: true, over: false };
  const raise = (flag) => () => {
    watch[flag] = true;
    wake();
  };
  // Joining a group is announced on the joiner's personal space.
  const ids = [...seen.keys()].map((key) => (key === PERSONAL ? user.id : key));
  const unwatch = feed.watch(ids, {
    onHint: raise("stale"),
    onMinute: () => wake(),
    onRelease: raise("over"),
  });
  const timer = setTimeout(raise("over"), WAIT_MS);
  response.once("close", raise("over"));

  watch.nextEvent = () => new Promise((resolve) => (wake = resolve));
  watch.stop = () => {
    unwatch();
    clearTimeout(timer);
  };
  return watch;
}

// The watch starts before the first read, so no change falls between the two. Waiting holds no connection.
export async function waitForChanges(context, seen, response) {
  const { clock } = context;
  if (!seen) {
    const stamps = stampsOf(await findRevisions(context), clock.now());
    return { cursor: writeCursor(stamps), spaceIds: [] };
  }
  const watch = startWatch(context, seen, response);
  try {
    let spaces;
    for (;;) {
      if (watch.stale) {
        watch.stale = false;
        spaces = await findRevisions(context);
      }
      const stamps = stampsOf(spaces, clock.now());
      const spaceIds = differingSpaces(seen, stamps);
      if (spaceIds.length > 0 || watch.over) {
        return { cursor: writeCursor(stamps), spaceIds };
      }
      if (!watch.stale) await watch.nextEvent();
    }
  } finally {
    watch.stop();
  }
}
