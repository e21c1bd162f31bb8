import { NameField } from "../components/profile/NameField";
import { Form } from "../components/ui/Form";
import { Page } from "../components/ui/Page";
import { useNameForm } from "../hooks/useProfile";
import { goBack } from "../services/navigation";

export default function NameRoute() {
  const form = useNameForm(goBack);
  return (
    <Page title="Your name">
      <Form form={form}>
        <NameField form={form} />
      </Form>
    </Page>
  );
}
