import { makeGroup } from "../support/groups.js";
import { signUpAll } from "../support/people.js";
import { times } from "../support/repeat.js";
import { addTask, complete } from "../support/tasks.js";
import { pluck } from "../support/views.js";
import { sendToBackground } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";

test("the picker starts on me and shows each member's load", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await addTask(ben, flat.id, { stars: 2, repeat: "daily" });
  await addTask(ben, flat.id, { stars: 3, dueDate: "2027-01-19" });
  await addTask(ben, flat.id, { stars: 5, dueDate: "2027-01-20" });
  const app = await open(ann, { group: flat, path: "/tasks/new" });
  await app.button("Assignee: Ann (you)").click();

  await expect(app.dialog).toMatchAriaSnapshot(`
    - radio "Ann (you) Nothing due in the next 7 days" [checked]
    - radio "Ben 8 tasks, 17 stars in the next 7 days"
    - radio /^Anyone/
    - radio /^Everyone/
  `);
  await expect(app.overlay.field()).toBeHidden();
});

test("a large group's picker has a search that ignores accents", async ({
  open,
  server,
  ann,
}) => {
  const names = [...times(8, (index) => `Member ${index}`), "Zoë"];
  const group = await makeGroup(ann, await signUpAll(server, ...names));
  const app = await open(ann, { group, path: "/tasks/new" });
  await app.button("Assignee: Ann (you)").click();
  await app.overlay.field("Search members").fill("zoe");
  await expect(app.overlay.radio()).toHaveCount(1);
  await app.overlay.radio().click();

  await expect(app.button("Assignee: Zoë")).toBeVisible();
});

test("Everyone gives each member a copy, and is not offered in an edit", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const app = await open(ann, { group: flat });
  await app.startTask("Floss");
  await app.pickAssignee("Everyone");
  await app.save();
  await expect(app.row("Floss")).toHaveCount(2);
  const { tasks } = await ann.listTasks(flat.id);
  expect(pluck(tasks, "assigneeId").sort()).toEqual([ann.id, ben.id].sort());

  await app.page.goto(`/tasks/${tasks[0].id}/edit`);
  await app.button(/^Assignee: (Ann|Ben)/).click();
  await expect(app.overlay.radio()).toHaveText([/Ann/, /Ben/, /Anyone/]);
});

test("a task for Anyone goes to the first to take it, and the second is told who did", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const anns = await open(ann, { group: flat });
  await anns.startTask("Fix the tap");
  await anns.pickAssignee("Anyone");
  await anns.save();
  await anns.button("Reassign Fix the tap, now with Anyone").click();
  await sendToBackground(anns);

  const bens = await open(ben, { group: flat });
  await bens.openHandOver("Fix the tap");
  await bens.overlay.button("I'll do it").click();
  await expect(bens.button(/now with Ben \(you\)$/)).toBeVisible();

  await anns.overlay.button("I'll do it").click();
  await expect(anns.dialog).toContainText("Ben has already taken this task.");
});

test("I'll do it takes another member's task, and the detail lists each hand-over", async ({
  open,
  server,
  ann,
  ben,
  flat,
}) => {
  const task = await addTask(ben, flat.id, { assigneeId: ann.id });
  server.clock.set("2027-01-13T15:45:00Z");
  const app = await open(ben, { path: `/tasks/${task.id}` });
  await app.button("I'll do it").click();

  await expect(app.button("Assigned to Ben (you)")).toBeVisible();
  await expect(app.button("I'll do it")).toBeHidden();
  await expect(app.main).toMatchAriaSnapshot(`
    - heading "Hand-overs"
    - text: You took it on 13 Jan 2027, 15:45 You assigned it to Ann 13 Jan 2027, 12:00
  `);
});

test("a row done by someone else says who, and they have the stars", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const task = await addTask(ann, flat.id, { stars: 4 });
  await complete(ben, task);
  const app = await open(ann, { group: flat });

  await expect(app.row(task.title)).toContainText("Done by Ben");
  await expect(app.total).toHaveText("0");
  await expect(app.text("You're 2nd of 2")).toBeVisible();
});

test("the three filters count and keep the right tasks", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await addTask(ann, flat.id, { title: "From Ann", assigneeId: ben.id });
  await addTask(ben, flat.id, { title: "For Ann", assigneeId: ann.id });
  await addTask(ann, flat.id, { title: "For anyone", assigneeId: null });
  const app = await open(ann, { group: flat });

  for (const [filter, ...titles] of [
    ["Mine", "From Ann", "For anyone"],
    ["Assigned to me", "For Ann"],
    ["All", "From Ann", "For Ann", "For anyone"],
  ]) {
    await app.radio(`${filter}, ${titles.length} to do`).click();
    await expect.poll(app.outline).toEqual(["# Today", ...titles]);
  }
});

test("Who has what shows each member's tasks and share, and reassigns", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await addTask(ann, flat.id, { title: "Dust" });
  await addTask(ben, flat.id, { title: "Mop", dueDate: "2027-01-11" });
  await addTask(ben, flat.id, { title: "Cook", stars: 2 });
  const app = await open(ann, { group: flat });
  await app.button("Who has what").click();
  await expect
    .poll(app.outline)
    .toEqual(["# Ann (you)", "Dust", "# Ben", "Mop", "Cook"]);
  await expect(
    app.text("2 open tasks · 1 overdue · 75% of the week"),
  ).toBeVisible();

  await app.openHandOver("Mop");
  await app.overlay.radio(/^Ann/).click();
  await expect
    .poll(app.outline)
    .toEqual(["# Ann (you)", "Mop", "Dust", "# Ben", "Cook"]);
  await expect(app.meter(/Ben$/)).toHaveAttribute("aria-valuenow", "50");
});
