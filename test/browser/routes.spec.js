import { readdir } from "node:fs/promises";
import { addTask } from "../support/tasks.js";
import { pluck } from "../support/views.js";
import { SMALL_PHONE, audit } from "./support/audit.js";
import { expect, test } from "./support/fixtures.js";
import { makeFullHouse } from "./support/fullHouse.js";
import { ROUTES, pathOf } from "./support/routes.js";

const expectTitle = ({ page }, title) =>
  expect(page).toHaveTitle(`${title} · Hearthstar`);

test("every route of the app is listed here", async () => {
  const files = await readdir(new URL("../../app", import.meta.url), {
    recursive: true,
  });
  const patterns = files
    .filter((file) => file.endsWith(".js") && !/[_+]/.test(file))
    .map(
      (file) =>
        `/${file.replace(/^\(tabs\)\//, "").replace(/(\/?index)?\.js$/, "")}`,
    );

  expect(pluck(ROUTES, "pattern").sort()).toEqual(patterns.sort());
});

for (const { pattern, title, sign } of ROUTES) {
  test(`${pattern} opens by link, fits 320, passes axe, reloads and leads back`, async ({
    open,
    server,
  }) => {
    const house = await makeFullHouse(server);
    const path = pathOf(pattern, house);
    const app = await open(house.admin, {
      path,
      group: house.group,
      viewport: SMALL_PHONE,
    });
    await audit(app, title, app.text(sign));

    await app.page.reload();
    await expect(app.text(sign)).toBeVisible();
    await expect(app.page).toHaveURL(path);
    await expectTitle(app, title);

    await app.button("Back").or(app.tab("Today")).click();
    await expect(app.text("Stars this month")).toBeVisible();
    await expect(app.page).toHaveURL("/");
    await expectTitle(app, "Today");
  });
}

test("the browser's Back and Forward retrace tabs and screens", async ({
  open,
  ann,
  flat,
}) => {
  const task = await addTask(ann, flat.id);
  const app = await open(ann, { group: flat });
  const steps = {
    Leaderboard: () => app.tab("Leaderboard").click(),
    Profile: () => app.tab("Profile").click(),
    "Group settings": () => app.button("Group settings").click(),
    "Who has what": () => app.button("Who has what").click(),
    Task: () => app.openTask(task.title),
    "Edit task": () => app.button("Edit").click(),
  };
  const titles = Object.keys(steps);
  async function walk(stops, move) {
    for (const title of stops) {
      await move(title);
      await expectTitle(app, title);
    }
  }

  await walk(titles, (title) => steps[title]());
  await walk([...titles.toReversed().slice(1), "Today"], () =>
    app.page.goBack(),
  );
  await walk(titles, () => app.page.goForward());
  await expect(app.field("Title")).toHaveValue(task.title);
});

test("the browser's Back leaves no sheet behind", async ({ open, ann }) => {
  const app = await open(ann);
  await app.tab("Progress").click();
  await app.switcher.click();
  await expect(app.dialog).toBeVisible();
  await app.page.goBack();

  await expect(app.dialog).toBeHidden();
});

test("an unknown address, task, group or month has a page with a way back", async ({
  open,
  ann,
  flat,
}) => {
  const app = await open(ann, { path: "/no/such/page", viewport: SMALL_PHONE });
  await audit(app, "unknown address", app.heading("Page not found"));
  await expectTitle(app, "Page not found");

  for (const path of [
    "/_sitemap",
    "/about.html",
    "/tasks/nonsense",
    `/tasks/${crypto.randomUUID()}/edit`,
    `/tasks/new?space=${crypto.randomUUID()}`,
    `/groups/${crypto.randomUUID()}`,
    "/groups/personal/workload",
    `/groups/${flat.id}/months/2027-13`,
  ]) {
    await app.page.goto(path);
    await expect.soft(app.heading(/^(Page n|N)ot found$/), path).toBeVisible();
  }
  await app.button("Back to Today").click();
  await expect(app.heading("No tasks yet")).toBeVisible();
});
