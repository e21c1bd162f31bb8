import { useLocalSearchParams } from "expo-router";
import { TaskFields } from "../../components/editor/TaskFields";
import { Form } from "../../components/ui/Form";
import { Loaded, NOT_FOUND } from "../../components/ui/Loaded";
import { Page } from "../../components/ui/Page";
import { GOOD_HABITS } from "../../constants/goodHabits";
import {
  spaceLabel,
  useActiveSpaceId,
  useSpace,
  useSpacesQuery,
} from "../../hooks/useSpaces";
import { useNewTaskForm } from "../../hooks/useTaskForms";
import { useTaskQuery } from "../../hooks/useTasks";

function NewTask(props) {
  const form = useNewTaskForm(props);
  return (
    <Form form={form}>
      <TaskFields form={form} spaceId={props.spaceId} isNew />
    </Form>
  );
}

function CopiedTask({ spaceId, taskId }) {
  return (
    <Loaded query={useTaskQuery(taskId)}>
      {(task) => (
        <NewTask
          spaceId={spaceId}
          source={task}
          habitTemplateId={task.habitTemplateId}
        />
      )}
    </Loaded>
  );
}

export default function NewTaskRoute() {
  const activeId = useActiveSpaceId();
  const {
    space: spaceId = activeId,
    habit: habitId,
    copy,
  } = useLocalSearchParams();
  const space = useSpace(spaceId);
  const isUnknown = useSpacesQuery().data && !space.name;
  const habit = GOOD_HABITS.find(({ id }) => id === habitId);

  const editor = copy ? (
    <CopiedTask spaceId={spaceId} taskId={copy} />
  ) : (
    <NewTask spaceId={spaceId} source={habit} habitTemplateId={habit?.id} />
  );
  return (
    <Page
      title="New task"
      subtitle={space.name && `Saves to ${spaceLabel(space)}`}
    >
      {isUnknown ? <Loaded query={NOT_FOUND} /> : editor}
    </Page>
  );
}
