import { TurboModuleRegistry } from "react-native";

const STACK_FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

// A message can quote a task, a name or an email, so only the class and the frames are kept.
function withoutMessage(thrown) {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);
  const kind = thrown.constructor.name;
  // The stack opens with the message, whose own lines may look like frames.
  const frames = String(thrown.stack)
    .split("\n")
    .slice(String(thrown.message).split("\n").length)
    .filter((line) => STACK_FRAME.test(line));
  const error = new Error(kind);
  error.stack = [kind, ...frames].join("\n");
  return error;
}

function startCrashlytics() {
  // Importing the library throws where its native half is missing, as in Expo Go.
  if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) return null;
  const library = require("@react-native-firebase/crashlytics");
  const crashlytics = library.getCrashlytics();
  const record = (error) =>
    library.recordError(crashlytics, withoutMessage(error));

  // The library has just installed a handler that reports whole errors, so ours goes in front.
  const reportAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportAndCrash(withoutMessage(error), isFatal),
  );
  // The library watches only the Promise polyfill, which Hermes doesn't use.
  globalThis.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => record(error),
  });

  return { record, log: (line) => library.log(crashlytics, line) };
}

// Reporting a fault must never cause one.
function quietly(work) {
  try {
    return work();
  } catch {
    return null;
  }
}

export function createCrashReports() {
  // In development Crashlytics sends nothing, and errors need their messages on screen.
  const crashlytics = __DEV__ ? null : quietly(startCrashlytics);
  return {
    recordError(error) {
      quietly(() => crashlytics?.record(error));
    },
    recordFailedRequest({ method, route, status }) {
      quietly(() => crashlytics?.log(`${method} ${route} ${status}`));
    },
  };
}
