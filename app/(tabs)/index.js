import { TabPage } from "../../components/frame/TabPage";
import { TodayList } from "../../components/today/TodayList";
import { Loaded } from "../../components/ui/Loaded";
import { useGroupQuery } from "../../hooks/useGroup";
import { useActiveSpaceId } from "../../hooks/useSpaces";
import { useTasksQuery } from "../../hooks/useTasks";
import { dayHeading } from "../../rules/wording/dates";

export default function TodayRoute() {
  const spaceId = useActiveSpaceId();
  const query = useTasksQuery(spaceId);
  // The rows name people, so those load beside the list rather than after it.
  useGroupQuery(spaceId);
  return (
    <TabPage
      title="Today"
      subtitle={query.data && dayHeading(query.data.today)}
      staysMounted
    >
      <Loaded query={query}>
        {(list) => <TodayList key={spaceId} spaceId={spaceId} list={list} />}
      </Loaded>
    </TabPage>
  );
}
