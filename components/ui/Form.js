import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useFormState } from "react-hook-form";
import { useBrowserGuard } from "../../hooks/useBrowserGuard";
import { showOverlay } from "../../storage/overlay";
import { ActionBar } from "./ActionBar";
import { Button } from "./Button";
import { DiscardDialog } from "./Dialog";
import { FailureNote } from "./FailureNote";
import { PageBody } from "./Page";

function LeaveGuard({ form }) {
  const navigation = useNavigation();
  const unsaved =
    useFormState({ control: form.control }).isDirty && !form.isFinished;
  const restoreAddress = useBrowserGuard(unsaved);
  usePreventRemove(unsaved, ({ data: { action } }) => {
    restoreAddress(action);
    showOverlay(
      <DiscardDialog onDiscard={() => navigation.dispatch(action)} />,
    );
  });
  return null;
}

// The fields of a `useSavingForm`, over its pinned Save button.
export function Form({ form, saveTitle = "Save", children }) {
  return (
    <>
      <LeaveGuard form={form} />
      <PageBody>{children}</PageBody>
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
