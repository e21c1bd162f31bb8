import { router } from "expo-router";
import { useMonthlyBoard } from "../../hooks/useBoard";
import { useSpace } from "../../hooks/useSpaces";
import { monthName } from "../../rules/wording/dates";
import { Loaded } from "../ui/Loaded";
import { PageBody } from "../ui/Page";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { StarBand } from "../ui/StarBand";
import { GroupBoard } from "./GroupBoard";
import { MonthSelector } from "./MonthSelector";
import { StreakRow } from "./StreakRow";

function PersonalBoard({ board }) {
  return (
    <PageBody flush>
      <StarBand
        stars={board.totalStars}
        title={`Stars in ${monthName(board.month)}`}
        caption="From your personal tasks"
      />
      <RowGroup>
        <StreakRow streak={board.streak} />
      </RowGroup>
      <RowGroup
        label="Better with company"
        note="A group has its own list, and a leaderboard, goal and prize each month."
      >
        <Row
          icon="group"
          title="Create group"
          onPress={() => router.navigate("/groups/new")}
        />
        <Row
          icon="invite"
          title="Join group"
          onPress={() => router.navigate("/join")}
        />
      </RowGroup>
    </PageBody>
  );
}

export function Board({ spaceId, month }) {
  const space = useSpace(spaceId);
  const { query, selector } = useMonthlyBoard(spaceId, month);
  return (
    <>
      {selector && <MonthSelector {...selector} />}
      <Loaded query={query}>
        {(board) =>
          space.isGroup ? (
            <GroupBoard board={board} space={space} />
          ) : (
            <PersonalBoard board={board} />
          )
        }
      </Loaded>
    </>
  );
}
