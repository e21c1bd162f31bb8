import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./test/support/chromium.js";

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
    launchOptions: chromiumOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/London",
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
