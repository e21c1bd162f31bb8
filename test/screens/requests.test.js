import { Platform } from "react-native";
import { REQUEST_TIMEOUT_MS } from "../../rules/limits";
import {
  OFFLINE_MESSAGE,
  Refusal,
  SAVE_FAILED_MESSAGE,
} from "../../rules/refusals";
import { createPhoneBackend, endCall } from "./support/nativeHttp";

jest.useFakeTimers();

const save = (ending) =>
  endCall(createPhoneBackend().clientFor("token").updateProfile({}), ending);

test("an answer is parsed", async () => {
  expect(await save({ status: 200, body: '{"id":"ann"}' })).toEqual({
    id: "ann",
  });
});

test("a failed connection means offline", async () => {
  expect(await save({ error: "Failed to connect" })).toHaveProperty(
    "message",
    OFFLINE_MESSAGE,
  );
});

test("a timeout is a server error, though Android reports it as any other failure", async () => {
  const timeout = {
    afterMs: REQUEST_TIMEOUT_MS,
    error: "timeout",
    timedOut: Platform.OS === "ios",
  };
  expect(await save(timeout)).toHaveProperty("message", SAVE_FAILED_MESSAGE);
});

test("a Wi-Fi portal's page is not taken for a saved change", async () => {
  expect(
    await save({ status: 200, body: "<html>Log in</html>" }),
  ).toBeInstanceOf(Refusal);
});
