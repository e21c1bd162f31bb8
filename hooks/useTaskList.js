import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { useAccount } from "../context/account";
import { createSectionKeeper, filterTasks } from "../rules/taskList";
import { usePreferences } from "../storage/preferences";

export function useFilter(spaceId) {
  return usePreferences((state) => state.filters[spaceId] ?? "all");
}

// Today's rows: each section's heading, as { id, count }, followed by its tasks.
export function useTaskList(spaceId, { tasks, today }) {
  const { userId } = useAccount();
  const filter = useFilter(spaceId);
  const [showsUpcoming, setShowsUpcoming] = useState(false);

  // Ticked rows settle into their new sections once the user has looked away.
  const [visit, setVisit] = useState(0);
  useFocusEffect(useCallback(() => () => setVisit((count) => count + 1), []));
  const view = `${visit} ${today} ${filter}`;
  const keeper = useMemo(() => ({ view, sort: createSectionKeeper() }), [view]);

  const shown = useMemo(
    () => filterTasks(tasks, filter, userId),
    [tasks, filter, userId],
  );
  const rows = useMemo(
    () =>
      Object.entries(keeper.sort(shown)).flatMap(([id, members]) => {
        if (members.length === 0 && id !== "today") return [];
        const heading = { id, isHeading: true, count: members.length };
        return id === "upcoming" && !showsUpcoming
          ? [heading]
          : [heading, ...members];
      }),
    [keeper, shown, showsUpcoming],
  );

  const toggleUpcoming = useCallback(
    () => setShowsUpcoming((shows) => !shows),
    [],
  );
  return { shown, rows, showsUpcoming, toggleUpcoming };
}
