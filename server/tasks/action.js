import { findMembers } from "../groups/members.js";

// Who acts, when and where, as the rules take it. This one suits a change that names only the caller.
export function soloAction({ user }, { groupId, createdBy, now, today }) {
  const group = groupId && { id: groupId, createdBy, members: [] };
  return { userId: user.id, now, today, group };
}

export async function actionWithMembers(command, space) {
  const action = soloAction(command, space);
  if (action.group) action.group.members = await findMembers(command, space);
  return action;
}
