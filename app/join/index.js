import { TextField } from "../../components/ui/Field";
import { Form } from "../../components/ui/Form";
import { Page } from "../../components/ui/Page";
import { useJoinForm } from "../../hooks/useGroupForms";

export default function JoinRoute() {
  const form = useJoinForm();
  return (
    <Page title="Join a group">
      <Form form={form} saveTitle="Join group">
        <TextField
          form={form}
          name="code"
          label="Invite code"
          hint="Any member can find it in Group settings. A pasted invite link works too."
          code
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Form>
    </Page>
  );
}
