import { makeGroup } from "../support/groups.js";
import { addTask, inTurns } from "../support/tasks.js";
import { expect, test as base } from "./support/fixtures.js";

const test = base.extend({
  async group({ ann, ben, cat }, provide) {
    await provide(await makeGroup(ann, [ben, cat]));
  },
  async chore({ ann, ben, cat, group }, provide) {
    await provide(await addTask(ann, group.id, inTurns([ann, ben, cat])));
  },
});

test("the editor sets the order of turns, and says what will happen", async ({
  open,
  ann,
  ben,
  cat,
  group,
}) => {
  const app = await open(ann, { group });
  await app.startTask("Wash up");
  await expect(app.toggle("Take turns")).toBeHidden();
  await app.radio("Daily").click();
  await app.toggle("Take turns").click();
  await expect(app.main).toContainText("You go first, then Ben, then Cat.");
  await app.button("Take Ben out of the turns").click();
  await app.button("Move Cat up").click();
  await app.button("Add someone").click();
  await app.overlay.radio(/^Ben/).click();
  await expect(app.main).toContainText("Cat goes first, then you, then Ben.");
  await app.radio("Longest ago").click();
  await expect(app.main).toContainText("whoever has gone longest");
  await app.save();

  await expect(app.row("Wash up")).toContainText("Cat's turn, then you");
  const [{ rotation }] = (await ann.listTasks(group.id)).tasks;
  expect(rotation).toEqual(inTurns([cat, ann, ben], "longestAgo").rotation);
});

test("a tick passes the turn for tomorrow, and an undo puts it back", async ({
  open,
  server,
  ann,
  group,
  chore,
}) => {
  const app = await open(ann, { group });
  const row = app.row(chore.title);
  await app.tick(chore.title);
  await expect(row).toContainText("Next: Ben");
  await app.untick(chore.title);
  await expect(row).toContainText("Your turn, then Ben");

  await app.tick(chore.title);
  server.clock.advance({ days: 1 });
  await expect(row).toContainText("Ben's turn, then Cat");
  await app.openTask(chore.title);
  await expect(app.button(/^Assigned to Ben's turn, then Cat/)).toBeVisible();
});

test("handing over to someone listed passes the turn, and to anyone else asks to end the turns", async ({
  open,
  ann,
  group,
  chore,
}) => {
  const app = await open(ann, { group });
  await app.openHandOver(chore.title);
  await app.overlay.radio(/^Cat/).click();
  await expect(app.row(chore.title)).toContainText("Cat's turn, then you");

  await app.openHandOver(chore.title);
  await app.overlay.radio(/^Anyone/).click();
  await app.confirm("Stop turns", "will no longer rotate");
  await expect(app.button(/now with Anyone$/)).toBeVisible();
  expect(await ann.getTask(chore.id)).toMatchObject({ rotation: null });
});
