import { PrizeEditor } from "../../../components/board/PrizeEditor";
import { GroupPage } from "../../../components/groups/GroupPage";

export default function PrizeRoute() {
  return (
    <GroupPage title="Prize and goal" adminOnly>
      {({ id }) => <PrizeEditor groupId={id} />}
    </GroupPage>
  );
}
