import { addTask, complete, earn, inTurns } from "../support/tasks.js";
import { expect, test } from "./support/fixtures.js";

test("the bell counts notices, opening it reads them, and one opens its task in its own space", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await addTask(ann, flat.id, { title: "Mop", assigneeId: ben.id });
  await complete(ann, await addTask(ann, flat.id, inTurns([ann, ben])));
  const app = await open(ben);
  await app.button("Notices, 2 unread").click();
  await expect(app.button(/^Ann /)).toContainText([
    "Ann did “Water plants”. It's your turn next.",
    "Ann assigned you “Mop”.",
  ]);
  await expect(app.image("New")).toHaveCount(2);

  await app.button(/“Mop”/).click();
  await expect(app.heading("Mop")).toBeVisible();
  await app.button("Back").click();
  await expect(app.heading("Notices")).toBeVisible();
  await app.button("Back").click();
  await expect(app.switcher).toContainText("Flat 3B");
  await expect(app.button("Notices")).toBeVisible();
});

test("a month-end notice opens that month's board", async ({
  open,
  server,
  ann,
  ben,
  flat,
}) => {
  await earn(ann, flat.id, 4);
  server.clock.setDay("2027-02-02");
  const app = await open(ben);
  await app.button("Notices, 1 unread").click();
  await app.button(/^Ann won January with 4 stars/).click();

  await expect(app.heading("January 2027")).toBeVisible();
  await expect(app.winners).toContainText("Ann");
});

test("a notice about a task that has been deleted is no dead end", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const task = await addTask(ann, flat.id, { assigneeId: ben.id });
  const app = await open(ben, { path: "/notices" });
  await app.button(/^Ann assigned you/).click();
  await expect(app.heading(task.title)).toBeVisible();
  await ann.deleteTask(task.id);

  await app.button("Back to Today").click();
  await expect(app.heading("No tasks yet")).toBeVisible();
});
