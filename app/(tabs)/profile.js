import Constants from "expo-constants";
import { router } from "expo-router";
import { TabPage } from "../../components/frame/TabPage";
import { AccountRows } from "../../components/profile/AccountRows";
import { NotificationSettings } from "../../components/profile/NotificationSettings";
import { Avatar } from "../../components/ui/Avatar";
import { Down } from "../../components/ui/Flow";
import { PageBody } from "../../components/ui/Page";
import { Row } from "../../components/ui/Row";
import { GroupLabel, RowGroup } from "../../components/ui/RowGroup";
import { Segments } from "../../components/ui/Segments";
import { useMe } from "../../hooks/useProfile";
import { setAppearance, usePreferences } from "../../storage/preferences";

const APPEARANCES = [
  { value: "system", title: "System" },
  { value: "light", title: "Light" },
  { value: "dark", title: "Dark" },
];

export default function ProfileRoute() {
  const me = useMe();
  const appearance = usePreferences((state) => state.appearance);
  return (
    <TabPage title="Profile">
      <PageBody>
        <RowGroup label="You">
          <Row
            title={me.displayName}
            caption={me.email}
            value="Edit"
            leading={<Avatar person={me} size={48} />}
            onPress={() => router.navigate("/name")}
          />
        </RowGroup>
        <NotificationSettings />
        <Down gap={2}>
          <GroupLabel>Appearance</GroupLabel>
          <Segments
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={setAppearance}
          />
        </Down>
        <RowGroup label="About">
          <Row title="Privacy" onPress={() => router.navigate("/privacy")} />
          <Row title="Version" value={Constants.expoConfig.version} />
        </RowGroup>
        <AccountRows />
      </PageBody>
    </TabPage>
  );
}
