import { existsSync } from "node:fs";

const ifPresent = (file) => (existsSync(file) ? file : undefined);

// Crashlytics is optional: a platform is built with Firebase only when its file is here.
export const firebaseFiles = {
  ios: ifPresent("./GoogleService-Info.plist"),
  android: ifPresent("./google-services.json"),
};
