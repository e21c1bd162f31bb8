import { TextField } from "../ui/Field";

export function NameField({ form }) {
  return (
    <TextField
      form={form}
      name="displayName"
      label="Display name"
      hint="People in your groups see this name."
      autoFocus
      autoCapitalize="words"
      autoComplete="given-name"
    />
  );
}
