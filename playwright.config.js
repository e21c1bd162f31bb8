import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./test/support/chromium.js";

// The address bar's popups cost as much as the app does, in every window. This list replaces
// Playwright's own, so it also names what that one turns off: mostly calls to Google.
const UNWANTED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, so that only a fault, and never a slow machine, runs them out.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: {
      ...chromiumOptions,
      args: [
        ...chromiumOptions.args,
        `--disable-features=${UNWANTED_FEATURES.join()}`,
      ],
    },
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/London",
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
