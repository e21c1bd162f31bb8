import { runCommand } from "../database/command.js";
import { lockNamed, query } from "../database/sql.js";
import {
  lockAccount,
  reviseSpaces,
  reviseSpacesShowingMe,
} from "../spaces/locks.js";
import { presentUser } from "./people.js";

export async function readProfile({ models, user }) {
  return presentUser(await models.User.findByPk(user.id, { raw: true }));
}

// A token stands for a device, so it goes with whoever saved it last.
async function releasePushToken(command, pushToken) {
  await lockNamed(command, "push tokens");
  await query(
    command,
    `UPDATE users SET "pushToken" = NULL WHERE "pushToken" = $pushToken AND id <> $userId`,
    { pushToken, userId: command.user.id },
  );
}

export function updateProfile(context, changes) {
  return runCommand(context, async (command) => {
    const { models, user, transaction } = command;
    if (changes.displayName) {
      await reviseSpacesShowingMe(command);
    } else {
      await lockAccount(command);
      await reviseSpaces(command, [user.id]);
    }
    if (changes.pushToken) await releasePushToken(command, changes.pushToken);
    const profile = await models.User.findByPk(user.id, { transaction });
    return presentUser(await profile.update(changes, { transaction }));
  });
}
