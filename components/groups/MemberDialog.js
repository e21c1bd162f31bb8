import { useAccount } from "../../context/account";
import { useMembership } from "../../hooks/useMembership";
import { ROLE_NAMES, nameAsSubject } from "../../rules/wording/people";
import { showOverlay } from "../../storage/overlay";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { CancelButton, ConfirmDialog, Dialog } from "../ui/Dialog";

const ADMIN_RIGHTS =
  "set the prize, manage members, and change or delete the group";

function RoleDialog({ group, member, role, action }) {
  const { userId } = useAccount();
  const { setRole } = useMembership(group);
  return (
    <ConfirmDialog
      title={`${action}?`}
      message={`${nameAsSubject(member, userId)} will ${role === "admin" ? "" : "no longer "}be able to ${ADMIN_RIGHTS}.`}
      confirmTitle={action}
      write={() => setRole(member.userId, role)}
    />
  );
}

function RemoveDialog({ group, member }) {
  const { remove, tasksOnLeaving } = useMembership(group);
  return (
    <ConfirmDialog
      destructive
      title={`Remove ${member.displayName}?`}
      message={`${tasksOnLeaving(member.userId)} Their past stars stay on the leaderboard, and they'll need a new code to come back.`}
      confirmTitle="Remove"
      write={() => remove(member.userId)}
    />
  );
}

export function MemberDialog({ group, member }) {
  const { userId } = useAccount();
  const change =
    member.role === "admin"
      ? { role: "member", action: "Make member" }
      : { role: "admin", action: "Make admin" };
  return (
    <Dialog
      art={<Avatar person={member} size={56} />}
      title={member.displayName}
      message={`${ROLE_NAMES[member.role]} of ${group.name}`}
    >
      <Button
        kind="secondary"
        title={change.action}
        onPress={() =>
          showOverlay(<RoleDialog group={group} member={member} {...change} />)
        }
      />
      {member.userId !== userId && (
        <Button
          kind="destructive"
          title="Remove from group"
          onPress={() =>
            showOverlay(<RemoveDialog group={group} member={member} />)
          }
        />
      )}
      <CancelButton />
    </Dialog>
  );
}
