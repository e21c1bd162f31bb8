import { monthOf } from "../../rules/days.js";
import {
  groupChangesInput,
  joinInput,
  newGroupInput,
  parseInput,
  roleInput,
} from "../../rules/inputs.js";
import { refusal } from "../../rules/refusals.js";
import { todayIn } from "../../rules/zones.js";
import {
  activeMembers,
  memberOf,
  openGroup,
  openGroupAsAdmin,
  presentMembers,
} from "./access.js";
import { touch } from "./changes.js";
import {
  checkNotLastAdmin,
  endMembership,
  findMembership,
  startMembership,
} from "./memberships.js";
import { discard, findById, found } from "./store.js";

function presentGroup(store, group) {
  const { id, name, emoji, timezone, inviteCode, createdBy, createdAt } = group;
  const members = presentMembers(store, group);
  return {
    id,
    name,
    emoji,
    timezone,
    inviteCode,
    inviteUrl: null,
    createdBy,
    createdAt,
    members,
  };
}

function groupWithCode(store, code) {
  return store.groups.find(({ inviteCode }) => inviteCode === code);
}

function checkCodeIsFree(store, { id, inviteCode }) {
  const holder = groupWithCode(store, inviteCode);
  if (holder && holder.id !== id) throw refusal("invite_code_taken");
}

function invitingGroup({ store, user }, input) {
  const { code } = parseInput(joinInput, input);
  const group = groupWithCode(store, code);
  if (!group || findMembership(group, user.id)?.barredCode === code)
    throw refusal("code_not_found");
  return group;
}

export const groupRoutes = {
  "POST /groups"(request) {
    const { store, user, now, body } = request;
    const input = parseInput(newGroupInput, body);
    const earlier = findById(store.groups, input.id);
    if (earlier) {
      const isRetry =
        earlier.createdBy === user.id && memberOf(earlier, user.id);
      if (!isRetry) throw refusal("id_taken");
      return presentGroup(store, earlier);
    }
    checkCodeIsFree(store, input);
    const group = {
      ...input,
      createdBy: user.id,
      createdAt: now,
      firstMonth: monthOf(todayIn(input.timezone, now)),
      version: 0,
      memberships: [],
      prizes: new Map(),
      earnedAt: new Map(),
    };
    store.groups.push(group);
    startMembership(request, group, "admin");
    return presentGroup(store, group);
  },

  "GET /invites/:code"(request) {
    const group = invitingGroup(request, request.path);
    return {
      name: group.name,
      emoji: group.emoji,
      memberCount: activeMembers(group).length,
      groupId: memberOf(group, request.user.id) && group.id,
    };
  },

  "POST /groups/join"(request) {
    const group = invitingGroup(request, request.body);
    if (memberOf(group, request.user.id)) throw refusal("already_member");
    startMembership(request, group, "member");
    return presentGroup(request.store, group);
  },

  "GET /groups/:id": (request) =>
    presentGroup(request.store, openGroup(request).group),

  "PATCH /groups/:id"(request) {
    const { store, now, body } = request;
    const changes = parseInput(groupChangesInput, body);
    const { group, month } = openGroupAsAdmin(request);
    const edited = { ...group, ...changes };
    checkCodeIsFree(store, edited);
    if (monthOf(todayIn(edited.timezone, now)) !== month)
      throw refusal("timezone_changes_month");
    touch(Object.assign(group, changes));
    return presentGroup(store, group);
  },

  "DELETE /groups/:id"(request) {
    const { group, holds } = openGroupAsAdmin(request);
    discard(request.store, ["groups"], (record) => record === group);
    discard(request.store, ["tasks", "completions", "notices"], holds);
  },

  "PATCH /groups/:id/members/:userId"(request) {
    const { role } = parseInput(roleInput, request.body);
    const { group } = openGroupAsAdmin(request);
    const membership = found(memberOf(group, request.path.userId));
    if (role === "member") checkNotLastAdmin(group, membership.userId);
    membership.role = role;
    touch(group);
    return presentGroup(request.store, group);
  },

  "DELETE /groups/:id/members/:userId"(request) {
    const { userId } = request.path;
    const isLeaving = userId === request.user.id;
    const space = isLeaving ? openGroup(request) : openGroupAsAdmin(request);
    const membership = found(memberOf(space.group, userId));
    checkNotLastAdmin(space.group, userId);
    endMembership(request, space, membership);
  },
};
