import { spaceIdOf } from "../rules/spaces";
import { removeOfflineSpacesExcept } from "./offlineCache";

export function createGroupCache({
  queryClient,
  queries,
  put,
  patch,
  refreshSpaces,
  userId,
}) {
  function storeGroup(group) {
    const { id, name, emoji, members } = group;
    const { role } = members.find((member) => member.userId === userId);
    const known = { id, name, emoji, role, memberCount: members.length };

    put(queries.group(id), group);
    patch(queries.spaces(), ({ spaces }) => ({
      spaces: spaces.some((space) => space.id === id)
        ? spaces.map((space) =>
            space.id === id ? { ...space, ...known } : space,
          )
        : [...spaces, known],
    }));
    refreshSpaces(id);
    return group;
  }

  function dropGroup(id) {
    patch(queries.spaces(), ({ spaces }) => ({
      spaces: spaces.filter((space) => space.id !== id),
    }));
    refreshSpaces();
  }

  function forgetSpacesExcept(spaceIds) {
    queryClient.removeQueries({
      predicate({ queryKey: [kind, id], state: { data } }) {
        if (kind === "task" && data) return !spaceIds.has(spaceIdOf(data));
        return kind === "space" && data !== undefined && !spaceIds.has(id);
      },
    });
    removeOfflineSpacesExcept(spaceIds);
  }

  return { storeGroup, dropGroup, forgetSpacesExcept };
}
