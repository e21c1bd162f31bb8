import { useAccount } from "../../context/account";
import { useGroupQuery } from "../../hooks/useGroup";
import { useMembership } from "../../hooks/useMembership";
import { isLastAdmin } from "../../rules/members";
import { refusal } from "../../rules/refusals";
import { showOverlay } from "../../storage/overlay";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { CancelButton, ConfirmDialog, Dialog } from "../ui/Dialog";
import { Row } from "../ui/Row";
import { DeleteGroupDialog } from "./DeleteGroupDialog";
import { MembersSheet } from "./MembersSheet";

function PromoteAndLeaveDialog({ group, successor }) {
  const { userId } = useAccount();
  const { leave, setRole, tasksOnLeaving } = useMembership(group);
  const promoted = group.members.map((member) =>
    member === successor ? { ...member, role: "admin" } : member,
  );
  return (
    <ConfirmDialog
      destructive
      title={`Leave ${group.name}?`}
      message={`${successor.displayName} becomes its admin. ${tasksOnLeaving(userId, promoted)}`}
      confirmTitle="Promote and leave"
      write={() => setRole(successor.userId, "admin").then(leave)}
    />
  );
}

function SuccessorSheet({ group, others }) {
  return (
    <MembersSheet
      title="Choose the new admin"
      subtitle={group.name}
      members={others}
      renderRow={(member) => (
        <Row
          title={member.displayName}
          leading={<Avatar person={member} />}
          onPress={() =>
            showOverlay(
              <PromoteAndLeaveDialog group={group} successor={member} />,
            )
          }
        />
      )}
    />
  );
}

function LastAdminDialog({ group, others }) {
  const isAlone = others.length === 0;
  const { message } = refusal("last_admin", group.name);
  return (
    <Dialog
      title="You can't leave yet"
      message={isAlone ? `${message} Nobody else has joined so far.` : message}
    >
      {!isAlone && (
        <Button
          title="Promote someone"
          onPress={() =>
            showOverlay(<SuccessorSheet group={group} others={others} />)
          }
        />
      )}
      <Button
        kind="destructive"
        title="Delete group"
        onPress={() => showOverlay(<DeleteGroupDialog group={group} />)}
      />
      <CancelButton />
    </Dialog>
  );
}

// It follows the group as it is now: the other admin may leave while this is open.
export function LeaveDialog({ group: opened }) {
  const { userId } = useAccount();
  const group = useGroupQuery(opened.id).data ?? opened;
  const { leave, tasksOnLeaving } = useMembership(group);
  if (isLastAdmin(group.members, userId)) {
    return (
      <LastAdminDialog
        group={group}
        others={group.members.filter((member) => member.userId !== userId)}
      />
    );
  }
  return (
    <ConfirmDialog
      destructive
      title={`Leave ${group.name}?`}
      message={`${tasksOnLeaving(userId)} Your stars stay on the leaderboard, and you can come back with the invite code.`}
      confirmTitle="Leave"
      write={leave}
    />
  );
}
