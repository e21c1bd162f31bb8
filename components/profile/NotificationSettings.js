import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { useIsPushDenied } from "../../hooks/sync/usePush";
import { useMe, useProfileUpdate } from "../../hooks/useProfile";
import { useWrite } from "../../hooks/useWrite";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SwitchRow } from "../ui/SwitchRow";

const DENIED_NOTE =
  "This device blocks Hearthstar's notifications. Notices still arrive under the bell.";

function NoticeSwitch({ field, title, caption }) {
  const saved = useMe()[field];
  const { run, isPending, input } = useWrite(useProfileUpdate(), {
    toast: true,
  });
  return (
    <SwitchRow
      title={title}
      caption={useIsPushDenied() ? "Enable in settings" : caption}
      value={isPending ? input[field] : saved}
      onChange={(value) => run({ [field]: value })}
    />
  );
}

export function NotificationSettings() {
  const isDenied = useIsPushDenied();
  return (
    <RowGroup label="Notifications" note={isDenied && DENIED_NOTE}>
      <NoticeSwitch
        field="notifyAssign"
        title="Assignments"
        caption="When a task or a turn comes to you"
      />
      <NoticeSwitch
        field="notifyMonthEnd"
        title="Month end"
        caption="Who won, when a month closes"
      />
      {isDenied && Platform.OS !== "web" && (
        <Row title="Open settings" onPress={() => openSettings()} />
      )}
    </RowGroup>
  );
}
