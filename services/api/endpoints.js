// The client interface. `call(method, routePattern, { path, query, body, signal })` does the sending.
export function createEndpoints(call) {
  const get = (route, path, query) => call("GET", route, { path, query });
  const write = (method) => (route, path, body) =>
    call(method, route, { path, body });
  const post = write("POST");
  const put = write("PUT");
  const patch = write("PATCH");
  const remove = write("DELETE");

  return {
    checkHealth: () => get("/health"),

    requestCode: (body) => post("/auth/code", {}, body),
    signIn: (body) => post("/auth/session", {}, body),
    signOut: () => remove("/auth/session"),
    getProfile: () => get("/me"),
    updateProfile: (changes) => patch("/me", {}, changes),
    deleteAccount: () => remove("/me"),

    listSpaces: () => get("/spaces"),
    getAgenda: () => get("/agenda"),
    listTimezones: () => get("/timezones"),
    waitForChanges: (cursor, signal) =>
      call("GET", "/changes", { query: { cursor }, signal }),

    createGroup: (group) => post("/groups", {}, group),
    previewInvite: (code) => get("/invites/:code", { code }),
    joinGroup: (body) => post("/groups/join", {}, body),
    getGroup: (id) => get("/groups/:id", { id }),
    updateGroup: (id, changes) => patch("/groups/:id", { id }, changes),
    deleteGroup: (id) => remove("/groups/:id", { id }),
    updateMember: (id, userId, changes) =>
      patch("/groups/:id/members/:userId", { id, userId }, changes),
    removeMember: (id, userId) =>
      remove("/groups/:id/members/:userId", { id, userId }),

    listTasks: (space) => get("/spaces/:space/tasks", { space }),
    listCompletedTasks: (space, cursor) =>
      get("/spaces/:space/completed", { space }, { cursor }),
    createTask: (space, task) => post("/spaces/:space/tasks", { space }, task),
    getTask: (id) => get("/tasks/:id", { id }),
    updateTask: (id, changes) => patch("/tasks/:id", { id }, changes),
    deleteTask: (id) => remove("/tasks/:id", { id }),
    claimTask: (id) => post("/tasks/:id/claim", { id }),
    completeTask: (id, body) => post("/tasks/:id/completions", { id }, body),
    undoCompletion: (id) => post("/completions/:id/undo", { id }),
    listCompletions: (id, cursor) =>
      get("/tasks/:id/completions", { id }, { cursor }),
    listAssignments: (id, cursor) =>
      get("/tasks/:id/assignments", { id }, { cursor }),

    getLeaderboard: (space, month) =>
      get("/spaces/:space/leaderboard", { space }, { month }),
    getProgress: (space) => get("/spaces/:space/progress", { space }),
    listPrizes: (id) => get("/groups/:id/prizes", { id }),
    savePrize: (id, month, prize) =>
      put("/groups/:id/prizes/:month", { id, month }, prize),
    listCelebrations: (id) => get("/groups/:id/celebrations", { id }),
    claimCelebration: (id, key) =>
      post("/groups/:id/celebrations/:key/seen", { id, key }),

    listNotices: (cursor) => get("/notices", {}, { cursor }),
    markNoticesRead: (body) => post("/notices/read", {}, body),
  };
}
