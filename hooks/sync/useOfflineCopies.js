import { usePathname } from "expo-router";
import { useEffect } from "react";
import { useAccount } from "../../context/account";
import { PERSONAL } from "../../rules/spaces";
import { pause } from "../../services/pause";
import { useIsCovered } from "../../storage/overlay";
import { useSpacesQuery } from "../useSpaces";

const QUIET_MS = 600;
const BETWEEN_SPACES_MS = 150;

// Keeps every space's list on the device, so that switching draws at once and works offline.
// It goes one space at a time, and stands back whenever a sheet or a screen opens.
export function useOfflineCopies() {
  const { queries, queryClient } = useAccount();
  const { data, dataUpdatedAt } = useSpacesQuery();
  const isCovered = useIsCovered();
  const pathname = usePathname();

  useEffect(() => {
    if (!data || isCovered) return undefined;
    let stopped = false;
    const isMissing = ({ queryKey }) => {
      const state = queryClient.getQueryState(queryKey);
      return !state?.data || state.isInvalidated;
    };

    async function copyEach() {
      await pause(QUIET_MS);
      for (const { id } of data.spaces) {
        if (stopped) return;
        const wanted = [
          queries.tasks(id),
          id === PERSONAL ? queries.agenda() : queries.group(id),
        ].filter(isMissing);
        if (wanted.length === 0) continue;
        await Promise.all(
          wanted.map((query) => queryClient.prefetchQuery(query)),
        );
        await pause(BETWEEN_SPACES_MS);
      }
    }

    copyEach();
    return () => {
      stopped = true;
    };
  }, [data, dataUpdatedAt, isCovered, pathname, queries, queryClient]);
}
