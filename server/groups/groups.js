import { monthOf } from "../../rules/days.js";
import { refusal } from "../../rules/refusals.js";
import { todayIn } from "../../rules/zones.js";
import { runCommand, runOnce } from "../database/command.js";
import {
  findMyGroup,
  readGroup,
  withCalendar,
  writeGroupAsAdmin,
} from "../spaces/access.js";
import { lockAccount } from "../spaces/locks.js";
import { enrol } from "./invites.js";
import { describeGroup } from "./members.js";

// A clash counts too, as it tells the caller that a code is in use.
async function runWithNewCode(context, work) {
  const allowance = { newInvitesByUser: context.user.id };
  await context.rateLimits.spend(allowance);
  try {
    return await runCommand(context, work);
  } catch (error) {
    if (error.code !== "invite_code_taken") {
      await context.rateLimits.refund(allowance);
    }
    throw error;
  }
}

export async function showGroup(context, id) {
  return describeGroup(context, await readGroup(context, id));
}

async function insertGroup(command, input) {
  const { models, user, transaction } = command;
  await lockAccount(command);
  const { now, today, month } = withCalendar(input, command);
  const group = {
    ...input,
    createdBy: user.id,
    createdAt: now,
    firstMonth: month,
    openMonth: month,
    reviewedOn: today,
  };
  await models.Group.create(group, { transaction });
  await enrol(command, { id: group.id, now, month }, "admin");
  return describeGroup(command, group);
}

async function findEarlierGroup(context, id) {
  const group = await findMyGroup(context, id);
  return group?.createdBy === context.user.id && describeGroup(context, group);
}

export function createGroup(context, input) {
  return runOnce(
    () => runWithNewCode(context, (command) => insertGroup(command, input)),
    () => findEarlierGroup(context, input.id),
  );
}

export function updateGroup(context, id, changes) {
  const run = changes.inviteCode ? runWithNewCode : runCommand;
  return run(context, async (command) => {
    const { models, transaction } = command;
    const group = await writeGroupAsAdmin(command, id);
    const { timezone } = changes;
    if (timezone && monthOf(todayIn(timezone, group.now)) !== group.month) {
      throw refusal("timezone_changes_month");
    }
    await models.Group.update(changes, { where: { id }, transaction });
    return describeGroup(command, { ...group, ...changes });
  });
}

export function deleteGroup(context, id) {
  return runCommand(context, async (command) => {
    const { models, transaction } = command;
    await writeGroupAsAdmin(command, id);
    await models.Space.destroy({ where: { id }, transaction });
    // An empty space keeps the id taken, so that a late retry cannot make the group again.
    await models.Space.create({ id }, { transaction });
  });
}
