import { millisecondsInMinute } from "date-fns/constants";
import { usePathname } from "expo-router";
import { useState } from "react";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { SIGN_IN_CODE_MINUTES } from "../../rules/limits";
import { setCodeSent, useSession } from "../../storage/session";
import { PrivacyPage } from "../profile/PrivacyPage";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

function PrivacyStep({ onBack }) {
  useAndroidBack(onBack);
  return <PrivacyPage onBack={onBack} />;
}

function firstStep(pathname) {
  const { codeSent } = useSession.getState();
  if (
    codeSent &&
    Date.now() - codeSent.at < SIGN_IN_CODE_MINUTES * millisecondsInMinute
  ) {
    return { step: "code", email: codeSent.email };
  }
  return { step: pathname === "/privacy" ? "privacy" : "email", email: "" };
}

export function SignIn() {
  const pathname = usePathname();
  const [{ step, email }, setPlace] = useState(() => firstStep(pathname));

  function askForCode(sentTo) {
    setCodeSent({ email: sentTo, at: Date.now() });
    setPlace({ step: "code", email: sentTo });
  }

  function askForEmail() {
    setCodeSent(null);
    setPlace({ step: "email", email });
  }

  if (step === "code")
    return <CodeStep email={email} onChangeEmail={askForEmail} />;
  if (step === "privacy") return <PrivacyStep onBack={askForEmail} />;
  return (
    <EmailStep
      email={email}
      onSent={askForCode}
      onPrivacy={(typed) => setPlace({ step: "privacy", email: typed })}
    />
  );
}
