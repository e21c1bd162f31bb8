import { useController } from "react-hook-form";
import { Down } from "./Flow";
import { Input } from "./Input";
import { Text } from "./Text";

export function Field({ label, hint, error, noteId, children, ...rest }) {
  const note = error?.message ?? hint;
  return (
    <Down gap={2} {...rest}>
      <Text kind="caps" tone="inkSoft">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          id={noteId}
          kind={error ? "option" : "caption"}
          tone={error ? "alert" : "inkSoft"}
        >
          {note}
        </Text>
      ) : null}
    </Down>
  );
}

// Binds a control that takes `label`, `value` and `onChange` to a form's field.
export function ChoiceField({
  form,
  name,
  label,
  hint,
  as: Control,
  onChosen,
  ...rest
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  function choose(chosen) {
    onChange(chosen);
    onChosen?.(chosen);
  }
  // The form focuses its first bad field, which scrolls the error into view.
  return (
    <Field
      ref={ref}
      tabIndex={-1}
      label={label}
      hint={hint}
      error={fieldState.error}
    >
      <Control label={label} value={value} onChange={choose} {...rest} />
    </Field>
  );
}

export function TextField({ form, name, label, hint, onTyped, ...rest }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const enterSaves = !rest.multiline && {
    enterKeyHint: "done",
    blurOnSubmit: false,
    onSubmitEditing: () => form.submit(),
  };
  function type(text) {
    onChange(text);
    onTyped?.(text);
  }
  return (
    <Field label={label} hint={hint} error={error} noteId={`${name}-note`}>
      <Input
        ref={ref}
        label={label}
        aria-describedby={error || hint ? `${name}-note` : undefined}
        invalid={Boolean(error)}
        readOnly={form.isPending}
        value={value}
        onBlur={onBlur}
        onChangeText={type}
        {...enterSaves}
        {...rest}
      />
    </Field>
  );
}
