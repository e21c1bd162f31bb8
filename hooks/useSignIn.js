import { pick } from "valibot";
import { useServices } from "../context/services";
import { checkInput, codeRequestInput, signInInput } from "../rules/inputs";
import { deviceZone } from "../services/deviceZone";
import { showToast } from "../services/toasts";
import { beginSession } from "../storage/session";
import { watchedClient } from "../storage/watchedClient";
import { useSavingForm } from "./useSavingForm";
import { useWrite } from "./useWrite";

const checkCode = (typed) => checkInput(pick(signInInput, ["code"]), typed);

function useGuestClient() {
  return watchedClient(useServices().backend, null);
}

export function useEmailForm({ email, onSent }) {
  const api = useGuestClient();
  return useSavingForm({
    initial: { email },
    check: (typed) => checkInput(codeRequestInput, typed),
    save: (values) => api.requestCode(values).then(() => values.email),
    onSaved: onSent,
  });
}

export function useCodeForm(email) {
  const api = useGuestClient();
  const form = useSavingForm({
    initial: { code: "" },
    check: checkCode,
    refusedField: "code",
    save: ({ code }) => api.signIn({ email, code, timezone: deviceZone() }),
    onSaved: beginSession,
  });
  const resend = useWrite(() => api.requestCode({ email }), {
    toast: true,
    onDone: () => showToast("We sent a new code. The old one no longer works."),
  });

  function submitWhenWhole(code) {
    if (checkCode({ code }).values) form.submit();
  }

  return { form, resend, submitWhenWhole };
}
