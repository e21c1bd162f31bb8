import { PERSONAL } from "../../rules/spaces.js";
import { addTask, complete } from "../support/tasks.js";
import { expect, test } from "./support/fixtures.js";
import { holdRequests } from "./support/requests.js";

for (const repeat of ["none", "daily"]) {
  test(`of two members who tick at once, the slower gets no stars (repeat: ${repeat})`, async ({
    open,
    ann,
    ben,
    flat,
  }) => {
    const task = await addTask(ann, flat.id, { stars: 3, repeat });
    const app = await open(ann, { group: flat });
    const release = await holdRequests(app, "POST /tasks/:id/completions");
    await app.checkbox(task.title).click();
    await complete(ben, task);
    release();

    await expect(app.toast).toHaveText("That task is already done.");
    await expect(app.row(task.title)).toContainText("Done by Ben");
    await expect(app.total).toHaveText("0");
    expect(await ann.getLeaderboard(flat.id)).toMatchObject({ totalStars: 3 });
  });
}

test("undo takes back what was earned, not what the task is worth now, and reopens it on Today", async ({
  open,
  ann,
}) => {
  const task = await addTask(ann, PERSONAL, { stars: 3 });
  await complete(ann, task);
  await ann.updateTask(task.id, { stars: 5 });
  const app = await open(ann);
  await expect(app.total).toHaveText("3");

  await app.untick(task.title);
  await expect(app.total).toHaveText("0");
  expect(await app.outline()).toEqual(["# Today", task.title]);
  await app.tick(task.title);
  await expect(app.total).toHaveText("5");
});

test("an admin cannot undo a member's completion, nor take its stars by deleting the task", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const { task } = await complete(
    ben,
    await addTask(ann, flat.id, { stars: 3 }),
  );
  const app = await open(ann, { group: flat });
  await app.checkbox(task.title).click();
  await expect(app.toast).toHaveText(
    "Only the person who completed it can undo it.",
  );
  await app.openTask(task.title);
  await expect(app.button("Done")).toBeDisabled();

  await app.button("Delete task").click();
  await app.confirm("Delete", "Stars already earned from it stay.");
  await app.tab("Leaderboard").click();
  await expect.poll(app.standings).toEqual(["1 Ben 3", "2 Ann 0"]);
});
