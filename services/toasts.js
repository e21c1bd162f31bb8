import Toast from "react-native-toast-message";
import { announce } from "./announce";

export function showToast(message, { actionLabel, onAction } = {}) {
  announce(message);
  Toast.show({
    type: "message",
    text1: message,
    visibilityTime: onAction ? 10_000 : 4000,
    props: { actionLabel, onAction },
  });
}

export function hideToast() {
  Toast.hide();
}
