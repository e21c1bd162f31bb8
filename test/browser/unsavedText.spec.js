import { PERSONAL } from "../../rules/spaces.js";
import { titlesIn } from "../support/views.js";
import { expect, test } from "./support/fixtures.js";

const WAYS_BACK = {
  "the app's Back": (app) => app.button("Back").click(),
  "the browser's Back": (app) => app.page.evaluate(() => history.back()),
};

for (const [way, goBack] of Object.entries(WAYS_BACK)) {
  test(`${way} asks before it drops typed text`, async ({ open, ann }) => {
    const app = await open(ann);
    await app.startTask("Half a thought");
    await goBack(app);
    await app.overlay.button("Keep editing").click();
    await expect(app.field("Title")).toHaveValue("Half a thought");
    await expect(app.page).toHaveURL(/\/tasks\/new/);

    await goBack(app);
    await app.overlay.button("Discard").click();
    await expect(app.heading("No tasks yet")).toBeVisible();
    await expect(app.page).toHaveURL("/");
    expect(await titlesIn(ann, PERSONAL)).toEqual([]);

    await app.button("New task").click();
    await expect(app.field("Title")).toBeEmpty();
    await goBack(app);
    await expect(app.heading("No tasks yet")).toBeVisible();
  });
}

test("a reload asks before it drops typed text", async ({ open, ann }) => {
  const app = await open(ann);
  await app.startTask("Half a thought");
  const asked = app.page.waitForEvent("dialog");
  const reloading = app.page.evaluate(() => location.reload());
  const question = await asked;
  await question.dismiss();
  await reloading;

  expect(question.type()).toBe("beforeunload");
  await expect(app.field("Title")).toHaveValue("Half a thought");
});
