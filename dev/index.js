import Constants from "expo-constants";
import { createHttpBackend } from "../services/api/httpBackend";
import { createCrashReports } from "../services/crashReports";
import { startApp } from "../startApp";
import { createLocalPush } from "./push/localPush";

// The API runs on whichever machine served this bundle.
const host =
  process.env.EXPO_OS === "web"
    ? globalThis.location.hostname
    : Constants.expoConfig.hostUri.replace(/:\d+$/, "");
const serverUrl = `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
const crashReports = createCrashReports();

startApp({
  backend: createHttpBackend({
    serverUrl,
    onFailure: crashReports.recordFailedRequest,
  }),
  push: createLocalPush(serverUrl),
  crashReports,
});
