import { useLocalSearchParams } from "expo-router";
import { TaskFields } from "../../../components/editor/TaskFields";
import { DeleteTaskRow } from "../../../components/tasks/DeleteTaskRow";
import { Form } from "../../../components/ui/Form";
import { Loaded } from "../../../components/ui/Loaded";
import { Page } from "../../../components/ui/Page";
import { RowGroup } from "../../../components/ui/RowGroup";
import { spaceLabel } from "../../../hooks/useSpaces";
import { useEditTaskForm } from "../../../hooks/useTaskForms";
import { useOpenTask } from "../../../hooks/useTasks";
import { leaveTaskEditor } from "../../../services/navigation";

function EditTask({ task, spaceId }) {
  const form = useEditTaskForm(task);
  return (
    <Form form={form}>
      <TaskFields form={form} spaceId={spaceId} />
      <RowGroup>
        <DeleteTaskRow
          task={task}
          onDeleted={() => form.finish(leaveTaskEditor)}
        />
      </RowGroup>
    </Form>
  );
}

export default function EditTaskRoute() {
  const { query, space } = useOpenTask(useLocalSearchParams().id);
  return (
    <Page
      title="Edit task"
      subtitle={space.name && `Saves to ${spaceLabel(space)}`}
    >
      <Loaded query={query}>
        {(task) => <EditTask key={task.id} task={task} spaceId={space.id} />}
      </Loaded>
    </Page>
  );
}
