import { addTask, complete } from "../support/tasks.js";
import { expect, test as base } from "./support/fixtures.js";

// Each test starts on a group's Today, on a touch screen, and makes only the taps that it names.
const test = base.extend({
  async app({ open, ann, flat }, provide) {
    await addTask(ann, flat.id, { title: "Mop" });
    await provide(
      await open(ann, { group: flat, hasTouch: true, isMobile: true }),
    );
  },
});

test("adding a task takes two taps and typing", async ({ app }) => {
  await app.button("New task").tap();
  await expect(app.field("Title")).toBeFocused();
  await app.page.keyboard.type("Dust");
  // Save's middle lies where "+" was, and a script is quick enough to make that a double tap.
  await app.button("Save").tap({ position: { x: 30, y: 20 } });
  await expect(app.row("Dust")).toBeVisible();
});

test("completing takes one tap", async ({ app }) => {
  await app.checkbox("Mop").tap();
  await app.expectSettled("Mop", true);
});

test("undoing takes one tap", async ({ app, ann, flat }) => {
  const { tasks } = await ann.listTasks(flat.id);
  await complete(ann, tasks[0]);
  await app.expectSettled("Mop", true);
  await app.checkbox("Mop").tap();
  await app.expectSettled("Mop", false);
});

test("reassigning takes two taps", async ({ app }) => {
  await app.button(/^Reassign Mop/).tap();
  await app.overlay.radio(/^Ben/).tap();
  await expect(app.dialog).toBeHidden();
  await expect(app.button("Reassign Mop, now with Ben")).toBeVisible();
});

test("switching space takes two taps", async ({ app }) => {
  await app.switcher.tap();
  await app.overlay.radio(/^Personal/).tap();
  await expect(app.dialog).toBeHidden();
  await expect(app.heading("No tasks yet")).toBeVisible();
});

test("adopting a habit takes three taps", async ({ app }) => {
  await app.button("Good habits").tap();
  await app.overlay.button(/^Add Drink 8 glasses/).tap();
  await app.button("Save").tap();
  await expect(app.row("Drink 8 glasses of water")).toBeVisible();
});
