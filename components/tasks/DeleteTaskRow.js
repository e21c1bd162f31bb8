import { useAccount } from "../../context/account";
import { showOverlay } from "../../storage/overlay";
import { unlessGone } from "../../services/writes";
import { ConfirmDialog } from "../ui/Dialog";
import { Row } from "../ui/Row";

export function DeleteTaskRow({ task, onDeleted }) {
  const { api, dropTask } = useAccount();
  const dialog = (
    <ConfirmDialog
      destructive
      title="Delete this task?"
      message={`“${task.title}” will be removed${task.groupId ? " for everyone" : ""}. Stars already earned from it stay.`}
      confirmTitle="Delete"
      write={() =>
        unlessGone(api.deleteTask(task.id)).then(() => dropTask(task))
      }
      onDone={onDeleted}
    />
  );
  return (
    <Row
      destructive
      icon="delete"
      title="Delete task"
      onPress={() => showOverlay(dialog)}
    />
  );
}
