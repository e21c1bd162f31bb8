import { PERSONAL } from "../../rules/spaces.js";
import { addTask } from "../support/tasks.js";
import { starsOf } from "../support/views.js";
import { recordAppearances } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { swipeRight } from "./support/gestures.js";
import { SAVE_FAILED } from "./support/messages.js";
import {
  answerWithError,
  holdRequests,
  recordRequests,
} from "./support/requests.js";

const TICK = "POST /tasks/:id/completions";

test("a swipe completes, a second undoes, a short one does nothing, and none opens the task", async ({
  open,
  ann,
}) => {
  const { title } = await addTask(ann, PERSONAL, { stars: 2 });
  const app = await open(ann);
  const ticks = recordRequests(app, TICK);
  await swipeRight(app.row(title), 45);
  await swipeRight(app.row(title), 160);
  await app.expectSettled(title, true);
  await swipeRight(app.row(title), 160);
  await app.expectSettled(title, false);

  await expect(app.page).toHaveURL("/");
  expect(ticks).toHaveLength(1);
  expect(await starsOf(ann, PERSONAL)).toBe(0);
});

test("a tick paints at once, ignores a second tap, and rolls back when refused", async ({
  open,
  ann,
}) => {
  const { title } = await addTask(ann, PERSONAL, { stars: 3 });
  const app = await open(ann);
  const tick = app.checkbox(title);
  const ticks = recordRequests(app, TICK);
  const recover = await answerWithError(app, TICK);
  const release = await holdRequests(app, TICK);
  await tick.dblclick();
  await expect(tick).toBeChecked();
  await expect(tick).toHaveAttribute("aria-busy", "true");
  await expect(app.total).toHaveText("3");

  release();
  await expect(app.toast).toContainText(SAVE_FAILED);
  await expect(tick).not.toBeChecked();
  await expect(app.total).toHaveText("0");
  expect(ticks).toHaveLength(1);

  recover();
  await app.button("Retry").click();
  await app.expectSettled(title, true);
  await expect(app.total).toHaveText("3");
});

test("five rows take five taps, and none moves under the finger", async ({
  open,
  ann,
}) => {
  const dueDates = ["2027-01-10", "2027-01-11", null, null, "2027-01-20"];
  for (const [index, dueDate] of dueDates.entries()) {
    await addTask(ann, PERSONAL, { title: `Task ${index}`, dueDate });
  }
  const app = await open(ann);
  await app.button("Show upcoming").click();
  await expect(app.rows).toHaveCount(5);
  const places = () =>
    Promise.all(
      dueDates.map((_, index) => app.checkbox(`Task ${index}`).boundingBox()),
    );
  const before = await places();

  for (const { x, y, width, height } of before) {
    await app.page.mouse.click(x + width / 2, y + height / 2);
  }
  await expect.poll(() => starsOf(ann, PERSONAL)).toBe(5);
  await expect(app.text("1-day streak")).toBeVisible();
  await expect(app.image("5 of 5 done today")).toBeVisible();
  await expect(app.total).toHaveText("5");
  expect(await places()).toEqual(before);
});

for (const [reducedMotion, flights] of [
  ["no-preference", 1],
  ["reduce", 0],
]) {
  test(`with motion set to ${reducedMotion}, a tick sends ${flights} star flying`, async ({
    open,
    ann,
  }) => {
    const { title } = await addTask(ann, PERSONAL);
    const app = await open(ann, { reducedMotion });
    const stars = await recordAppearances(app, "[data-testid=flying-star]");
    await app.tick(title);
    await expect(app.text("1-day streak")).toBeVisible();

    await expect.poll(stars).toHaveLength(flights);
  });
}
