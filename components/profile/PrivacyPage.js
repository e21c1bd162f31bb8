import { PRIVACY_SECTIONS } from "../../constants/privacy";
import { Down } from "../ui/Flow";
import { Page, PageBody } from "../ui/Page";
import { Text } from "../ui/Text";

export function PrivacyPage({ onBack }) {
  return (
    <Page title="Privacy" onBack={onBack}>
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
