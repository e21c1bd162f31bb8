import { hideToast } from "../services/toasts";
import { clearOfflineCache } from "./deviceStorage";
import { createDeviceStore } from "./deviceStore";
import { closeOverlay } from "./overlay";
import { resetAccountPreferences } from "./preferences";

// `reportedZone` is the timezone that this device last knew the server to have.
const SIGNED_OUT = { token: null, user: null, reportedZone: null };

export const useSession = createDeviceStore("session", SIGNED_OUT);

export function isCurrentSession(token) {
  return useSession.getState().token === token;
}

export function beginSession({ token, user }) {
  useSession.setState({ token, user, reportedZone: user.timezone });
}

export function updateSession(token, changes) {
  if (isCurrentSession(token)) useSession.setState(changes);
}

export function endSession() {
  closeOverlay();
  hideToast();
  return Promise.all([
    useSession.setState(SIGNED_OUT),
    resetAccountPreferences(),
    clearOfflineCache(),
  ]);
}
