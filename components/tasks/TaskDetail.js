import { useSpacesQuery } from "../../hooks/useSpaces";
import { goBack } from "../../services/navigation";
import { showOverlay } from "../../storage/overlay";
import { CopySheet } from "../spaces/CopySheet";
import { PageBody } from "../ui/Page";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { DeleteTaskRow } from "./DeleteTaskRow";
import { TaskActions } from "./TaskActions";
import { TaskFacts } from "./TaskFacts";
import { Completions, HandOvers } from "./TaskHistory";

export function TaskDetail({ task, today }) {
  const hasOtherSpaces = useSpacesQuery(({ spaces }) => spaces.length > 1).data;
  return (
    <>
      <PageBody>
        <TaskFacts task={task} today={today} />
        <Completions task={task} />
        {task.groupId && <HandOvers task={task} />}
        <RowGroup>
          {hasOtherSpaces && (
            <Row
              icon="copy"
              title="Copy to another space"
              onPress={() => showOverlay(<CopySheet task={task} />)}
            />
          )}
          <DeleteTaskRow task={task} onDeleted={goBack} />
        </RowGroup>
      </PageBody>
      <TaskActions task={task} />
    </>
  );
}
