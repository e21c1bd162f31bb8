import { addTask, complete } from "../support/tasks.js";
import { expectStored, resume, sendToBackground } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { isRequest } from "./support/requests.js";

test("another member's task, tick, undo, hand-over and deletion show on my list", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const app = await open(ann, { group: flat });
  await expect(app.heading("No tasks yet")).toBeVisible();

  const task = await addTask(ben, flat.id);
  await app.expectSettled(task.title, false);
  const completion = await complete(ben, task);
  await app.expectSettled(task.title, true);
  await ben.undoCompletion(completion.id);
  await app.expectSettled(task.title, false);
  await ben.updateTask(task.id, { assigneeId: ann.id });
  await expect(app.button(/now with Ann \(you\)$/)).toBeVisible();
  await ben.deleteTask(task.id);
  await expect(app.heading("No tasks yet")).toBeVisible();
});

test("the board and the open switcher follow joins, ticks and assignments", async ({
  open,
  ann,
  cat,
  flat,
}) => {
  const app = await open(ann, { group: flat, path: "/leaderboard" });
  await expect.poll(app.standings).toHaveLength(2);
  await cat.joinGroup({ code: flat.inviteCode });
  await expect.poll(app.standings).toHaveLength(3);

  await app.switcher.click();
  const task = await addTask(cat, flat.id, { assigneeId: ann.id, stars: 2 });
  await expect(app.overlay.radio(/^Flat 3B.* 1 task waiting$/)).toBeVisible();
  await complete(cat, task);
  await expect(app.overlay.radio(/2nd of 3, 0 tasks waiting$/)).toBeVisible();
  await expect.poll(app.standings).toEqual(["1 Cat 2", "2 Ann 0", "2 Ben 0"]);
});

test("a change that arrives never overwrites the form being edited", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const task = await addTask(ann, flat.id);
  const app = await open(ann, { path: `/tasks/${task.id}/edit` });
  await app.field("Title").fill("Ann's wording");
  await ben.updateTask(task.id, { title: "Ben's wording", notes: "By Ben" });
  await expectStored(app, "Ben's wording");

  await expect(app.field("Title")).toHaveValue("Ann's wording");
  await expect(app.field("Title")).toBeFocused();
  await app.save();
  expect(await ben.getTask(task.id)).toMatchObject({
    title: "Ann's wording",
    notes: "By Ben",
  });
});

test("the one long poll rests in the background, and catches up on return", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const app = await open(ann, { group: flat, path: "about:blank" });
  const waiting = new Set();
  app.page
    .on(
      "request",
      (sent) => isRequest("GET /changes")(sent) && waiting.add(sent),
    )
    .on("requestfinished", (sent) => waiting.delete(sent))
    .on("requestfailed", (sent) => waiting.delete(sent));
  await app.page.goto("/");
  await expect(app.heading("No tasks yet")).toBeVisible();
  await expect.poll(() => waiting.size).toBe(1);

  await sendToBackground(app);
  await expect.poll(() => waiting.size).toBe(0);
  await addTask(ben, flat.id, { title: "Mop" });
  await addTask(ben, flat.id, { title: "Dust", assigneeId: ann.id });
  expect(waiting.size).toBe(0);
  await expect(app.rows).toHaveCount(0);

  await resume(app);
  await expect.poll(app.outline).toEqual(["# Today", "Mop", "Dust"]);
  await expect(app.button("Notices, 1 unread")).toBeVisible();
});
