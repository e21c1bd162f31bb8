import { watchOtherTabs } from "../services/browser";
import { hideToast } from "../services/toasts";
import { clearOfflineCache } from "./deviceStorage";
import { createDeviceStore } from "./deviceStore";
import { closeOverlay } from "./overlay";
import { resetAccountPreferences } from "./preferences";

const SIGNED_OUT = {
  token: null,
  user: null,
  // The timezone that this device last knew the server to have.
  reportedZone: null,
  // { email, at }, stored because a phone may close the app while its owner reads the mail.
  codeSent: null,
};

export const useSession = createDeviceStore("session", SIGNED_OUT);

export function isCurrentSession(token) {
  return useSession.getState().token === token;
}

export function setCodeSent(codeSent) {
  useSession.setState({ codeSent });
}

export function beginSession({ token, user }) {
  useSession.setState({
    ...SIGNED_OUT,
    token,
    user,
    reportedZone: user.timezone,
  });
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

// A browser's tabs sign in and out together. Answers a function that stops following.
export function followOtherTabs() {
  return watchOtherTabs(useSession.persist.getOptions().name, async () => {
    const wasSignedIn = !isCurrentSession(null);
    await useSession.persist.rehydrate();
    if (wasSignedIn && isCurrentSession(null)) endSession();
  });
}
