import { router } from "expo-router";
import { useAccount } from "../context/account";
import { useServices } from "../context/services";
import { checkInput, profileInput } from "../rules/inputs";
import { pause } from "../services/pause";
import { performWrite } from "../services/writes";
import { endSession, updateSession, useSession } from "../storage/session";
import { useSavingForm } from "./useSavingForm";

export function useMe() {
  return useSession((state) => state.user);
}

export function useProfileUpdate() {
  const { api, patch, queries, token } = useAccount();
  return async (changes) => {
    const user = await api.updateProfile(changes);
    patch(queries.profile(), () => user);
    updateSession(token, { user });
  };
}

export function useNameForm(onSaved = () => {}) {
  return useSavingForm({
    initial: { displayName: useMe().displayName ?? "" },
    check: (typed) => checkInput(profileInput, typed),
    save: useProfileUpdate(),
    onSaved,
  });
}

// The next person to sign in starts on Today, not on the screen that this one left from.
export async function leaveDevice() {
  router.replace("/");
  await pause(0);
  await endSession();
}

export function useSignOut() {
  const { backend } = useServices();
  const { token } = useAccount();
  return () => {
    // The device is cleared whether or not the server can be told.
    performWrite(() => backend.clientFor(token).signOut());
    return leaveDevice();
  };
}
