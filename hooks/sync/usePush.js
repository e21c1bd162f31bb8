import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "../../context/account";
import { useServices } from "../../context/services";
import { performWrite } from "../../services/writes";
import { useIsLive } from "./useLiveUpdates";

function usePushToken() {
  const { push } = useServices();
  return useQuery({
    queryKey: ["pushToken"],
    queryFn: () => push.register(),
    enabled: Boolean(push),
  });
}

export function useIsPushDenied() {
  return usePushToken().data === null;
}

export function usePush() {
  const { push } = useServices();
  const { api, refreshSpaces } = useAccount();
  const { data: pushToken, refetch } = usePushToken();
  const isLive = useIsLive();

  useEffect(
    () => push?.onReceive((_kind, { groupId }) => refreshSpaces(groupId)),
    [push, refreshSpaces],
  );

  // Permission may have been given in the system's settings while the app was away.
  useEffect(() => {
    if (push && isLive) refetch({ cancelRefetch: false });
  }, [isLive, push, refetch]);

  useEffect(() => {
    if (pushToken && isLive)
      performWrite(() => api.updateProfile({ pushToken }));
  }, [api, isLive, pushToken]);
}
