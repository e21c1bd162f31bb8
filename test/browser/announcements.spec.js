import { addTask } from "../support/tasks.js";
import { acknowledge } from "./support/celebrations.js";
import { recordAppearances, setAirplaneMode } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { OFFLINE } from "./support/messages.js";

test("completions, big moments, undos, errors and going offline are each announced once", async ({
  open,
  ann,
  flat,
}) => {
  await ann.savePrize(flat.id, "2027-01", { prize: "Cake", goalStars: 2 });
  await addTask(ann, flat.id, { title: "Mop", stars: 2 });
  const app = await open(ann, { group: flat });
  const announced = await recordAppearances(app, "[role=log][aria-live] > *");

  await app.tick("Mop");
  await acknowledge(app, "Goal reached");
  await app.untick("Mop");
  await app.startTask("");
  await app.button("Save").click();
  await expect(app.text("Title is required.")).toBeVisible();
  await setAirplaneMode(app, true);
  await expect(app.banner).toBeVisible();
  await app.field("Title").fill("Dust");
  await app.button("Save").click();

  await expect
    .poll(announced)
    .toEqual([
      "Completed Mop. You earned 2 stars.",
      "Goal reached. Flat 3B reached its goal of 2 stars for January.",
      "Undid Mop.",
      "Title is required.",
      expect.stringMatching(/^Offline/),
      OFFLINE,
    ]);
});
