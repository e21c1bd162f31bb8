import { GroupPage } from "../../../components/groups/GroupPage";
import { GroupSettings } from "../../../components/groups/GroupSettings";

export default function GroupSettingsRoute() {
  return (
    <GroupPage title="Group settings">
      {(group, isAdmin) => <GroupSettings group={group} isAdmin={isAdmin} />}
    </GroupPage>
  );
}
