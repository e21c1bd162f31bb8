// The library's own JavaScript runs here. What it hands to its native half is what leaves the phone.

const PRIVATE = {
  title: "Book the clinic",
  name: "Annabel",
  email: "ann@example.com",
  code: "907153",
  inviteCode: "K7MQ2X",
  token: "session-token",
};
const ALL_PRIVATE = Object.values(PRIVATE).join(" ");
const ANY_PRIVATE = new RegExp(Object.values(PRIVATE).join("|"));

let sent;
let endApp;
let onRejection;

function firebaseModules() {
  const recorded = [
    "log",
    "logPromise",
    "setAttribute",
    "recordErrorPromise",
  ].map((method) => [method, async (...args) => sent.push({ method, args })]);
  return {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
      FIREBASE_RAW_JSON: "{}",
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      ...Object.fromEntries(recorded),
    },
  };
}

function startRelease(nativeModules = firebaseModules()) {
  jest.resetModules();
  const { TurboModuleRegistry } = require("react-native");
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, "get")
    .mockImplementation((name) => nativeModules[name] ?? get(name));
  const development = jest.replaceProperty(globalThis, "__DEV__", false);
  const reports = require("../../services/crashReports").createCrashReports();
  development.restore();
  return reports;
}

async function sentBy(method) {
  await jest.advanceTimersByTimeAsync(0);
  return sent
    .filter((call) => call.method === method)
    .map(({ args }) => args[0]);
}

beforeEach(() => {
  jest.useFakeTimers();
  sent = [];
  endApp = jest.fn();
  ErrorUtils.setGlobalHandler(endApp);
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker({ onUnhandled }) {
      onRejection = onUnhandled;
    },
  };
});

test.each([
  ["an unhandled error", (error) => ErrorUtils.reportFatalError(error)],
  ["an unhandled rejection", (error) => onRejection(1, error)],
  ["a screen's error", (error, reports) => reports.recordError(error)],
])("%s is reported by its class and frames alone", async (_kind, raise) => {
  raise(
    new TypeError(`${ALL_PRIVATE}\n    at ${PRIVATE.title} 10:30:00`),
    startRelease(),
  );
  expect(await sentBy("recordErrorPromise")).toMatchObject([
    { message: "TypeError" },
  ]);
  expect(JSON.stringify(sent)).toContain("crashReports.test.js");
  expect(JSON.stringify(sent)).not.toMatch(ANY_PRIVATE);
});

test("thrown text is reported without its words, and is still fatal", async () => {
  startRelease();
  ErrorUtils.reportFatalError(ALL_PRIVATE);
  expect(await sentBy("recordErrorPromise")).toHaveLength(1);
  expect(JSON.stringify(sent)).not.toMatch(ANY_PRIVATE);
  // The native crash that follows is reported too, with this error's message.
  expect(endApp).toHaveBeenCalledWith(new Error("Thrown string"), true);
});

test("a failed request leaves its method, route pattern and status, and no more", async () => {
  const { recordFailedRequest } = startRelease();
  const { createPhoneBackend, endCall } = require("./support/nativeHttp");
  const { title, name, email, code, inviteCode, token } = PRIVATE;
  const api = createPhoneBackend(recordFailedRequest).clientFor(token);
  const body = JSON.stringify({ error: { message: ALL_PRIVATE } });

  await endCall(api.signIn({ email, code }), { status: 400, body });
  await endCall(api.previewInvite(inviteCode), { status: 404, body });
  await endCall(api.getProfile(), { status: 200, body: "{}" });
  await endCall(api.createTask("personal", { title }), { status: 500, body });
  await endCall(api.updateProfile({ displayName: name }), {
    error: ALL_PRIVATE,
  });

  expect(await sentBy("log")).toEqual([
    "POST /auth/session 400",
    "GET /invites/:code 404",
    "POST /spaces/:space/tasks 500",
    "PATCH /me 0",
  ]);
  expect(JSON.stringify(sent)).not.toMatch(ANY_PRIVATE);
});

function withoutConfigFile() {
  const modules = firebaseModules();
  modules.NativeRNFBTurboApp.NATIVE_FIREBASE_APPS = [];
  return modules;
}

test.each([
  ["its native module", () => ({})],
  ["its config file", withoutConfigFile],
])("without %s the app carries on", async (_missing, nativeModules) => {
  const reports = startRelease(nativeModules());
  reports.recordError(new Error("Broken"));
  reports.recordFailedRequest({ method: "GET", route: "/me", status: 500 });
  await jest.advanceTimersByTimeAsync(0);
  expect(sent).toEqual([]);
  expect(ErrorUtils.getGlobalHandler()).toBe(endApp);
});
