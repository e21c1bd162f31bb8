import { addTask } from "../support/tasks.js";
import { BUNDLING_MS, withDevEntry } from "./support/devEntry.js";
import { expect, test as base } from "./support/fixtures.js";
import { TRASH, assignTrashToBen } from "./support/trash.js";

// A development bundle also logs React's and React Native's warnings, which fail these tests.
const test = base.extend({
  devEntry: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    ({}, provide) => withDevEntry(provide),
    { scope: "worker", timeout: BUNDLING_MS },
  ],
  server: ({ devEntry }, provide) => provide(devEntry),
});

// In one worker, so that Metro starts once.
test.describe.configure({ mode: "default" });

test("acceptance check 5: assignment notification, as the local push's toast", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const bens = await open(ben, { group: flat, permissions: ["notifications"] });
  const anns = await open(ann, { group: flat });
  await expect
    .poll(async () => (await ben.getProfile()).pushToken)
    .toBeTruthy();
  await assignTrashToBen(anns);

  await expect(bens.toast).toContainText("Ann assigned you “Take out trash”.");
  await bens.button("Open").click();
  await expect(bens.heading(TRASH.title)).toBeVisible();
  await bens.button("Back").click();
  await bens.radio("Assigned to me, 1 to do").click();
  await bens.tick(TRASH.title);
  await bens.tab("Leaderboard").click();
  await expect(bens.total).toHaveText("3");
});

test("with notifications denied, the toggles say Enable in settings and the bell still works", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const app = await open(ben, { path: "/profile", permissions: [] });
  await expect(app.text("Enable in settings")).toHaveCount(2);

  await addTask(ann, flat.id, { assigneeId: ben.id });
  await expect(app.button("Notices, 1 unread")).toBeVisible();
});
