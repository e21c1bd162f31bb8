import { router } from "expo-router";
import { useAccount } from "../../context/account";
import { useGroupsOnlyIRun } from "../../hooks/useGroup";
import { leaveDevice, useSignOut } from "../../hooks/useProfile";
import { refusal } from "../../rules/refusals";
import { counted } from "../../rules/wording/numbers";
import { showToast } from "../../services/toasts";
import { afterClosing, showOverlay } from "../../storage/overlay";
import { Button } from "../ui/Button";
import { CancelButton, ConfirmDialog, Dialog } from "../ui/Dialog";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";

function SignOutDialog() {
  return (
    <Dialog
      title="Sign out?"
      message="Your lists leave this device. They'll be here when you sign in again."
    >
      <Button title="Sign out" onPress={useSignOut()} />
      <CancelButton />
    </Dialog>
  );
}

function OnlyAdminDialog({ groups }) {
  const { message } = refusal(
    "last_admin",
    groups.length > 1 ? counted(groups.length, "group") : groups[0].name,
  );
  return (
    <Dialog title="You can't delete your account yet" message={message}>
      {groups.map(({ id, name }) => (
        <Button
          key={id}
          kind="secondary"
          title={`Open ${name}`}
          onPress={afterClosing(() => router.navigate(`/groups/${id}`))}
        />
      ))}
      <CancelButton />
    </Dialog>
  );
}

function DeleteAccountDialog() {
  const { api } = useAccount();
  const inTheWay = useGroupsOnlyIRun();
  if (inTheWay.length > 0) return <OnlyAdminDialog groups={inTheWay} />;

  async function deleteAccount() {
    await api.deleteAccount();
    await leaveDevice();
    showToast("Your account has been deleted.");
  }

  return (
    <ConfirmDialog
      destructive
      title="Delete your account?"
      message="Your email, name and Personal space will be erased, and you'll leave every group. Your stars stay on their boards under “Former member”. This can't be undone."
      confirmTitle="Delete for good"
      write={deleteAccount}
    />
  );
}

export function AccountRows() {
  return (
    <RowGroup>
      <Row
        destructive
        icon="leave"
        title="Sign out"
        onPress={() => showOverlay(<SignOutDialog />)}
      />
      <Row
        destructive
        icon="delete"
        title="Delete account"
        onPress={() => showOverlay(<DeleteAccountDialog />)}
      />
    </RowGroup>
  );
}
