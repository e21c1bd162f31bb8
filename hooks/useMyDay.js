import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "../context/account";
import { spaceIdOf } from "../rules/spaces";
import { dayProgress, groupBy } from "../rules/taskList";
import { useSpacesQuery } from "./useSpaces";

// Rows of { id, space } for a heading, and { id, space, task } under it.
export function useMyDay() {
  const { queries } = useAccount();
  const query = useQuery(queries.agenda());
  const spaces = useSpacesQuery().data?.spaces;
  const tasks = query.data?.tasks;

  const rows = useMemo(() => {
    const bySpace = groupBy(tasks ?? [], spaceIdOf);
    return (spaces ?? [])
      .filter(({ id, today }) => today && bySpace.has(id))
      .flatMap((space) => [
        { id: space.id, space },
        ...bySpace.get(space.id).map((task) => ({ id: task.id, space, task })),
      ]);
  }, [spaces, tasks]);

  return { query, rows, ...dayProgress(tasks ?? [], {}) };
}
