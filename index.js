import { createHttpBackend } from "./services/api/httpBackend";
import { createCrashReports } from "./services/crashReports";
import { keepAppOffline } from "./services/offlineApp";
import { startApp } from "./startApp";

const crashReports = createCrashReports();

startApp({
  backend: createHttpBackend({
    // The web app is served by the API's own server.
    serverUrl:
      process.env.EXPO_OS === "web" ? "" : process.env.EXPO_PUBLIC_API_URL,
    onFailure: crashReports.recordFailedRequest,
  }),
  push: null,
  crashReports,
});

keepAppOffline();
