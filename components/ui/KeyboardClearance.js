import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Android draws edge to edge and keeps its window's size, so it is padded like iOS.
// The keyboard may cover the room that screens leave for the home bar.
export function KeyboardClearance(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      {...props}
    />
  );
}
