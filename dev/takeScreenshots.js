// Takes the README's pictures of the demo household: npm run build && node dev/takeScreenshots.js
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../test/support/chromium.js";
import { signedInState } from "../test/support/deviceState.js";
import { startTestServer } from "../test/support/testServer.js";
import { playHistory } from "./demo/history.js";

const EVENING = {
  now: new Date("2027-01-22T19:00Z"),
  timezone: "Europe/London",
};
const SETTLE_MS = 1000;

const PICTURES = [
  { name: "today", colorScheme: "light", path: "/" },
  { name: "leaderboard", colorScheme: "dark", path: "/leaderboard" },
  { name: "spaces", colorScheme: "light", path: "/", tap: "switch space" },
  { name: "who-has-what", colorScheme: "dark", path: "/", tap: "Who has what" },
];

const server = await startTestServer();
const browser = await chromium.launch(chromiumOptions);
try {
  const { people, groups } = await playHistory(server, EVENING);
  for (const { name, colorScheme, path, tap } of PICTURES) {
    const page = await browser.newPage({
      colorScheme,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      timezoneId: EVENING.timezone,
      storageState: signedInState(server.url, people.Maya, {
        activeSpaceId: groups[0].id,
      }),
    });
    await page.goto(server.url + path);
    if (tap) await page.getByRole("button", { name: tap }).click();
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
  }
} finally {
  await Promise.all([browser.close(), server.close()]);
}
