import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useAccount } from "../context/account";
import { PERSONAL } from "../rules/spaces";
import { performWrite } from "../services/writes";
import { useIsCovered } from "../storage/overlay";
import { usePendingTicks } from "../storage/pendingTicks";
import { useIsLive } from "./sync/useLiveUpdates";

// Long enough that a card never lands in the middle of a run of ticks.
const CALM_MS = 1500;

function useIsCalm() {
  const isTicking = usePendingTicks((ticks) => Object.keys(ticks).length > 0);
  const isCovered = useIsCovered();
  const isFocused = useIsFocused();
  return useIsLive() && isFocused && !isTicking && !isCovered;
}

// Calls `show` with each of a space's big moments that no other device of mine has shown, one at a time.
export function useCelebrations(spaceId, show) {
  const { api, patch, queries } = useAccount();
  const next = useQuery({
    ...queries.celebrations(spaceId),
    enabled: spaceId !== PERSONAL,
  }).data?.celebrations[0];
  const [claimed, setClaimed] = useState(null);
  const isCalm = useIsCalm();

  const claim = useEffectEvent(async (celebration) => {
    const { answer } = await performWrite(() =>
      api.claimCelebration(spaceId, celebration.key),
    );
    if (!answer) return;
    if (answer.first) setClaimed({ ...celebration, spaceId });
    patch(queries.celebrations(spaceId), ({ celebrations }) => ({
      celebrations: celebrations.filter(({ key }) => key !== celebration.key),
    }));
  });

  const present = useEffectEvent(() => {
    show(claimed);
    setClaimed(null);
  });

  useEffect(() => {
    if (!isCalm || !(claimed || next)) return undefined;
    const timer = claimed
      ? setTimeout(() => present())
      : setTimeout(() => claim(next), CALM_MS);
    return () => clearTimeout(timer);
  }, [claimed, isCalm, next]);
}
