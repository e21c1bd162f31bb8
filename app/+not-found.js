import { BackToToday } from "../components/ui/BackToToday";
import { Page, PageBody } from "../components/ui/Page";
import { StatusView } from "../components/ui/StatusView";

export default function NotFoundRoute() {
  return (
    <Page title="Page not found">
      <PageBody>
        <StatusView
          icon="lost"
          title="There's nothing at this address"
          message="The link may be mistyped or out of date."
        >
          <BackToToday />
        </StatusView>
      </PageBody>
    </Page>
  );
}
