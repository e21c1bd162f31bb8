import { StyleSheet } from "react-native";
import { useAccount } from "../../context/account";
import { step } from "../../design/sizes";
import { dotted, grouped } from "../../rules/wording/numbers";
import { nameInList, winnerNames } from "../../rules/wording/people";
import { Avatar, Emblem } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Across, Down } from "../ui/Flow";
import { RowList } from "../ui/List";
import { Row } from "../ui/Row";
import { GroupLabel } from "../ui/RowGroup";
import { StarBand } from "../ui/StarBand";
import { Stars } from "../ui/Stars";
import { Text } from "../ui/Text";
import { PrizeCard } from "./PrizeCard";

function Winners({ board: { rows, winnerIds } }) {
  const winners = rows.filter(({ userId }) => winnerIds.includes(userId));
  const isWon = winners.length > 0;
  return (
    <Card golden={isWon} testID="winners">
      <Across gap={3}>
        <Emblem icon="leaderboard" size={44} golden={isWon} />
        <Down grow>
          <Text kind="caps" tone="inkSoft">
            {winners.length > 1 ? "Winners" : "Winner"}
          </Text>
          <Text kind="section">
            {isWon ? winnerNames(winners) : "Nobody won this month"}
          </Text>
        </Down>
      </Across>
    </Card>
  );
}

function Standing({ row, isWinner }) {
  const { userId } = useAccount();
  const isAhead = row.rank === 1 && row.stars > 0;
  return (
    <Row
      testID="board-row"
      accessible
      title={nameInList(row, userId)}
      caption={dotted(
        isWinner && "Winner",
        `${grouped(row.completed)} completed`,
        row.rank === null && "Left the group",
      )}
      leading={
        <>
          <Text
            kind="section"
            tone={isAhead ? "goldInk" : "inkSoft"}
            testID="rank"
            centered
            style={styles.rank}
          >
            {row.rank ?? "–"}
          </Text>
          <Avatar person={row} />
        </>
      }
      trailing={<Stars count={row.stars} kind="section" />}
    />
  );
}

export function GroupBoard({ board, space }) {
  const isPast = board.month < board.currentMonth;
  return (
    <RowList
      tabIndex={0}
      data={board.rows}
      keyExtractor={({ userId }) => userId}
      renderRow={(row) => (
        <Standing row={row} isWinner={board.winnerIds.includes(row.userId)} />
      )}
      header={
        <Down gap={4}>
          <StarBand
            stars={board.totalStars}
            title="Group total"
            caption={`${grouped(board.allTimeStars)} all time`}
          />
          {isPast && <Winners board={board} />}
          <PrizeCard board={board} space={space} isPast={isPast} />
          <GroupLabel>Ranking</GroupLabel>
        </Down>
      }
    />
  );
}

const styles = StyleSheet.create({
  rank: { flexShrink: 0, minWidth: step(4) },
});
