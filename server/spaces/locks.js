import { refusal } from "../../rules/refusals.js";
import { query } from "../database/sql.js";

// A command locks a space's row before it reads anything else there, so a space's writes take turns.
// The order is always the caller's personal space first, then groups by id.
// To revise is to lock, and to raise the revision that live lists watch.

const REVISE = "UPDATE spaces SET revision = revision + 1";

async function takeLocks(command, sql, bind) {
  const spaceIds = (await query(command, sql, bind)).map(({ id }) => id);
  command.lockedSpaceIds.push(...spaceIds);
  return spaceIds;
}

export function lockSpaces(command, ids) {
  const sql =
    "SELECT id FROM spaces WHERE id = ANY ($ids) ORDER BY id FOR NO KEY UPDATE";
  return takeLocks(command, sql, { ids });
}

export async function reviseSpaces(command, ids) {
  // An UPDATE takes its rows in no set order.
  if (ids.length > 1) await lockSpaces(command, ids);
  const sql = `${REVISE} WHERE id = ANY ($ids) RETURNING id`;
  await takeLocks(command, sql, { ids });
}

export async function reviseSpaceOfTask(command, taskId) {
  const sql = `${REVISE} WHERE id = (SELECT "spaceId" FROM tasks WHERE id = $taskId) RETURNING id`;
  const [spaceId] = await takeLocks(command, sql, { taskId });
  if (!spaceId) throw refusal("not_found");
}

// Keeps the caller from joining a group or deleting their account meanwhile.
export async function lockAccount(command) {
  const [spaceId] = await lockSpaces(command, [command.user.id]);
  if (!spaceId) throw refusal("signed_out");
}

// Groups that the caller has left are among them, as their boards still show the name.
export async function reviseSpacesShowingMe(command) {
  const { models, user, transaction } = command;
  await lockAccount(command);
  const memberships = await models.Membership.findAll({
    attributes: ["groupId"],
    where: { userId: user.id },
    raw: true,
    transaction,
  });
  const groupIds = memberships.map(({ groupId }) => groupId);
  await reviseSpaces(command, [user.id, ...groupIds]);
}
