import which from "which";

const executablePath =
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser", "google-chrome"]
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) {
  throw new Error(
    "Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to its program.",
  );
}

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

export const chromiumOptions = {
  executablePath,
  args: [
    "--disable-gpu",
    "--disable-quic",
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
};
