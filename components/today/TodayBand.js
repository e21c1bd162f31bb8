import { useIsFocused } from "expo-router";
import { useAccount } from "../../context/account";
import { useBoardQuery } from "../../hooks/useBoard";
import { useSpace } from "../../hooks/useSpaces";
import { dayProgress, pendingStars } from "../../rules/taskList";
import { ordinal, streakLabel } from "../../rules/wording/numbers";
import { usePendingTicks } from "../../storage/pendingTicks";
import { setStarTotal } from "../tasks/StarFlights";
import { Ring } from "../ui/Ring";
import { StarBand } from "../ui/StarBand";

function useStanding(spaceId) {
  const { isGroup, rank, stars, memberCount } = useSpace(spaceId);
  const board = useBoardQuery(spaceId, { enabled: !isGroup }).data;
  if (!isGroup) return board ? streakLabel(board.streak) : " ";
  if (memberCount === 1) return "Just you so far";
  if (rank === 1 && stars === 0) return "Nobody has scored yet";
  return rank ? `You're ${ordinal(rank)} of ${memberCount}` : " ";
}

export function TodayBand({ spaceId, list, shown }) {
  const { userId } = useAccount();
  const pending = usePendingTicks();
  return (
    <StarBand
      stars={list.monthStars + pendingStars(list.tasks, pending, userId)}
      title="Stars this month"
      caption={useStanding(spaceId)}
      starRef={useIsFocused() ? setStarTotal : undefined}
    >
      <Ring {...dayProgress(shown, pending)} />
    </StarBand>
  );
}
