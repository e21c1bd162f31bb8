// Each route of app/, with its page title and a text that it shows, once loaded, for `makeFullHouse`.
export const ROUTES = [
  ["/", "Today", /Your turn, then P1/],
  ["/leaderboard", "Leaderboard", "Ranking"],
  ["/progress", "Progress", "Earned together"],
  ["/profile", "Profile", "Appearance"],
  ["/completed", "Completed", /^You · Wed 13 Jan/],
  ["/my-day", "My day", /days late · You$/],
  ["/name", "Your name", "Display name"],
  ["/notices", "Notices", /won January/],
  ["/privacy", "Privacy", "Privacy"],
  ["/join", "Join a group", "Invite code"],
  ["/join/[code]", "You're invited", /^1 member\./],
  ["/groups/new", "New group", "Group name"],
  ["/groups/[id]", "Group settings", "Leave group"],
  ["/groups/[id]/edit", "Name and emoji", "Group name"],
  ["/groups/[id]/months/[month]", "Leaderboard", "Winners"],
  ["/groups/[id]/prize", "Prize and goal", "March"],
  ["/groups/[id]/welcome", "Invite people", "Add a first task"],
  ["/groups/[id]/workload", "Who has what", /1 overdue/],
  ["/tasks/new", "New task", /\(you\)$/],
  ["/tasks/[id]", "Task", /completed it$/],
  ["/tasks/[id]/edit", "Edit task", "Add someone"],
].map(([pattern, title, sign]) => ({ pattern, title, sign }));

export function pathOf(pattern, { group, strangers, task }) {
  return pattern
    .replace("groups/[id]", `groups/${group.id}`)
    .replace("tasks/[id]", `tasks/${task.id}`)
    .replace("[code]", strangers.inviteCode)
    .replace("[month]", "2027-01");
}
