import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useAccount } from "../context/account";
import { shiftMonth } from "../rules/days";

export function useBoardQuery(spaceId, { month, enabled = true } = {}) {
  const { queries } = useAccount();
  return useQuery({ ...queries.board(spaceId, month), enabled });
}

// With no month chosen, the board follows the group into each new month.
export function useMonthlyBoard(spaceId, firstShown) {
  const [chosen, setChosen] = useState(firstShown);
  const current = useBoardQuery(spaceId).data;
  const query = useBoardQuery(spaceId, { month: chosen });
  const month = chosen ?? current?.month;

  // Undefined where there is no such month.
  function stepper(count) {
    const target = shiftMonth(month, count);
    if (target < current.firstMonth || target > current.month) return undefined;
    return () => setChosen(target === current.month ? undefined : target);
  }

  return {
    query,
    selector: current && { month, onEarlier: stepper(-1), onLater: stepper(1) },
  };
}
