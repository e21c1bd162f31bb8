import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "../context/account";
import { spaceIdOf } from "../rules/spaces";
import { NO_LOAD, weekLoads } from "../rules/workload";
import { useActiveSpaceId, useEnterSpace, useSpace } from "./useSpaces";

export function useTasksQuery(spaceId, select) {
  const { queries } = useAccount();
  return useQuery({ ...queries.tasks(spaceId), select });
}

export function useListedTask(spaceId, id) {
  return useTasksQuery(spaceId, ({ tasks }) =>
    tasks.find((task) => task.id === id),
  );
}

// The list's copy draws at once, and stands in offline.
export function useTaskQuery(id) {
  const { queries } = useAccount();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(
    queries.task(id),
  );
  const listed = useListedTask(useActiveSpaceId(), id);
  const newest =
    listed.dataUpdatedAt > dataUpdatedAt ? (listed.data ?? data) : data;
  return { data: newest, error, isFetching, refetch };
}

export function useOpenTask(id) {
  const query = useTaskQuery(id);
  const spaceId = query.data && spaceIdOf(query.data);
  useEnterSpace(spaceId);
  return { query, space: useSpace(spaceId) };
}

// `kind` is "completions" or "assignments".
export function useHistoryQuery(kind, task) {
  const { queries } = useAccount();
  return useInfiniteQuery(queries[kind](spaceIdOf(task), task.id));
}

// Answers a function from an assignee's id to their { tasks, stars } for the next seven days.
export function useWeekLoads(spaceId) {
  const list = useTasksQuery(spaceId).data;
  return useMemo(() => {
    const loads = list && weekLoads(list.tasks, list.today);
    return (userId) => loads?.get(userId) ?? NO_LOAD;
  }, [list]);
}
