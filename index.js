import { createHttpBackend } from "./services/api/httpBackend";
import { createCrashReports } from "./services/crashReports";
import { keepAppOffline } from "./services/offlineApp";
import { startApp } from "./startApp";

// The web app is served by the API's own server.
const serverUrl =
  process.env.EXPO_OS === "web" ? "/" : process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl)
  throw new Error("This build was made without EXPO_PUBLIC_API_URL.");

const crashReports = createCrashReports();

startApp({
  backend: createHttpBackend({
    serverUrl,
    onFailure: crashReports.recordFailedRequest,
  }),
  push: null,
  crashReports,
});

keepAppOffline();
