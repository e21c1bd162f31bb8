import { router } from "expo-router";
import { useGroupUpdate } from "../../hooks/useGroupForms";
import { zoneName } from "../../rules/wording/dates";
import { withNewInviteCode } from "../../services/random";
import { showOverlay } from "../../storage/overlay";
import { ConfirmDialog } from "../ui/Dialog";
import { PageBody } from "../ui/Page";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { DeleteGroupDialog } from "./DeleteGroupDialog";
import { InviteCard } from "./InviteCard";
import { LeaveDialog } from "./LeaveDialog";
import { MemberList } from "./MemberList";
import { TimezoneSheet } from "./TimezoneSheet";

function NewCodeDialog({ group }) {
  const update = useGroupUpdate(group.id);
  return (
    <ConfirmDialog
      title="Make a new invite code?"
      message={`${group.inviteCode} and its link will stop working at once. Members who have joined stay.`}
      confirmTitle="Make new code"
      write={() => withNewInviteCode((inviteCode) => update({ inviteCode }))}
    />
  );
}

export function GroupSettings({ group, isAdmin }) {
  const open = (screen) => () =>
    router.navigate(`/groups/${group.id}/${screen}`);
  const show = (Overlay) => () => showOverlay(<Overlay group={group} />);
  return (
    <PageBody>
      <InviteCard group={group} />
      <MemberList group={group} isAdmin={isAdmin} />
      <RowGroup label="Group">
        <Row title="Who has what" onPress={open("workload")} />
        {isAdmin && <Row title="Prize and goal" onPress={open("prize")} />}
        {isAdmin && <Row title="Name and emoji" onPress={open("edit")} />}
        <Row
          title="Timezone"
          value={zoneName(group.timezone)}
          onPress={isAdmin ? show(TimezoneSheet) : undefined}
        />
        {isAdmin && (
          <Row title="Regenerate invite code" onPress={show(NewCodeDialog)} />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          destructive
          icon="leave"
          title="Leave group"
          onPress={show(LeaveDialog)}
        />
        {isAdmin && (
          <Row
            destructive
            icon="delete"
            title="Delete group"
            onPress={show(DeleteGroupDialog)}
          />
        )}
      </RowGroup>
    </PageBody>
  );
}
