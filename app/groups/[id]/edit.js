import { GroupFields } from "../../../components/groups/GroupFields";
import { GroupPage } from "../../../components/groups/GroupPage";
import { Form } from "../../../components/ui/Form";
import { useEditGroupForm } from "../../../hooks/useGroupForms";

function EditGroup({ group }) {
  const form = useEditGroupForm(group);
  return (
    <Form form={form}>
      <GroupFields form={form} />
    </Form>
  );
}

export default function EditGroupRoute() {
  return (
    <GroupPage title="Name and emoji" adminOnly>
      {(group) => <EditGroup group={group} />}
    </GroupPage>
  );
}
