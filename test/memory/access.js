import { monthOf } from "../../rules/days.js";
import { refusal } from "../../rules/refusals.js";
import { PERSONAL } from "../../rules/spaces.js";
import { todayIn } from "../../rules/zones.js";
import { findById, found, presentPerson } from "./store.js";

export function activeMembers(group) {
  return group.memberships.filter(({ active }) => active);
}

export function presentMembers(store, group) {
  return activeMembers(group).map(({ userId, role, joinedAt }) => ({
    ...presentPerson(store, userId),
    role,
    joinedAt,
  }));
}

export function memberOf(group, userId) {
  return activeMembers(group).find((member) => member.userId === userId);
}

// A space as one user sees it at one moment. Its `record` is the group or, for Personal, the user.
function describeSpace({ user, now }, group) {
  const record = group ?? user;
  const today = todayIn(record.timezone, now);
  return {
    id: group?.id ?? PERSONAL,
    group,
    record,
    membership: group && memberOf(group, user.id),
    today,
    month: monthOf(today),
    // Whether a task or a completion belongs here.
    holds: ({ groupId, ownerId, userId }) =>
      (groupId ?? ownerId ?? userId) === record.id,
  };
}

export function myGroups(request) {
  return request.store.groups
    .filter((group) => memberOf(group, request.user.id))
    .map((group) => describeSpace(request, group))
    .sort((a, b) => a.membership.joinedAt - b.membership.joinedAt);
}

export function mySpaces(request) {
  return [describeSpace(request, null), ...myGroups(request)];
}

export function openSpace(request, id = request.path.space) {
  return found(findById(mySpaces(request), id));
}

export function openGroup(request) {
  return found(findById(myGroups(request), request.path.id));
}

export function openGroupAsAdmin(request) {
  const space = openGroup(request);
  if (space.membership.role !== "admin") throw refusal("admin_only");
  return space;
}

export function spaceHolding(request, record) {
  return found(mySpaces(request).find(({ holds }) => holds(record)));
}

export function openTask(request) {
  const task = found(findById(request.store.tasks, request.path.id));
  const space = spaceHolding(request, task);
  if (task.status === "archived") throw refusal("not_found");
  return { task, space };
}

// The `action` that the rules take.
export function actionIn({ group, today }, { store, user, now }) {
  return {
    userId: user.id,
    now,
    today,
    group: group && { ...group, members: presentMembers(store, group) },
  };
}
