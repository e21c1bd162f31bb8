import { MAX_GROUPS_PER_USER } from "../../rules/limits.js";
import { PERSONAL } from "../../rules/spaces.js";
import { makeGroup } from "../support/groups.js";
import { oneByOne } from "../support/repeat.js";
import { addTask, earn } from "../support/tasks.js";
import { titlesIn } from "../support/views.js";
import { expectStored, recordAppearances } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { scrollDownTo } from "./support/gestures.js";
import { holdRequests } from "./support/requests.js";

test("the switcher shows each space's emoji, my role, my rank and what waits for me", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await makeGroup(ben, [], { name: "Band", emoji: "🎸" });
  await earn(ann, flat.id, 2);
  await addTask(ann, flat.id, { assigneeId: ben.id });
  await addTask(ann, flat.id, { assigneeId: ben.id, dueDate: "2027-01-01" });
  await addTask(ann, flat.id, { assigneeId: ben.id, dueDate: "2027-03-01" });
  await addTask(ben, PERSONAL);
  const app = await open(ben, { group: flat, path: "/profile" });
  await app.switcher.click();

  await expect(app.dialog).toMatchAriaSnapshot(`
    - button "My day, 3 tasks waiting"
    - radio "Personal, Just you, 1 task waiting" [checked=false]
    - radio "Flat 3B, Member · 2nd of 2, 2 tasks waiting" [checked]
    - radio /^Band, Admin.*, 0 tasks waiting$/ [checked=false]
    - button "Create group"
    - button "Join group"
  `);
  await expect(app.overlay.radio(/^Band/)).toContainText("🎸");
});

test("a space that was never opened draws from the cache", async ({
  open,
  ann,
  flat,
}) => {
  const { title } = await addTask(ann, flat.id);
  const app = await open(ann);
  await expectStored(app, title);
  await holdRequests(app, "GET /spaces/:space/tasks");
  await app.switchTo("Flat 3B");

  await expect(app.row(title)).toBeVisible();
});

test("a slow answer for one space never shows under another", async ({
  open,
  ann,
  flat,
}) => {
  await addTask(ann, PERSONAL, { title: "My own" });
  await addTask(ann, flat.id, { title: "The flat's" });
  const app = await open(ann, { path: "about:blank" });
  const release = await holdRequests(app, `GET /spaces/${flat.id}/tasks`);
  await app.page.goto("/");
  await expect(app.row("My own")).toBeVisible();
  const drawn = await recordAppearances(app, "[data-testid=task-row]");

  await app.switchTo("Flat 3B");
  await expect(app.meter("Loading")).toBeVisible();
  await expect(app.rows).toHaveCount(0);
  await app.switchTo("Personal");
  release();
  await expectStored(app, "The flat's");

  expect(await app.outline()).toEqual(["# Today", "My own"]);
  expect(String(await drawn())).not.toContain("The flat's");
});

test("the active space and each group's filter survive a restart", async ({
  open,
  ann,
  flat,
}) => {
  const band = await makeGroup(ann, [], { name: "Band" });
  for (const id of [PERSONAL, flat.id, band.id]) await addTask(ann, id);
  const app = await open(ann);
  await expect(app.rows).toHaveCount(1);
  await expect(app.filter("All")).toBeHidden();
  await app.switchTo("Flat 3B");
  await app.filter("Mine").click();
  await app.switchTo("Band");
  await expect(app.filter("All")).toBeChecked();
  await app.filter("Assigned to me").click();

  await app.page.reload();
  await expect(app.switcher).toContainText("Band");
  await expect(app.filter("Assigned to me")).toBeChecked();
  await app.switchTo("Flat 3B");
  await expect(app.filter("Mine")).toBeChecked();
});

test("with 100 groups, one is found by scrolling or by search", async ({
  open,
  server,
  ann,
}) => {
  await oneByOne(MAX_GROUPS_PER_USER, async (index) => {
    await server.forgetRates();
    await makeGroup(ann, [], { name: `Club ${index + 1}` });
  });
  const app = await open(ann);
  await app.switcher.click();
  await expect(app.overlay.button("Create group")).toBeInViewport({ ratio: 1 });
  const last = app.overlay.radio(/^Club 100,/);
  await scrollDownTo(last);
  await last.click();
  await expect(app.switcher).toContainText("Club 100");

  await app.switcher.click();
  await app.overlay.field("Search spaces").fill("nowhere");
  await expect(app.overlay.heading("No matches")).toBeVisible();
  await app.overlay.field("Search spaces").fill("club 57");
  await expect(app.overlay.radio()).toHaveCount(1);
  await app.overlay.radio().click();
  await expect(app.switcher).toContainText("Club 57");
});

test("a task is copied to another space through a prefilled editor", async ({
  open,
  ann,
  flat,
}) => {
  const content = {
    title: "Stretch",
    notes: "Slowly",
    stars: 3,
    repeat: "daily",
  };
  const task = await addTask(ann, PERSONAL, content);
  const app = await open(ann, { path: `/tasks/${task.id}` });
  await app.button("Copy to another space").click();
  await app.overlay.button("Flat 3B").click();
  await expect(app.text("Saves to 🏠 Flat 3B")).toBeVisible();
  await app.save();

  await expect(app.switcher).toContainText("Flat 3B");
  await expect(app.row("Stretch")).toBeVisible();
  expect((await ann.listTasks(flat.id)).tasks).toMatchObject([content]);
  expect(await titlesIn(ann, PERSONAL)).toEqual(["Stretch"]);
});

test("a link to a task opens it in its own space, and shows an outsider nothing", async ({
  open,
  ann,
  cat,
  flat,
}) => {
  const task = await addTask(ann, flat.id);
  const path = `/tasks/${task.id}`;
  const anns = await open(ann, { path });
  await expect(anns.heading(task.title)).toBeVisible();
  await expect(anns.text("🏠 Flat 3B")).toBeVisible();
  await anns.button("Back").click();
  await expect(anns.switcher).toContainText("Flat 3B");

  const cats = await open(cat, { path });
  await expect(cats.heading("Not found")).toBeVisible();
  await cats.button("Back to Today").click();
  await expect(cats.heading("No tasks yet")).toBeVisible();
});
