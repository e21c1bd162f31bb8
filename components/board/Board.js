import { useMonthlyBoard } from "../../hooks/useBoard";
import { useSpace } from "../../hooks/useSpaces";
import { monthName } from "../../rules/wording/dates";
import { Loaded, NOT_FOUND } from "../ui/Loaded";
import { PageBody } from "../ui/Page";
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
    </PageBody>
  );
}

export function Board({ spaceId, month }) {
  const space = useSpace(spaceId);
  const { query, selector } = useMonthlyBoard(spaceId, month);
  const { firstMonth, currentMonth } = query.data ?? {};
  if (month < firstMonth || month > currentMonth)
    return <Loaded query={NOT_FOUND} />;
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
