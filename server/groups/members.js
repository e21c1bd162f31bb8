import { invitePath } from "../../rules/codes.js";
import { isLastAdmin } from "../../rules/members.js";
import { refusal } from "../../rules/refusals.js";
import { PERSON_COLUMNS, presentPerson } from "../account/people.js";
import { runCommand } from "../database/command.js";
import { query } from "../database/sql.js";
import { writeGroupAsAdmin } from "../spaces/access.js";

// A map from each group's id to its active members, earliest first.
export async function findMembersByGroup(context, groups) {
  const byGroup = new Map(groups.map(({ id }) => [id, []]));
  const members = await query(
    context,
    `SELECT ${PERSON_COLUMNS}, m."groupId", m.role, m."joinedAt", m."joinedMonth", m."earlierMonths"
     FROM memberships m JOIN users u ON u.id = m."userId"
     WHERE m."groupId" = ANY ($groupIds) AND m.active ORDER BY m.seq`,
    { groupIds: [...byGroup.keys()] },
  );
  for (const member of members) byGroup.get(member.groupId).push(member);
  return byGroup;
}

export async function findMembers(context, group) {
  return (await findMembersByGroup(context, [group])).get(group.id);
}

export function requireMember(members, userId) {
  const found = members.find((member) => member.userId === userId);
  if (!found) throw refusal("not_found");
  return found;
}

export function requireAnotherAdmin(group, members, userId) {
  if (isLastAdmin(members, userId)) throw refusal("last_admin", group.name);
}

export async function describeGroup(context, group) {
  const { publicUrl } = context.settings;
  const members = await findMembers(context, group);
  return {
    id: group.id,
    name: group.name,
    emoji: group.emoji,
    timezone: group.timezone,
    inviteCode: group.inviteCode,
    inviteUrl: publicUrl && publicUrl + invitePath(group.inviteCode),
    createdBy: group.createdBy,
    createdAt: group.createdAt,
    members: members.map((member) => ({
      ...presentPerson(member),
      role: member.role,
      joinedAt: member.joinedAt,
    })),
  };
}

export function changeRole(context, groupId, userId, role) {
  return runCommand(context, async (command) => {
    const { models, transaction } = command;
    const group = await writeGroupAsAdmin(command, groupId);
    const members = await findMembers(command, group);
    requireMember(members, userId);
    if (role !== "admin") requireAnotherAdmin(group, members, userId);
    await models.Membership.update(
      { role },
      { where: { groupId, userId }, transaction },
    );
    return describeGroup(command, group);
  });
}
