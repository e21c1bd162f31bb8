import { PERSONAL } from "../rules/spaces";
import { isPassing } from "../services/writes";
import { pause } from "../services/pause";

const ACROSS_SPACES = ["spaces", "agenda", "notices", "task"];

// A write and its echo from the long poll come this close together, and share one refetch.
const GATHER_MS = 100;

function readsFrom(spaceIds) {
  return ({ queryKey: [kind, id] }) => {
    if (kind === "space") return spaceIds.has(id);
    if (kind === "profile") return spaceIds.has(PERSONAL);
    return ACROSS_SPACES.includes(kind);
  };
}

export function createRefresher(queryClient) {
  let batch = null;

  async function refetch(predicate) {
    // A first load in flight may predate the change, and invalidating alone would keep its answer.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }

  function startBatch() {
    const spaceIds = new Set();
    const done = pause(GATHER_MS).then(() => {
      batch = null;
      return refetch(readsFrom(spaceIds));
    });
    return { spaceIds, done };
  }

  return {
    refreshSpaces(...spaceIds) {
      batch ??= startBatch();
      for (const id of spaceIds) batch.spaceIds.add(id);
      return batch.done;
    },
    refreshFailed: () =>
      refetch(
        ({ state }) =>
          state.status === "error" &&
          state.fetchStatus === "idle" &&
          isPassing(state.error),
      ),
    refreshAll: () => refetch(() => true),
  };
}
