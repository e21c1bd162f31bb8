import { act, fireEvent, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import {
  AppState,
  DeviceEventEmitter,
  Modal,
  Platform,
  View,
} from "react-native";
import { settle } from "./user";

// What the operating system does to the app.

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const IS_ANDROID = Platform.OS === "android";

// Each declares a test for one platform alone.
export const onAndroid = IS_ANDROID ? test : () => {};
export const onIos = IS_ANDROID ? () => {} : test;

async function emit(event, payload) {
  await act(async () => DeviceEventEmitter.emit(event, payload));
  await settle();
}

export function resetPhone() {
  getCalendars.mockReturnValue([
    { timeZone: "Europe/London", firstWeekday: 2 },
  ]);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  addNetworkStateListener.mockImplementation((listener) =>
    DeviceEventEmitter.addListener("network", listener),
  );
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((event, listener) =>
    DeviceEventEmitter.addListener(`appState ${event}`, listener),
  );
  // The router's test library replaces this module with one that hears no links.
  jest.requireMock("expo-linking").addEventListener = (event, listener) =>
    DeviceEventEmitter.addListener(event, listener);
  View.prototype.measureInWindow.mockImplementation((answer) =>
    answer(0, 0, 44, 44),
  );
}

export function setConnected(isConnected) {
  getNetworkStateAsync.mockResolvedValue({ isConnected });
  return emit("network", { isConnected });
}

export function setAppState(state) {
  AppState.currentState = state;
  return emit("appState change", state);
}

export function openLink(path) {
  return emit("url", { url: `hearthstar:/${path}` });
}

export function nativeViews(type) {
  return screen.UNSAFE_root.findAll((node) => node.type === type);
}

export function setSafeArea(insets) {
  for (const provider of nativeViews("RNCSafeAreaProvider")) {
    fireEvent(provider, "insetsChange", {
      nativeEvent: { insets, frame: SCREEN },
    });
  }
}

// Android tells of the keyboard afterwards, and iOS beforehand. A height of 0 hides it.
export function setKeyboard(height) {
  return emit(
    `keyboard${IS_ANDROID ? "Did" : "Will"}${height > 0 ? "Show" : "Hide"}`,
    {
      endCoordinates: {
        screenX: 0,
        screenY: SCREEN.height - height,
        width: SCREEN.width,
        height,
      },
    },
  );
}

// A modal is a window of its own on Android, and takes the button from the app beneath.
export async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (!modal) return emit("hardwareBackPress");
  act(() => modal.props.onRequestClose());
  return settle();
}
