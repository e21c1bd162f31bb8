import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "../../context/account";
import { deviceZone } from "../../services/deviceZone";
import { performWrite } from "../../services/writes";
import { updateSession, useSession } from "../../storage/session";
import { useIsLive } from "./useLiveUpdates";

export function useProfileSync() {
  const { api, queries, token } = useAccount();
  const user = useQuery(queries.profile()).data;
  const isLive = useIsLive();

  useEffect(() => {
    if (user) updateSession(token, { user });
  }, [token, user]);

  // Only a change on this device is sent, so two devices in different zones never fight.
  useEffect(() => {
    const timezone = deviceZone();
    if (!isLive || timezone === useSession.getState().reportedZone) return;
    performWrite(async () => {
      await api.updateProfile({ timezone });
      updateSession(token, { reportedZone: timezone });
    });
  }, [api, isLive, token]);
}
