import { useCallback, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { announce } from "../services/announce";
import { useWrite } from "./useWrite";

function toFormErrors(fields = {}) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, message]) => [
      name,
      { type: "invalid", message },
    ]),
  );
}

// `check` answers { values } or { fields }, as `checkInput` does. `save` gets the values, and `onSaved` its answer.
// `refusedField` is where a refusal belongs that names no field, such as a wrong code.
export function useSavingForm({ initial, check, save, onSaved, refusedField }) {
  const form = useForm({
    defaultValues: initial,
    resolver(typed) {
      const { values = {}, fields } = check(typed);
      return { values, errors: toFormErrors(fields) };
    },
  });

  // Leaving waits for a render, so that the guard on unsaved text is off by then.
  const [leave, setLeave] = useState(null);
  useEffect(() => {
    leave?.();
  }, [leave]);
  const finish = useCallback((then) => setLeave(() => then), []);

  const write = useWrite(save, {
    onDone: (answer) => finish(() => onSaved(answer)),
  });

  function ownFields(failure) {
    if (!failure || failure.canRetry) return [];
    const fields = failure.fields ?? { [refusedField]: failure.message };
    return Object.entries(toFormErrors(fields)).filter(
      ([name]) => name in initial,
    );
  }

  const submit = form.handleSubmit(
    async (values) => {
      const { failure } = await write.run(values);
      for (const [name, error] of ownFields(failure))
        form.setError(name, error, { shouldFocus: true });
    },
    (errors) => announce(Object.values(errors)[0].message),
  );

  return {
    control: form.control,
    getValues: form.getValues,
    reset: form.reset,
    setValue: (name, value) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    submit: () => submit(),
    finish,
    isFinished: leave !== null,
    isPending: write.isPending,
    failure: ownFields(write.failure).length > 0 ? null : write.failure,
  };
}
