import { PERSONAL } from "../../rules/spaces.js";
import { oneByOne } from "../support/repeat.js";
import { addTask, complete } from "../support/tasks.js";
import { expect, test } from "./support/fixtures.js";
import { scrollDownTo } from "./support/gestures.js";

function addNumberedTasks(person, count) {
  return oneByOne(count, (index) =>
    addTask(person, PERSONAL, { title: `Task ${index + 1}` }),
  );
}

test("tasks fall into Overdue, Today, a folded Upcoming and Completed", async ({
  open,
  server,
  ann,
}) => {
  const add = (title, fields) => addTask(ann, PERSONAL, { title, ...fields });
  await complete(ann, await add("Post the letter"));
  await add("Pay the rent", { dueDate: "2027-01-12" });
  await add("Bins", { repeat: "weekly", repeatDays: [4] });
  await add("Floss", { repeat: "daily" });
  await add("Call Gran");
  await add("Back up", { repeat: "monthly", dueDate: "2027-01-31" });
  await add("Dentist", { dueDate: "2027-01-16" });
  server.clock.setDay("2027-01-15");

  const app = await open(ann);
  const folded = [
    "# Overdue",
    "Pay the rent",
    "Bins",
    "# Today",
    "Floss",
    "Call Gran",
    "# Upcoming",
  ];
  await expect.poll(app.outline).toEqual(folded);
  await expect(app.switcher).toContainText("Friday 15 January");
  await expect(app.row("Pay the rent")).toContainText("3 days late");
  await expect(app.row("Bins")).toContainText("1 day late · Every Thu");

  await app.button("Show upcoming").click();
  await expect.poll(app.outline).toEqual([...folded, "Dentist", "Back up"]);
  await expect(app.row("Dentist")).toContainText("Tomorrow");
  await expect(app.row("Back up")).toContainText("31 Jan · Monthly");

  await app.button("Completed").click();
  await app.button(/^Post the letter Wed 13 Jan 2027/).click();
  await expect(app.button("Done")).toBeDisabled();
});

test("a weekly task can be done early, and a daily one cannot", async ({
  open,
  ann,
}) => {
  await addTask(ann, PERSONAL, {
    title: "Bins",
    repeat: "weekly",
    repeatDays: [5],
  });
  await addTask(ann, PERSONAL, {
    title: "Floss",
    repeat: "daily",
    dueDate: "2027-01-14",
  });
  const app = await open(ann);
  await expect(app.text("Nothing here is due today.")).toBeVisible();
  await app.button("Show upcoming").click();
  await app.tick("Bins");
  await app.checkbox("Floss").click();

  await expect(app.toast).toHaveText("That task isn't due yet.");
  await expect(app.total).toHaveText("1");
});

test("the detail lists who completed a task, when and for how many stars", async ({
  open,
  server,
  ann,
  ben,
  flat,
}) => {
  const task = await addTask(ann, flat.id, { repeat: "daily", stars: 2 });
  await complete(ben, task);
  await ann.updateTask(task.id, { stars: 4 });
  server.clock.set("2027-01-14T20:30:00Z");
  await complete(ann, task);
  server.clock.set("2027-01-15T08:00:00Z");

  const app = await open(ann, { path: `/tasks/${task.id}` });
  await app.button("Complete").click();
  await expect(app.main).toMatchAriaSnapshot(`
    - heading "Completions"
    - text: You completed it 15 Jan 2027, 08:00
    - img "4 stars"
    - text: You completed it 14 Jan 2027, 20:30
    - img "4 stars"
    - text: Ben completed it 13 Jan 2027, 12:00
    - img "2 stars"
  `);

  await app.button("Undo the completion of 14 Jan 2027, 20:30").click();
  await expect(app.text(/completed it$/)).toHaveText([
    "You completed it",
    "Ben completed it",
  ]);
});

test("a long list draws few rows and scrolls to its end, also after a visit to a detail", async ({
  open,
  ann,
}) => {
  await addNumberedTasks(ann, 150);
  const app = await open(ann);
  await expect(app.row("Task 7")).toBeInViewport({ ratio: 1 });
  await app.openTask("Task 1");
  await app.button("Back").click();

  await scrollDownTo(app.row("Task 150"));
  await expect.poll(() => app.rows.count()).toBeLessThan(75);

  await app.openTask("Task 150");
  await app.button("Back").click();
  await expect(app.row("Task 150")).toBeInViewport();
  await app.tab("Progress").click();
  await app.tab("Today").click();
  await expect(app.row("Task 150")).toBeInViewport();
});

test("a task saved at the end of a long list does not seem lost", async ({
  open,
  ann,
}) => {
  await addNumberedTasks(ann, 30);
  const app = await open(ann);
  await app.startTask("One more");
  await app.save();

  const confirmation = app.toast.filter({ hasText: /Saved|Added/ });
  await expect(confirmation.or(app.row("One more")).last()).toBeInViewport();
});
