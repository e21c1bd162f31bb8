import { randomInt } from "node:crypto";
import { AVATAR_COLORS } from "../../rules/members.js";
import { runCommand } from "../database/command.js";
import { leaveGroups } from "../groups/departures.js";
import { listMyGroups } from "../spaces/access.js";
import { reviseSpacesShowingMe } from "../spaces/locks.js";

export async function findOrCreateAccount(
  command,
  { email, timezone = "UTC" },
) {
  const { models, clock, transaction } = command;
  const existing = await models.User.findOne({ where: { email }, transaction });
  if (existing) return existing;
  const avatarColor = AVATAR_COLORS[randomInt(AVATAR_COLORS.length)];
  return models.User.create(
    { email, timezone, avatarColor, createdAt: clock.now() },
    { transaction },
  );
}

export function deleteAccount(context) {
  return runCommand(context, async (command) => {
    const { models, user, clock, transaction } = command;
    await reviseSpacesShowingMe(command);
    await leaveGroups(command, await listMyGroups(command), user.id);
    const mine = { where: { id: user.id }, transaction };
    await models.Space.destroy(mine);
    await models.User.update(
      {
        email: null,
        displayName: null,
        pushToken: null,
        timezone: "UTC",
        deletedAt: clock.now(),
      },
      mine,
    );
    await models.Session.destroy({ where: { userId: user.id }, transaction });
  });
}
