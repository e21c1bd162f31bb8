import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { column, step } from "../../design/sizes";
import { Button } from "../ui/Button";
import { FailureNote } from "../ui/FailureNote";
import { Across, Down } from "../ui/Flow";
import { Mark } from "../ui/Mark";
import { PageTitle } from "../ui/PageTitle";
import { Text } from "../ui/Text";

export function WelcomePage({
  title,
  message,
  form,
  submitTitle,
  footer,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <Down role="main" grow style={{ paddingBottom: insets.bottom }}>
      <PageTitle title="Sign in" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Across gap={2}>
          <Mark size={44} />
          <Text kind="lead">Hearthstar</Text>
        </Across>
        <Down gap={2}>
          <Text kind="title" heading={1}>
            {title}
          </Text>
          <Text tone="inkSoft">{message}</Text>
        </Down>
        <Down gap={4}>
          {children}
          <FailureNote failure={form.failure} onRetry={form.submit} />
          <Button
            title={submitTitle}
            pending={form.isPending}
            onPress={form.submit}
          />
        </Down>
        {footer}
      </ScrollView>
    </Down>
  );
}

const styles = StyleSheet.create({
  content: {
    ...column,
    gap: step(7),
    maxWidth: 440,
    paddingVertical: step(10),
  },
});
