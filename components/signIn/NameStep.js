import { useNameForm, useSignOut } from "../../hooks/useProfile";
import { NameField } from "../profile/NameField";
import { Button } from "../ui/Button";
import { WelcomePage } from "./WelcomePage";

export function NameStep() {
  const form = useNameForm();
  const signOut = useSignOut();
  return (
    <WelcomePage
      title="What should we call you?"
      message="You can change it later, under Profile."
      form={form}
      submitTitle="Continue"
      footer={
        <Button kind="quiet" title="Use another email" onPress={signOut} />
      }
    >
      <NameField form={form} />
    </WelcomePage>
  );
}
