import { useEffect, useRef } from "react";
import { useAccount } from "../../context/account";
import { PERSONAL } from "../../rules/spaces";
import { goToToday } from "../../services/navigation";
import { showToast } from "../../services/toasts";
import { closeOverlay } from "../../storage/overlay";
import { setActiveSpace } from "../../storage/preferences";
import { useActiveSpaceId, useSpacesQuery } from "../useSpaces";

// Whether I left a group, was removed or it was deleted, it ends the same way.
export function useLostSpaces() {
  const { forgetSpacesExcept } = useAccount();
  const spaces = useSpacesQuery().data?.spaces;
  const activeId = useActiveSpaceId();
  const activeName = spaces?.find(({ id }) => id === activeId)?.name;
  const spaceIds = spaces?.map(({ id }) => id).join();
  const lastName = useRef("that group");

  useEffect(() => {
    if (activeName) lastName.current = activeName;
    if (activeName || !spaceIds) return;
    closeOverlay();
    setActiveSpace(PERSONAL);
    goToToday();
    showToast(`You're no longer in ${lastName.current}.`);
  }, [activeName, spaceIds]);

  useEffect(() => {
    if (spaceIds) forgetSpacesExcept(new Set(spaceIds.split(",")));
  }, [forgetSpacesExcept, spaceIds]);
}
