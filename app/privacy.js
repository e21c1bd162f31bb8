import { Down } from "../components/ui/Flow";
import { Page, PageBody } from "../components/ui/Page";
import { Text } from "../components/ui/Text";
import { PRIVACY_SECTIONS } from "../constants/privacy";

export default function PrivacyRoute() {
  return (
    <Page title="Privacy">
      <PageBody plain>
        {PRIVACY_SECTIONS.map(({ title, text }) => (
          <Down key={title} gap={1}>
            <Text kind="section" heading={2}>
              {title}
            </Text>
            <Text tone="inkSoft">{text}</Text>
          </Down>
        ))}
      </PageBody>
    </Page>
  );
}
