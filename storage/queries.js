// Every read of the server. Keys under ["space", id] belong to that space; the rest span spaces.
export function createQueries(api) {
  const query = (queryKey, queryFn) => ({ queryKey, queryFn });
  const kept = (queryKey, queryFn) => ({
    queryKey,
    queryFn,
    gcTime: Infinity,
    meta: { keptOffline: true },
  });
  const fresh = (queryKey, queryFn) => ({ queryKey, queryFn, gcTime: 0 });
  const paged = (queryKey, listName, fetchPage) => ({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page[listName]),
  });

  return {
    profile: () => query(["profile"], () => api.getProfile()),
    spaces: () => kept(["spaces"], () => api.listSpaces()),
    agenda: () => kept(["agenda"], () => api.getAgenda()),
    notices: () => paged(["notices"], "notices", api.listNotices),
    task: (id) => query(["task", id], () => api.getTask(id)),
    timezones: () => query(["timezones"], () => api.listTimezones()),
    invite: (code) => fresh(["invite", code], () => api.previewInvite(code)),

    tasks: (id) => kept(["space", id, "tasks"], () => api.listTasks(id)),
    group: (id) => kept(["space", id, "group"], () => api.getGroup(id)),
    progress: (id) =>
      kept(["space", id, "progress"], () => api.getProgress(id)),
    board: (id, month) =>
      kept(["space", id, "board", month ?? "current"], () =>
        api.getLeaderboard(id, month),
      ),
    prizes: (id) => fresh(["space", id, "prizes"], () => api.listPrizes(id)),
    celebrations: (id) =>
      query(["space", id, "celebrations"], () => api.listCelebrations(id)),
    completed: (id) =>
      paged(["space", id, "completed"], "tasks", (cursor) =>
        api.listCompletedTasks(id, cursor),
      ),
    completions: (id, taskId) =>
      paged(["space", id, "completions", taskId], "completions", (cursor) =>
        api.listCompletions(taskId, cursor),
      ),
    assignments: (id, taskId) =>
      paged(["space", id, "assignments", taskId], "assignments", (cursor) =>
        api.listAssignments(taskId, cursor),
      ),
  };
}
