import { fn } from "sequelize";
import {
  MAX_GROUPS_PER_USER,
  MAX_MEMBERS_PER_GROUP,
} from "../../rules/limits.js";
import { refusal } from "../../rules/refusals.js";
import { runCommand } from "../database/command.js";
import { queryOne } from "../database/sql.js";
import { reviewAchievements } from "../progress/achievements.js";
import { withCalendar } from "../spaces/access.js";
import { lockAccount, reviseSpaces } from "../spaces/locks.js";
import { describeGroup } from "./members.js";

function findInvitingGroup(context, code) {
  return queryOne(
    context,
    `SELECT g.*, mine.active AS "isMember",
       (SELECT count(*)::int FROM memberships WHERE "groupId" = g.id AND active) AS "memberCount"
     FROM groups g LEFT JOIN memberships mine ON mine."groupId" = g.id AND mine."userId" = $userId
     WHERE g."inviteCode" = $code AND mine."blockedCode" IS DISTINCT FROM $code`,
    { code, userId: context.user.id },
  );
}

// Past the limit a right code is refused like a wrong one, so further guesses learn nothing.
async function tryInviteCode(context, code, network) {
  const { rateLimits, user } = context;
  const guesses = {
    wrongInvitesByUser: user.id,
    wrongInvitesByNetwork: network,
  };
  const group = await findInvitingGroup(context, code);
  if (!group) {
    await rateLimits.spend(guesses);
    throw refusal("code_not_found");
  }
  await rateLimits.refuseIfSpent(guesses);
  return group;
}

export async function previewInvite(context, code, network) {
  const group = await tryInviteCode(context, code, network);
  return {
    name: group.name,
    emoji: group.emoji,
    memberCount: group.memberCount,
    groupId: group.isMember ? group.id : undefined,
  };
}

// Makes the caller's membership, or restores the one that they had. Their account must be locked.
export async function enrol(command, group, role) {
  const { models, user, transaction } = command;
  const groupCount = await models.Membership.count({
    where: { userId: user.id, active: true },
    transaction,
  });
  if (groupCount >= MAX_GROUPS_PER_USER) throw refusal("too_many_groups");
  await models.Membership.upsert(
    {
      groupId: group.id,
      userId: user.id,
      role,
      active: true,
      joinedAt: group.now,
      joinedMonth: group.month,
      blockedCode: null,
      seq: fn("nextval", "event_order"),
    },
    { transaction },
  );
}

export async function joinGroup(context, code, network) {
  const { id } = await tryInviteCode(context, code, network);
  return runCommand(context, async (command) => {
    await lockAccount(command);
    await reviseSpaces(command, [id]);
    const invited = await findInvitingGroup(command, code);
    if (invited?.id !== id) throw refusal("code_not_found");
    if (invited.isMember) throw refusal("already_member");
    if (invited.memberCount >= MAX_MEMBERS_PER_GROUP) {
      throw refusal("group_full");
    }
    const group = withCalendar(invited, command);
    await reviewAchievements(command, [group]);
    await enrol(command, group, "member");
    return describeGroup(command, group);
  });
}
