import { useQueries, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "../context/account";
import { FORMER_MEMBER, isLastAdmin } from "../rules/members";
import { PERSONAL } from "../rules/spaces";
import { useSpacesQuery } from "./useSpaces";

export function useGroupQuery(spaceId) {
  const { queries } = useAccount();
  return useQuery({ ...queries.group(spaceId), enabled: spaceId !== PERSONAL });
}

// A space's members, and a way to name anyone by id.
export function usePeople(spaceId) {
  const { userId: myId } = useAccount();
  const members = useGroupQuery(spaceId).data?.members;
  return useMemo(() => {
    const displayName = members ? FORMER_MEMBER : "…";
    return {
      myId,
      members: members ?? [],
      find: (userId) =>
        members?.find((member) => member.userId === userId) ?? {
          userId,
          displayName,
        },
    };
  }, [members, myId]);
}

export function useGroupsOnlyIRun() {
  const { queries, userId } = useAccount();
  const spaces = useSpacesQuery().data?.spaces ?? [];
  const answers = useQueries({
    queries: spaces
      .filter(({ role }) => role === "admin")
      .map(({ id }) => queries.group(id)),
  });
  return answers
    .map(({ data }) => data)
    .filter((group) => group && isLastAdmin(group.members, userId));
}
