import { WorkloadList } from "../../../components/assignment/WorkloadList";
import { GroupPage } from "../../../components/groups/GroupPage";

export default function WorkloadRoute() {
  return (
    <GroupPage title="Who has what">
      {(group) => <WorkloadList group={group} />}
    </GroupPage>
  );
}
