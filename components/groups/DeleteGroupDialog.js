import { useMembership } from "../../hooks/useMembership";
import { ConfirmDialog } from "../ui/Dialog";

export function DeleteGroupDialog({ group }) {
  const { deleteGroup } = useMembership(group);
  const count = group.members.length;
  return (
    <ConfirmDialog
      destructive
      title={`Delete ${group.name}?`}
      message={`Its tasks, stars and prizes will be deleted${count > 1 ? ` for all ${count} members` : ""}. This can't be undone.`}
      confirmTitle="Delete for good"
      write={deleteGroup}
    />
  );
}
