import { PERSONAL } from "../../rules/spaces.js";
import { addTask } from "../support/tasks.js";
import { titlesIn } from "../support/views.js";
import { expect, test } from "./support/fixtures.js";
import { recordRequests } from "./support/requests.js";

test("every field is saved and shown on the detail", async ({ open, ann }) => {
  const app = await open(ann);
  await app.startTask("  Clean the oven ");
  await expect(app.text(/^Saves to .* Personal$/)).toBeVisible();
  await expect(app.radio("1 star")).toBeChecked();
  await expect(app.button(/^Assignee/)).toBeHidden();
  await app.radio("4 stars").click();
  await app.page.getByLabel("Due date").fill("2027-01-22");
  await app.radio("Weekly").click();
  await expect(app.checkbox("Friday")).toBeChecked();
  await app.checkbox("Monday").click();
  await app.field("Notes").fill("Racks too");
  await app.page.keyboard.press("Enter");
  await app.page.keyboard.type("Gloves");
  await app.save();

  await expect(app.toast).toHaveText(
    "Saved under Upcoming, for Fri 22 Jan 2027.",
  );
  expect((await ann.listTasks(PERSONAL)).tasks).toMatchObject([
    {
      title: "Clean the oven",
      notes: "Racks too\nGloves",
      stars: 4,
      dueDate: "2027-01-22",
      repeat: "weekly",
      repeatDays: [1, 5],
    },
  ]);
  await app.button("Show upcoming").click();
  await app.openTask("Clean the oven");
  await expect(app.text("Racks too Gloves")).toBeVisible();
  await expect(app.text("Every Mon, Fri")).toBeVisible();
  await expect(app.image("4 stars")).toBeVisible();
  await expect(app.main).toContainText("Fri 22 Jan 2027");
});

test("each error stands at its field, and nothing is sent until all are mended", async ({
  open,
  ann,
}) => {
  const app = await open(ann, { path: "/tasks/new" });
  const sent = recordRequests(app, "POST /spaces/:space/tasks");
  const title = app.field("Title");
  await app.button("Save").click();
  await expect(title).toHaveAccessibleDescription("Title is required.");
  await expect(title).toBeFocused();

  await title.fill("👨‍👩‍👧".repeat(121));
  await app.field("Notes").fill("n".repeat(1001));
  await app.page.getByLabel("Due date").fill("1999-01-01");
  await app.radio("Weekly").click();
  await app.page.getByRole("checkbox", { checked: true }).click();
  await app.button("Save").click();
  await expect(title).toHaveAccessibleDescription(/up to 120 characters/);
  await expect(app.field("Notes")).toHaveAccessibleDescription(/up to 1,000/);
  await expect(app.text(/^Choose a real date/)).toBeVisible();
  await expect(app.text("Choose at least one weekday.")).toBeVisible();

  await title.fill("👨‍👩‍👧".repeat(120));
  await app.field("Notes").fill("n".repeat(1000));
  await app.radio("No date").click();
  await app.checkbox("Wednesday").click();
  await app.save();
  expect(sent).toHaveLength(1);
});

test("a date can be typed, and a half-typed one is refused", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  await app.startTask("Renew passport");
  const date = app.page.getByLabel("Due date");
  await date.pressSequentially("02");
  await app.button("Save").click();
  await expect(app.text(/^Choose a real date/)).toBeVisible();

  await date.pressSequentially("02142027");
  await app.save();
  const { tasks } = await ann.listTasks(PERSONAL);
  expect(tasks).toMatchObject([{ dueDate: "2027-02-14" }]);
});

test("an edit sends only what changed, so another member's edit survives", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const task = await addTask(ann, flat.id, { repeat: "daily" });
  const app = await open(ann, { group: flat });
  const sent = recordRequests(app, "PATCH /tasks/:id");
  await app.openTask(task.title);
  await app.button("Edit").click();
  await app.field("Title").fill("Water the ferns");
  await ben.updateTask(task.id, { stars: 5 });
  await app.save();

  await expect(app.row("Water the ferns").getByLabel("5 stars")).toBeVisible();
  expect(sent).toEqual([{ title: "Water the ferns" }]);
});

test("an editor opened by its link saves and returns to the list", async ({
  open,
  ann,
}) => {
  const task = await addTask(ann, PERSONAL);
  const app = await open(ann, { path: `/tasks/${task.id}/edit` });
  await app.radio("Daily").click();
  await app.save();

  await expect(app.row(task.title)).toContainText("Daily");
  await expect(app.page).toHaveURL("/");
});

for (const [screen, ending] of [
  ["detail", ""],
  ["editor", "/edit"],
]) {
  test(`deleting from the ${screen} asks first`, async ({ open, ann }) => {
    const task = await addTask(ann, PERSONAL);
    const app = await open(ann, { path: `/tasks/${task.id}${ending}` });
    await app.button("Delete task").click();
    await expect(app.dialog).toContainText("“Water plants” will be removed.");
    await app.overlay.button("Cancel").click();
    expect(await titlesIn(ann, PERSONAL)).toEqual([task.title]);

    await app.button("Delete task").click();
    await app.overlay.button("Delete").click();
    await expect(app.heading("No tasks yet")).toBeVisible();
    expect(await titlesIn(ann, PERSONAL)).toEqual([]);
  });
}
