import { ScrollView, View } from "react-native";
import { themedStyles } from "../../context/palette";
import { GUTTER, corners, step } from "../../design/sizes";
import { useWrite } from "../../hooks/useWrite";
import { afterClosing, closeOverlay } from "../../storage/overlay";
import { Button } from "./Button";
import { cardLook } from "./Card";
import { FailureNote } from "./FailureNote";
import { Down } from "./Flow";
import { OverlayTitle, Scrim } from "./OverlayHost";
import { Text } from "./Text";

// A centred card. Its children are its actions.
export function Dialog({ art, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <Scrim />
      <View style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <Down gap={2} centered>
            {art}
            <OverlayTitle centered>{title}</OverlayTitle>
            <Text tone="inkSoft" centered>
              {message}
            </Text>
          </Down>
          <Down gap={2}>{children}</Down>
        </ScrollView>
      </View>
    </View>
  );
}

export function CancelButton({ title = "Cancel", ...rest }) {
  return <Button kind="quiet" title={title} onPress={closeOverlay} {...rest} />;
}

// Asks, then runs the write. It stays open until that has succeeded.
export function ConfirmDialog({
  confirmTitle,
  destructive,
  write,
  onDone,
  ...rest
}) {
  const { run, isPending, failure } = useWrite(write, {
    onDone: afterClosing(() => onDone?.()),
  });
  return (
    <Dialog {...rest}>
      <FailureNote failure={failure} onRetry={run} />
      <Button
        kind={destructive ? "destructive" : "primary"}
        title={confirmTitle}
        pending={isPending}
        onPress={run}
      />
      <CancelButton disabled={isPending} />
    </Dialog>
  );
}

export function DiscardDialog({ onDiscard }) {
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
    >
      <Button
        kind="destructive"
        title="Discard"
        onPress={afterClosing(onDiscard)}
      />
      <CancelButton title="Keep editing" />
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: {
    alignItems: "center",
    flex: 1,
    justifyContent: "center",
    padding: GUTTER,
  },
  card: {
    ...cardLook(palette),
    borderRadius: corners.sheet,
    maxHeight: "88%",
    maxWidth: 380,
    width: "100%",
  },
  content: { gap: step(5), padding: step(6) },
}));
