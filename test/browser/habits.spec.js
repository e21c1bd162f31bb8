import { expect, test } from "./support/fixtures.js";

test("habits are found by theme or search, added to the active space, and marked there", async ({
  open,
  ann,
  flat,
}) => {
  const water = "Drink 8 glasses of water, Daily · 1 star";
  const app = await open(ann, { group: flat });
  const habits = app.overlay.button(/^Add/);
  await app.button("Browse good habits").click();
  await app.overlay.field("Search habits").fill("drink");
  await expect(habits).toHaveCount(2);
  await app.overlay.radio("Health").click();
  await expect(habits).toHaveAccessibleName(`Add ${water}`);
  await habits.click();
  await expect(app.text("Saves to 🏠 Flat 3B")).toBeVisible();
  await app.save();

  await app.button("Good habits").click();
  await expect(app.overlay.button(/^Added/)).toHaveAccessibleName(
    `Added ${water}`,
  );
  await app.overlay.button("Close").click();
  await app.switchTo("Personal");
  await app.button("Browse good habits").click();
  await expect(app.overlay.button(`Add ${water}`)).toBeVisible();
});
