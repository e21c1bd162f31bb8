import { useAccount } from "../context/account";
import { departureSentence } from "../rules/wording/departures";
import { unlessGone } from "../services/writes";
import { useTasksQuery } from "./useTasks";

// The writes that change who is in a group.
export function useMembership(group) {
  const {
    api,
    dropGroup,
    refreshSpaces,
    storeGroup,
    userId: myId,
  } = useAccount();
  const { id } = group;
  const tasks = useTasksQuery(id).data?.tasks;

  return {
    tasksOnLeaving: (leaverId, members = group.members) =>
      departureSentence({
        group: { ...group, members },
        tasks,
        leaverId,
        myId,
      }),
    setRole: async (userId, role) =>
      storeGroup(await api.updateMember(id, userId, { role })),
    remove: (userId) =>
      unlessGone(api.removeMember(id, userId)).then(() => refreshSpaces(id)),
    leave: () =>
      unlessGone(api.removeMember(id, myId)).then(() => dropGroup(id)),
    deleteGroup: () =>
      unlessGone(api.deleteGroup(id)).then(() => dropGroup(id)),
  };
}
