import { releaseTask } from "../../rules/assignment.js";
import { monthsBetween } from "../../rules/months.js";
import { runCommand } from "../database/command.js";
import { updating, writeRecords } from "../database/sql.js";
import { reviewAchievements } from "../progress/achievements.js";
import { writeGroupToRemove } from "../spaces/access.js";
import { saveTaskChanges } from "../tasks/handovers.js";
import { findTasksInvolving } from "../tasks/store.js";
import {
  findMembersByGroup,
  requireAnotherAdmin,
  requireMember,
} from "./members.js";

function endedMembership(group, leaver, removed) {
  return {
    groupId: group.id,
    userId: leaver.userId,
    active: false,
    role: "member",
    earlierMonths: [
      ...leaver.earlierMonths,
      ...monthsBetween(leaver.joinedMonth, group.month),
    ],
    blockedCode: removed ? group.inviteCode : null,
  };
}

// Takes one person out of locked groups, in the same few queries however many there are.
export async function leaveGroups(command, groups, leaverId) {
  const { models, user, transaction } = command;
  const membersByGroup = await findMembersByGroup(command, groups);
  const actions = new Map();
  const memberships = [];
  for (const group of groups) {
    const members = membersByGroup.get(group.id);
    const leaver = requireMember(members, leaverId);
    requireAnotherAdmin(group, members, leaverId);
    actions.set(group.id, { group: { ...group, members }, now: group.now });
    memberships.push(endedMembership(group, leaver, leaverId !== user.id));
  }
  await reviewAchievements(command, groups);
  await writeRecords(command, updating(models.Membership, memberships));

  const groupIds = [...actions.keys()];
  const tasks = await findTasksInvolving(command, groupIds, leaverId);
  const changes = tasks.map((task) =>
    releaseTask(task, leaverId, actions.get(task.groupId)),
  );
  await saveTaskChanges(command, changes, { leaverId });
  await models.Notice.destroy({
    where: { userId: leaverId, groupId: groupIds },
    transaction,
  });
}

export function removeMember(context, groupId, userId) {
  return runCommand(context, async (command) => {
    const group = await writeGroupToRemove(command, groupId, userId);
    await leaveGroups(command, [group], userId);
  });
}
