import { useState } from "react";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useCodeForm, useEmailForm } from "../../hooks/useSignIn";
import { CODE_LENGTH } from "../../rules/codes";
import { SIGN_IN_CODE_MINUTES } from "../../rules/limits";
import { Emblem } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { TextField } from "../ui/Field";
import { Across, Down } from "../ui/Flow";
import { Text } from "../ui/Text";
import { WelcomePage } from "./WelcomePage";

const PROMISES = [
  { icon: "star", text: "Every task and habit you finish earns stars" },
  { icon: "group", text: "Share lists and take turns, at home or at work" },
  {
    icon: "leaderboard",
    text: "A fresh leaderboard, goal and prize each month",
  },
];

function EmailStep(props) {
  const form = useEmailForm(props);
  return (
    <WelcomePage
      title="Get things done, alone or together"
      message="Enter your email and we'll send a code. It signs you in, or makes your account if you're new."
      form={form}
      submitTitle="Send code"
      footer={
        <Down gap={3}>
          {PROMISES.map(({ icon, text }) => (
            <Across key={icon} gap={3}>
              <Emblem icon={icon} golden={icon === "star"} />
              <Text kind="option" tone="inkSoft">
                {text}
              </Text>
            </Across>
          ))}
        </Down>
      }
    >
      <TextField
        form={form}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </WelcomePage>
  );
}

function CodeStep({ email, onChangeEmail }) {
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

export function SignIn() {
  const [{ email, isSent }, setStep] = useState({ email: "" });
  if (isSent)
    return <CodeStep email={email} onChangeEmail={() => setStep({ email })} />;
  return (
    <EmailStep
      email={email}
      onSent={(sentTo) => setStep({ email: sentTo, isSent: true })}
    />
  );
}
