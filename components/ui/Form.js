import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useFormState } from "react-hook-form";
import { holdPage } from "../../services/browser";
import { goBack } from "../../services/navigation";
import { showOverlay } from "../../storage/overlay";
import { ActionBar } from "./ActionBar";
import { Button } from "./Button";
import { DiscardDialog } from "./Dialog";
import { FailureNote } from "./FailureNote";
import { PageBody } from "./Page";

function askToDiscard(onDiscard) {
  showOverlay(<DiscardDialog onDiscard={onDiscard} />);
}

function LeaveGuard({ form: { control, finish, isFinished, isPending } }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // A save under way goes on without its form, and offers Retry if it fails.
  const unsaved =
    useFormState({ control }).isDirty && !isFinished && !isPending;

  usePreventRemove(unsaved, ({ data }) =>
    askToDiscard(() => navigation.dispatch(data.action)),
  );
  useEffect(() => {
    if (!unsaved || !isFocused) return undefined;
    return holdPage(() => askToDiscard(() => finish(goBack)));
  }, [finish, isFocused, unsaved]);

  return null;
}

// The fields of a `useSavingForm`, over its pinned Save button.
export function Form({ form, saveTitle = "Save", children }) {
  return (
    <>
      <LeaveGuard form={form} />
      <PageBody inert={form.isPending}>{children}</PageBody>
      <ActionBar>
        <FailureNote failure={form.failure} onRetry={form.submit} />
        <Button
          title={saveTitle}
          pending={form.isPending}
          onPress={form.submit}
        />
      </ActionBar>
    </>
  );
}
