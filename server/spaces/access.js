import { monthOf } from "../../rules/days.js";
import { refusal } from "../../rules/refusals.js";
import { PERSONAL } from "../../rules/spaces.js";
import { todayIn } from "../../rules/zones.js";
import { query, queryOne } from "../database/sql.js";
import { lockSpaces, reviseSpaces } from "./locks.js";

// Every permission is decided here. A caller reaches a space only as one of these answers:
// { id, groupId, role, timezone, now, today, month }, with a group's own columns beside them.

const MY_GROUPS = `
  SELECT g.*, m."groupId", m.role, m."joinedMonth", m."earlierMonths", m.seq AS "joinedSeq"
  FROM memberships m JOIN groups g ON g.id = m."groupId"
  WHERE m."userId" = $userId AND m.active`;

// A process whose clock runs behind must not write into a month that another has closed.
export function todayOf({ timezone, openMonth }, now) {
  const today = todayIn(timezone, now);
  return openMonth > monthOf(today) ? `${openMonth}-01` : today;
}

export function withCalendar(space, { clock }) {
  const now = clock.now();
  const today = todayOf(space, now);
  return { now, today, month: monthOf(today), ...space };
}

export function personalSpace(context) {
  const { id, timezone } = context.user;
  return withCalendar({ id, groupId: null, role: null, timezone }, context);
}

export async function listMyGroups(context) {
  const groups = await query(context, `${MY_GROUPS} ORDER BY m.seq`, {
    userId: context.user.id,
  });
  return groups.map((group) => withCalendar(group, context));
}

export async function findMyGroup(context, groupId) {
  const group = await queryOne(context, `${MY_GROUPS} AND g.id = $groupId`, {
    userId: context.user.id,
    groupId,
  });
  return group && withCalendar(group, context);
}

// An outsider gets the same answer as for a group that does not exist.
export async function readGroup(context, groupId) {
  const group = await findMyGroup(context, groupId);
  if (!group) throw refusal("not_found");
  return group;
}

// `key` is "personal" or a group's id.
export async function readSpace(context, key) {
  return key === PERSONAL ? personalSpace(context) : readGroup(context, key);
}

// A column for a query of tasks as `t`, with $userId bound, which saves spaceOfTask a query of its own.
export const MY_GROUP_OF_TASK = `(
  SELECT to_json(mine) FROM (${MY_GROUPS} AND g.id = t."groupId") mine
) AS "myGroup"`;

export function spaceOfTask(context, { task, myGroup }) {
  if (task.groupId) return myGroup && withCalendar(myGroup, context);
  return task.ownerId === context.user.id ? personalSpace(context) : null;
}

// Membership and the time are read after the lock, so both hold until the commit.
export async function writeSpace(command, key) {
  await reviseSpaces(command, [key === PERSONAL ? command.user.id : key]);
  return readSpace(command, key);
}

// For bookkeeping that changes nothing on anyone's screen.
export async function holdGroup(command, groupId) {
  await lockSpaces(command, [groupId]);
  return readGroup(command, groupId);
}

export async function writeGroupAsAdmin(command, groupId) {
  const group = await writeSpace(command, groupId);
  if (group.role !== "admin") throw refusal("admin_only");
  return group;
}

// Anyone may leave, but only an admin removes someone else.
export function writeGroupToRemove(command, groupId, userId) {
  const open = userId === command.user.id ? writeSpace : writeGroupAsAdmin;
  return open(command, groupId);
}
