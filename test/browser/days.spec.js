import { PERSONAL } from "../../rules/spaces.js";
import { makeGroup } from "../support/groups.js";
import { addTask, complete } from "../support/tasks.js";
import { placeOf, starsOf } from "../support/views.js";
import { acknowledge } from "./support/celebrations.js";
import { resume, sendToBackground } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";

const NEW_YORK = { timezone: "America/New_York" };

test("a group's list is on the group's day, not the server's or the phone's", async ({
  open,
  server,
  ann,
}) => {
  server.clock.set("2027-01-19T01:30:00Z");
  const group = await makeGroup(ann, [], NEW_YORK);
  await addTask(ann, group.id, {
    title: "Bins",
    repeat: "weekly",
    repeatDays: [1],
  });
  const app = await open(ann, { group });

  await expect(app.switcher).toContainText("Monday 18 January");
  await expect.poll(app.outline).toEqual(["# Today", "Bins"]);
});

test("stars in a month's last minutes count for it, and an open board moves on at midnight", async ({
  open,
  server,
  ann,
}) => {
  const group = await makeGroup(ann, [], NEW_YORK);
  const { title } = await addTask(ann, group.id, { stars: 3 });
  server.clock.set("2027-02-01T04:56:00Z");
  const app = await open(ann, { group });
  await app.tick(title);
  await app.tab("Leaderboard").click();
  await expect(app.heading("January 2027")).toBeVisible();
  await expect(app.total).toHaveText("3");
  await expect(app.winners).toBeHidden();

  server.clock.advance({ minutes: 5 });
  await acknowledge(app, "Ann won January");
  await expect(app.heading("February 2027")).toBeVisible();
  await expect(app.total).toHaveText("0");
});

test("travel leaves a group's daily task done, and moves only Personal's day", async ({
  open,
  server,
  ben,
  flat,
}) => {
  server.clock.set("2027-01-14T03:00:00Z");
  const task = await addTask(ben, flat.id, { repeat: "daily" });
  await complete(ben, task);
  const app = await open(ben, { timezoneId: "America/Los_Angeles" });
  await expect(app.switcher).toContainText("Wednesday 13 January");

  await app.switchTo(flat.name);
  await expect(app.switcher).toContainText("Thursday 14 January");
  await expect(app.checkbox(task.title)).toBeChecked();
  await expect(app.total).toHaveText("1");
});

test("left open overnight, a daily task is unticked and a tick records the new day", async ({
  open,
  server,
  ann,
}) => {
  server.clock.set("2027-01-13T23:50:00Z");
  const task = await addTask(ann, PERSONAL, { repeat: "daily" });
  const app = await open(ann);
  await app.tick(task.title);
  await expect(app.text("1-day streak")).toBeVisible();
  await sendToBackground(app);
  server.clock.set("2027-01-14T07:00:00Z");
  await resume(app);

  await expect(app.switcher).toContainText("Thursday 14 January");
  await app.expectSettled(task.title, false);
  await app.tick(task.title);
  expect(await placeOf(ann, task)).toBe("today 2027-01-14 ticked");
  expect(await starsOf(ann, PERSONAL)).toBe(2);
});

test("a monthly task from the 31st is next due on a short month's last day", async ({
  open,
  server,
  ann,
}) => {
  const task = await addTask(ann, PERSONAL, {
    repeat: "monthly",
    dueDate: "2027-01-31",
  });
  const app = await open(ann, { path: `/tasks/${task.id}` });

  for (const [day, nextDue] of [
    ["2027-01-31", "Sun 28 Feb 2027"],
    ["2027-02-28", "Wed 31 Mar 2027"],
    ["2027-03-31", "Fri 30 Apr 2027"],
  ]) {
    server.clock.setDay(day);
    await expect(app.text("Due today")).toBeVisible();
    await app.button("Complete").click();
    await expect(app.text(nextDue)).toBeVisible();
  }
});

test("a Sunday task stays on Sunday in a locale whose week starts on Monday", async ({
  open,
  ann,
}) => {
  const task = await addTask(ann, PERSONAL, {
    repeat: "weekly",
    repeatDays: [0],
  });
  const app = await open(ann, {
    path: `/tasks/${task.id}/edit`,
    locale: "en-GB",
  });
  await expect(app.checkbox()).toHaveText([
    "Mon",
    "Tue",
    "Wed",
    "Thu",
    "Fri",
    "Sat",
    "Sun",
  ]);
  await expect(app.checkbox("Sunday")).toBeChecked();
  await app.radio("2 stars").click();
  await app.save();

  expect(await ann.getTask(task.id)).toMatchObject({
    stars: 2,
    repeatDays: [0],
  });
});
