import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import {
  CACHE_PREFIX,
  readRecord,
  removeRecord,
  removeRecords,
  writeRecord,
} from "./deviceStorage";
import { isCurrentSession } from "./session";

const SPACE_IN_KEY = /\["space","([^"]+)"/;

// One record for each query, read when first asked for, so the start does not slow as groups pile up.
export function createOfflineCache({ token, userId }) {
  return experimental_createQueryPersister({
    prefix: `${CACHE_PREFIX}:${userId}`,
    maxAge: Infinity,
    refetchOnRestore: "always",
    filters: { predicate: (query) => query.meta?.keptOffline === true },
    storage: {
      getItem: readRecord,
      removeItem: removeRecord,
      async setItem(key, text) {
        if (!isCurrentSession(token)) return;
        // An older copy left behind would pass for the latest.
        if (!(await writeRecord(key, text))) await removeRecord(key);
      },
    },
  });
}

export function removeOfflineSpacesExcept(spaceIds) {
  return removeRecords((key) => {
    const spaceId = key.match(SPACE_IN_KEY)?.[1];
    return spaceId && !spaceIds.has(spaceId);
  });
}
