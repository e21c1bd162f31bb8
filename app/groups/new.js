import { GroupFields } from "../../components/groups/GroupFields";
import { Form } from "../../components/ui/Form";
import { Page } from "../../components/ui/Page";
import { useNewGroupForm } from "../../hooks/useGroupForms";

export default function NewGroupRoute() {
  const form = useNewGroupForm();
  return (
    <Page title="New group" subtitle="For a home, a family, friends or a team">
      <Form form={form} saveTitle="Create group">
        <GroupFields form={form} />
      </Form>
    </Page>
  );
}
