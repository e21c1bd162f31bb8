import { PERSONAL } from "../../rules/spaces.js";
import { addTask } from "../support/tasks.js";
import { expectStored } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { holdRequests } from "./support/requests.js";

// These two run in the page, before the app starts.
function cutRecordsShort(prefix) {
  for (const [key, text] of Object.entries(localStorage)) {
    if (key.startsWith(prefix)) localStorage[key] = text.slice(0, -20);
  }
}

function fillStorage() {
  for (let size = 2 ** 23; size >= 1; size /= 2) {
    try {
      localStorage.ballast = (localStorage.ballast ?? "") + "x".repeat(size);
    } catch {
      // It did not fit, so half as much is tried.
    }
  }
}

test("a damaged cache is dropped, and the lists load again", async ({
  open,
  ann,
}) => {
  const { title } = await addTask(ann, PERSONAL);
  const app = await open(ann);
  await expectStored(app, title);
  await app.page.addInitScript(cutRecordsShort, "hearthstar:cache");
  const release = await holdRequests(app, "GET /spaces/:space/tasks");
  await app.page.reload();
  await expect(app.meter("Loading")).toBeVisible();

  release();
  await expect(app.row(title)).toBeVisible();
});

test("a damaged session and preferences lead to sign-in", async ({
  open,
  ann,
}) => {
  const app = await open(ann, { path: "about:blank" });
  await app.page.addInitScript(cutRecordsShort, "hearthstar:");
  await app.page.goto("/");

  await expect(app.field("Email")).toBeVisible();
});

test("with the device's storage full, the core job still works", async ({
  open,
  ann,
  flat,
}) => {
  const app = await open(ann, { path: "about:blank" });
  await app.page.addInitScript(fillStorage);
  await app.page.goto("/");
  await app.switchTo(flat.name);
  await app.startTask("Clear the loft");
  await app.save();
  await app.tick("Clear the loft");
  await app.tab("Leaderboard").click();
  await expect.poll(app.standings).toEqual(["1 Ann 1", "2 Ben 0"]);

  await app.page.reload();
  await expect(app.switcher).toBeVisible();
});
