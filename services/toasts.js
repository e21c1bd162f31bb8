import Toast from "react-native-toast-message";
import { announce } from "./announce";

export const ACTION_TOAST_MS = 10_000;
const PLAIN_TOAST_MS = 4000;

export function showToast(message, { actionLabel, onAction } = {}) {
  announce(message);
  Toast.show({
    type: "message",
    text1: message,
    visibilityTime: onAction ? ACTION_TOAST_MS : PLAIN_TOAST_MS,
    props: { actionLabel, onAction },
  });
}

export function hideToast() {
  Toast.hide();
}
