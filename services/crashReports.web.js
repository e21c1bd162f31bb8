// Crashlytics has no browser version.
export function createCrashReports() {
  return { recordError() {}, recordFailedRequest() {} };
}
