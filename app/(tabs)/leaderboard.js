import { Board } from "../../components/board/Board";
import { TabPage } from "../../components/frame/TabPage";
import { useActiveSpaceId } from "../../hooks/useSpaces";

export default function LeaderboardRoute() {
  const spaceId = useActiveSpaceId();
  return (
    <TabPage title="Leaderboard">
      <Board key={spaceId} spaceId={spaceId} />
    </TabPage>
  );
}
