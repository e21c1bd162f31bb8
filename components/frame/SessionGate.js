import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { AccountProvider } from "../../context/account";
import { useConnectionWatch } from "../../hooks/sync/useConnectionWatch";
import { useHeldLink } from "../../hooks/useHeldLink";
import { useIsRestored } from "../../storage/deviceStore";
import { usePreferences } from "../../storage/preferences";
import { followOtherTabs, useSession } from "../../storage/session";
import { NameStep } from "../signIn/NameStep";
import { SignIn } from "../signIn/SignIn";
import { OverlayHost } from "../ui/OverlayHost";
import { BackgroundSync } from "./BackgroundSync";

// Sign-in stands in for the routes without changing the address, so any link survives it.
export function SessionGate({ children }) {
  const token = useSession((state) => state.token);
  const userId = useSession((state) => state.user?.id);
  const hasName = useSession((state) => Boolean(state.user?.displayName));
  const isSessionRestored = useIsRestored(useSession);
  const isRestored = useIsRestored(usePreferences) && isSessionRestored;

  useConnectionWatch();
  useEffect(followOtherTabs, []);
  useHeldLink(isRestored && hasName);
  useEffect(() => {
    if (isRestored) hideSplash();
  }, [isRestored]);

  if (!isRestored) return null;
  if (!token) return <SignIn />;
  return (
    <AccountProvider key={token} token={token} userId={userId}>
      {hasName ? children : <NameStep />}
      {hasName && <BackgroundSync />}
      <OverlayHost />
    </AccountProvider>
  );
}
