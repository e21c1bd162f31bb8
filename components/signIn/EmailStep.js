import { usePathname } from "expo-router";
import { useEmailForm } from "../../hooks/useSignIn";
import { invitePath } from "../../rules/codes";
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

export function EmailStep({ onPrivacy, ...props }) {
  const isInvited = usePathname().startsWith(invitePath(""));
  const form = useEmailForm(props);
  return (
    <WelcomePage
      title={
        isInvited
          ? "Sign in to accept your invite"
          : "Get things done, alone or together"
      }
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
          <Button
            kind="quiet"
            title="Privacy"
            onPress={() => onPrivacy(form.getValues("email"))}
          />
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
