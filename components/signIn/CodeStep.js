import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useCodeForm } from "../../hooks/useSignIn";
import { CODE_LENGTH } from "../../rules/codes";
import { SIGN_IN_CODE_MINUTES } from "../../rules/limits";
import { Button } from "../ui/Button";
import { TextField } from "../ui/Field";
import { Down } from "../ui/Flow";
import { WelcomePage } from "./WelcomePage";

export function CodeStep({ email, onChangeEmail }) {
  const { form, resend, submitWhenWhole } = useCodeForm(email);
  useAndroidBack(onChangeEmail);
  return (
    <WelcomePage
      title="Check your email"
      message={`We sent a ${CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_MINUTES} minutes.`}
      form={form}
      submitTitle="Sign in"
      footer={
        <Down>
          <Button
            kind="quiet"
            title="Send a new code"
            pending={resend.isPending}
            onPress={resend.run}
          />
          <Button
            kind="quiet"
            title="Use another email"
            onPress={onChangeEmail}
          />
        </Down>
      }
    >
      <TextField
        form={form}
        name="code"
        label="Code"
        code
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onTyped={submitWhenWhole}
      />
    </WelcomePage>
  );
}
