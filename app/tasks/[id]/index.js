import { router, useLocalSearchParams } from "expo-router";
import { TaskDetail } from "../../../components/tasks/TaskDetail";
import { Button } from "../../../components/ui/Button";
import { Loaded, NOT_FOUND } from "../../../components/ui/Loaded";
import { Page } from "../../../components/ui/Page";
import { spaceLabel } from "../../../hooks/useSpaces";
import { useOpenTask } from "../../../hooks/useTasks";

export default function TaskRoute() {
  const { id } = useLocalSearchParams();
  const { query: lastKnown, space } = useOpenTask(id);
  const query = lastKnown.error?.status === 404 ? NOT_FOUND : lastKnown;
  const edit = (
    <Button
      kind="quiet"
      icon="edit"
      title="Edit"
      onPress={() => router.navigate(`/tasks/${id}/edit`)}
    />
  );
  return (
    <Page title="Task" subtitle={spaceLabel(space)} action={query.data && edit}>
      <Loaded query={query}>
        {(task) => <TaskDetail task={task} today={space.today} />}
      </Loaded>
    </Page>
  );
}
