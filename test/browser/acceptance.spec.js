import { PERSONAL } from "../../rules/spaces.js";
import { addTask, complete, earn } from "../support/tasks.js";
import { rolesIn, starsOf, titlesIn } from "../support/views.js";
import { acknowledge } from "./support/celebrations.js";
import { sendToBackground, setAirplaneMode } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { OFFLINE } from "./support/messages.js";
import { TRASH, assignTrashToBen } from "./support/trash.js";

test("acceptance check 1: add a first task", async ({ open, ann }) => {
  const app = await open(ann);
  await expect(app.heading("No tasks yet")).toBeVisible();
  await app.button("Add task").click();
  await app.field("Title").fill("Water plants");
  await app.radio("2 stars").click();
  await app.save();

  await expect.poll(app.outline).toEqual(["# Today", "Water plants"]);
  await expect(app.image("2 stars")).toBeVisible();
});

test("acceptance check 2: complete a personal task", async ({ open, ann }) => {
  const task = await addTask(ann, PERSONAL, { stars: 2 });
  const app = await open(ann);
  await app.tick(task.title);

  await expect(app.total).toHaveText("2");
  expect(await ann.getTask(task.id)).toMatchObject({ status: "done" });
  await app.tab("Leaderboard").click();
  await expect(app.text("Stars in January")).toBeVisible();
  await expect(app.total).toHaveText("2");
});

test("acceptance check 3: complete a repeating task twice", async ({
  open,
  ann,
}) => {
  const { title } = await addTask(ann, PERSONAL, { repeat: "daily" });
  // A second tap on the same tick is an undo, so the attempt comes from a device that is behind.
  const behind = await open(ann);
  await expect(behind.checkbox(title)).toBeVisible();
  await sendToBackground(behind);
  const app = await open(ann);
  await app.tick(title);

  await behind.checkbox(title).click();
  await expect(behind.toast).toHaveText("That task is already done.");
  await expect(app.total).toHaveText("1");
  expect(await starsOf(ann, PERSONAL)).toBe(1);
});

test("acceptance check 4: join by invite code", async ({ open, ann, ben }) => {
  const anns = await open(ann, { path: "/groups/new" });
  await anns.field("Group name").fill("Flat 3B");
  await anns.button("Create group").click();
  await expect(anns.inviteCode).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);

  const bens = await open(ben, { path: "/join" });
  await bens.join(await anns.inviteCode.textContent());

  await expect(bens.switcher).toContainText("Flat 3B");
  await expect(anns.heading("2 members")).toBeVisible();
  await expect(anns.text("Ben")).toBeVisible();
});

test("acceptance check 5: assignment notification, under the bell", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const bens = await open(ben, { group: flat });
  await expect(bens.heading("No tasks yet")).toBeVisible();
  await assignTrashToBen(await open(ann, { group: flat }));

  await bens.filter("Assigned to me").click();
  await expect(bens.row(TRASH.title)).toBeVisible();
  await bens.button("Notices, 1 unread").click();
  await expect(bens.text("Ann assigned you “Take out trash”.")).toBeVisible();
});

test("acceptance check 6: leaderboard ranking", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await addTask(ann, flat.id, { ...TRASH, assigneeId: ben.id });
  const app = await open(ben, { group: flat });
  await app.tick(TRASH.title);
  await app.tab("Leaderboard").click();

  await expect.poll(app.standings).toEqual(["1 Ben 3", "2 Ann 0"]);
  await expect(app.text("1 completed")).toBeVisible();
});

test("acceptance check 7: undo a completion", async ({
  open,
  server,
  ann,
  ben,
  flat,
}) => {
  const task = await addTask(ann, flat.id, { ...TRASH, assigneeId: ben.id });
  await complete(ben, task);
  server.clock.advance({ hours: 23 });
  const app = await open(ben, { path: `/tasks/${task.id}` });
  await app.button("Undo").click();
  await expect(app.button("Complete")).toBeVisible();

  await app.button("Back").click();
  await expect(app.checkbox(TRASH.title)).not.toBeChecked();
  await expect(app.total).toHaveText("0");
});

test("acceptance check 8: admin-only prize editing", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const board = { group: flat, path: "/leaderboard" };
  const bens = await open(ben, board);
  await expect(bens.text("No prize yet")).toBeVisible();
  await expect(bens.button(/prize/i)).toHaveCount(0);

  const anns = await open(ann, board);
  await anns.button("Set prize and goal").click();
  await anns.field("Prize").fill("Pizza night");
  await anns.field("Goal").fill("50");
  await anns.save();

  for (const app of [anns, bens]) {
    await expect(app.text("Pizza night")).toBeVisible();
    await expect(app.text("Goal: 0 of 50 stars")).toBeVisible();
  }
  await expect(bens.button(/prize/i)).toHaveCount(0);
});

test("acceptance check 9: month close with a tie", async ({
  open,
  server,
  ann,
  ben,
  flat,
}) => {
  await earn(ann, flat.id, 10);
  server.clock.advance({ days: 1 });
  await earn(ben, flat.id, 10);
  server.clock.setDay("2027-02-01");

  const app = await open(ann, { group: flat, path: "/leaderboard" });
  await acknowledge(app, /^(Ann and Ben|Ben and Ann) won January$/);
  await app.button("Previous month").click();
  await expect(app.winners).toHaveText(/Winners(Ann and Ben|Ben and Ann)/);
});

test("acceptance check 10: offline write blocked", async ({ open, ann }) => {
  const app = await open(ann);
  await expect(app.heading("No tasks yet")).toBeVisible();
  await setAirplaneMode(app, true);
  await app.startTask("Water plants");
  await app.button("Save").click();

  await expect(app.text(OFFLINE)).toBeVisible();
  await expect(app.banner).toBeVisible();
  await expect(app.field("Title")).toHaveValue("Water plants");
  expect(await titlesIn(ann, PERSONAL)).toEqual([]);
});

test("acceptance check 11: adopt a starter habit", async ({ open, ann }) => {
  const app = await open(ann);
  await app.button("Browse good habits").click();
  await app.overlay.radio("Mind").click();
  await app.overlay.button(/^Add Read 20 minutes/).click();
  await expect(app.field("Title")).toHaveValue("Read 20 minutes");
  await app.save();

  await expect(app.row("Read 20 minutes")).toContainText("Daily");
  const { tasks } = await ann.listTasks(PERSONAL);
  expect(tasks).toMatchObject([{ repeat: "daily", stars: 2 }]);
});

test("acceptance check 12: last admin cannot leave", async ({
  open,
  ann,
  flat,
}) => {
  const app = await open(ann, { group: flat });
  await app.button("Group settings").click();
  await app.button("Leave group").click();

  await expect(app.dialog).toContainText("Promote someone or delete the group");
  await expect(app.dialog.getByRole("button")).toHaveText([
    "Promote someone",
    "Delete group",
    "Cancel",
  ]);
  expect(await rolesIn(ann, flat)).toEqual(["Ann admin", "Ben member"]);
});
