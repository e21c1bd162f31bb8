import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useAccount } from "../context/account";
import { PERSONAL, PERSONAL_SPACE } from "../rules/spaces";
import { setActiveSpace, usePreferences } from "../storage/preferences";

export function useSpacesQuery(select) {
  const { queries } = useAccount();
  return useQuery({ ...queries.spaces(), select });
}

export function useActiveSpaceId() {
  return usePreferences((state) => state.activeSpaceId);
}

// Until the spaces have loaded, a group has only its id.
export function useSpace(id) {
  const listed = useSpacesQuery(({ spaces }) =>
    spaces.find((space) => space.id === id),
  ).data;
  const isGroup = id !== PERSONAL;
  return { ...(isGroup ? { id } : PERSONAL_SPACE), ...listed, isGroup };
}

export function useActiveSpace() {
  return useSpace(useActiveSpaceId());
}

// A link opens its subject in that subject's own space.
export function useEnterSpace(id) {
  const isMine = useSpacesQuery(({ spaces }) =>
    spaces.some((space) => space.id === id),
  ).data;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isMine && isFocused) setActiveSpace(id);
  }, [id, isFocused, isMine]);
}

export function spaceLabel({ emoji, name }) {
  return name && `${emoji} ${name}`;
}
