import { releaseTask } from "../../rules/assignment.js";
import { monthOf } from "../../rules/days.js";
import { isLastAdmin } from "../../rules/members.js";
import { refusal } from "../../rules/refusals.js";
import { todayIn } from "../../rules/zones.js";
import { actionIn, activeMembers } from "./access.js";
import { touch } from "./changes.js";
import { discard } from "./store.js";
import { saveChanges } from "./tasks.js";

export function findMembership(group, userId) {
  return group.memberships.find((membership) => membership.userId === userId);
}

export function startMembership({ user, now }, group, role) {
  const earlier = findMembership(group, user.id);
  const from = monthOf(todayIn(group.timezone, now));
  group.memberships = [
    ...group.memberships.filter((membership) => membership !== earlier),
    {
      userId: user.id,
      role,
      joinedAt: now,
      active: true,
      spans: [...(earlier?.spans ?? []), { from }],
      seenKeys: earlier?.seenKeys ?? new Set(),
    },
  ];
  touch(group);
}

export function checkNotLastAdmin(group, userId) {
  if (isLastAdmin(activeMembers(group), userId))
    throw refusal("last_admin", group.name);
}

export function endMembership(request, space, membership) {
  const { store, user } = request;
  const leaverId = membership.userId;
  const action = actionIn(space, request);
  const released = store.tasks
    .filter((task) => space.holds(task) && task.status === "open")
    .map((task) => releaseTask(task, leaverId, action));
  saveChanges(request, space, released, { leaverId });

  membership.active = false;
  membership.spans.at(-1).until = space.month;
  membership.barredCode = leaverId === user.id ? null : space.group.inviteCode;
  discard(
    store,
    ["notices"],
    ({ userId, groupId }) => userId === leaverId && groupId === space.id,
  );
}
