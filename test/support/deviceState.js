import { packRecord } from "../../storage/deviceRecord.js";

// A browser's storage as the app leaves it after `person` has signed in, for Playwright's `storageState`.
export function signedInState(url, { token, user }, preferences = {}) {
  const stores = {
    session: { token, user, reportedZone: user.timezone },
    preferences,
  };
  const localStorage = Object.entries(stores)
    .flatMap(([store, state]) =>
      packRecord(`hearthstar:${store}`, JSON.stringify({ state, version: 0 })),
    )
    .map(([name, value]) => ({ name, value }));
  return {
    cookies: [],
    origins: [{ origin: new URL(url).origin, localStorage }],
  };
}
