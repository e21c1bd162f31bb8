import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import NativeRequest from "react-native/Libraries/Network/XMLHttpRequest";

// The real client on React Native's own XMLHttpRequest, with the test as the native half. No socket opens.
export function createPhoneBackend(onFailure) {
  globalThis.XMLHttpRequest = NativeRequest;
  // Axios chooses its transport as it loads.
  const { createHttpBackend } = require("../../../services/api/httpBackend");
  return createHttpBackend({ serverUrl: "http://127.0.0.1", onFailure });
}

// JavaScript numbers a request on Android, and native code does on iOS.
function lastRequestId() {
  const { calls } = NativeModules.Networking.sendRequest.mock;
  if (Platform.OS === "android") return calls.at(-1)[2];
  calls.at(-1)[1](calls.length);
  return calls.length;
}

// Ends a call with a `status` and `body`, or a native `error`. Answers its result or its refusal.
export async function endCall(
  call,
  { afterMs = 0, status, body, error, timedOut },
) {
  const outcome = call.catch((refused) => refused);
  await jest.advanceTimersByTimeAsync(0);
  const id = lastRequestId();
  await jest.advanceTimersByTimeAsync(afterMs);
  if (status) {
    DeviceEventEmitter.emit("didReceiveNetworkResponse", [id, status, {}]);
    DeviceEventEmitter.emit("didReceiveNetworkData", [id, body]);
  }
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [id, error, timedOut]);
  return outcome;
}
