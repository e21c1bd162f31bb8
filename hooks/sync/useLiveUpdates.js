import { useEffect } from "react";
import { useAccount } from "../../context/account";
import { useIsOnline } from "../../storage/connection";
import { useIsForeground } from "../useIsForeground";

export function useIsLive() {
  const isOnline = useIsOnline();
  return useIsForeground() && isOnline;
}

export function useLiveUpdates() {
  const { feed } = useAccount();
  const isLive = useIsLive();
  useEffect(() => {
    if (!isLive) return undefined;
    const controller = new AbortController();
    feed.follow(controller.signal);
    return () => controller.abort();
  }, [feed, isLive]);
}
