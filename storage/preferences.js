import { PERSONAL } from "../rules/spaces";
import { createDeviceStore } from "./deviceStore";

const ACCOUNT_DEFAULTS = { activeSpaceId: PERSONAL, filters: {} };

export const usePreferences = createDeviceStore("preferences", {
  appearance: "system",
  ...ACCOUNT_DEFAULTS,
});

export function setAppearance(appearance) {
  usePreferences.setState({ appearance });
}

export function setActiveSpace(activeSpaceId) {
  usePreferences.setState({ activeSpaceId });
}

export function setFilter(spaceId, filter) {
  usePreferences.setState(({ filters }) => ({
    filters: { ...filters, [spaceId]: filter },
  }));
}

export function resetAccountPreferences() {
  return usePreferences.setState(ACCOUNT_DEFAULTS);
}
