import { useLocalSearchParams } from "expo-router";
import { Invitation } from "../../components/groups/Invitation";
import { Page, PageBody } from "../../components/ui/Page";

export default function InvitationRoute() {
  const { code } = useLocalSearchParams();
  return (
    <Page title="You're invited">
      <PageBody>
        <Invitation code={code} />
      </PageBody>
    </Page>
  );
}
