import { useLocalSearchParams } from "expo-router";
import { is } from "valibot";
import { Board } from "../../../../components/board/Board";
import { GroupPage } from "../../../../components/groups/GroupPage";
import { Loaded, NOT_FOUND } from "../../../../components/ui/Loaded";
import { month as validMonth } from "../../../../rules/fields";

export default function MonthRoute() {
  const { month } = useLocalSearchParams();
  return (
    <GroupPage title="Leaderboard">
      {({ id }) =>
        is(validMonth, month) ? (
          <Board key={month} spaceId={id} month={month} />
        ) : (
          <Loaded query={NOT_FOUND} />
        )
      }
    </GroupPage>
  );
}
