import { Button } from "../components/ui/Button";
import { Page, PageBody } from "../components/ui/Page";
import { StatusView } from "../components/ui/StatusView";
import { goToToday } from "../services/navigation";

export default function NotFoundRoute() {
  return (
    <Page title="Page not found">
      <PageBody>
        <StatusView
          icon="lost"
          title="There's nothing at this address"
          message="The link may be mistyped or out of date."
        >
          <Button title="Back to Today" onPress={goToToday} />
        </StatusView>
      </PageBody>
    </Page>
  );
}
