import { PERSONAL } from "../../rules/spaces.js";
import { leave } from "../support/groups.js";
import { addTask, earn } from "../support/tasks.js";
import { acknowledge, skipCelebrations } from "./support/celebrations.js";
import { resume, sendToBackground } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";

const boardOf = (group) => ({ group, path: "/leaderboard" });
const PIZZA = { prize: "Pizza night", goalStars: 5 };

test("the prize editor checks its fields and keeps this month apart from the next", async ({
  open,
  ann,
  flat,
}) => {
  await ann.savePrize(flat.id, "2027-01", PIZZA);
  await earn(ann, flat.id, 2);
  const app = await open(ann, boardOf(flat));
  await expect(app.meter("Group goal")).toHaveAttribute("aria-valuenow", "40");
  await app.button("Edit prize and goal").click();
  await expect(app.field("Prize")).toHaveValue(PIZZA.prize);
  await expect(app.radio()).toHaveText(["January", "February"]);

  await app.radio("February").click();
  await app.field("Goal").fill("10001");
  await app.button("Save").click();
  await expect(app.field("Prize")).toHaveAccessibleDescription(/is required/);
  await expect(app.field("Goal")).toHaveAccessibleDescription(/1 to 10,000/);
  await app.field("Prize").fill("Cinema");
  await app.field("Goal").fill("1,000");
  await app.save();

  await expect(app.toast).toHaveText("Prize saved for February");
  await expect(app.text(PIZZA.prize)).toBeVisible();
  expect((await ann.listPrizes(flat.id)).prizes).toMatchObject([
    { month: "2027-02", prize: "Cinema", goalStars: 1000 },
    PIZZA,
  ]);
});

test("each member sees Goal reached once, on whichever device is first", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await ann.savePrize(flat.id, "2027-01", PIZZA);
  const { title } = await addTask(ann, flat.id, { stars: 5 });
  const tablet = await open(ann, boardOf(flat));
  await expect(tablet.text("5 to go")).toBeVisible();
  await sendToBackground(tablet);

  const phone = await open(ann, { group: flat });
  await phone.tick(title);
  await acknowledge(phone, "Goal reached");
  await phone.untick(title);
  await phone.tick(title);
  await phone.page.close();
  await acknowledge(await open(ben, { group: flat }), "Goal reached");

  // Cards come in order, so reaching a later one shows that the goal's was not repeated.
  await resume(tablet);
  await expect(tablet.text("Goal: 5 of 5 stars")).toBeVisible();
  await earn(ben, flat.id, 1);
  await acknowledge(tablet, "Full house");
  expect((await ann.listCelebrations(flat.id)).celebrations).toEqual([]);
});

test("past months show their prize, winner and leavers, or that nobody won", async ({
  open,
  server,
  ann,
  ben,
  flat,
}) => {
  await ann.savePrize(flat.id, "2027-01", PIZZA);
  await earn(ann, flat.id, 1);
  await earn(ben, flat.id, 3);
  await leave(ben, flat);
  server.clock.setDay("2027-03-02");
  await skipCelebrations(ann, flat);
  const app = await open(ann, boardOf(flat));
  await expect(app.heading("March 2027")).toBeVisible();
  await expect(app.button("Next month")).toBeDisabled();
  await expect(app.text("4 all time")).toBeVisible();

  await app.button("Previous month").click();
  await expect(app.winners).toContainText("Nobody won");
  await app.button("Previous month").click();
  await expect(app.winners).toContainText("Ann");
  await expect(app.text(PIZZA.prize)).toBeVisible();
  expect(await app.standings()).toEqual(["1 Ann 1", "– Ben 3"]);
  await expect(app.button(/prize/i)).toHaveCount(0);
  await expect(app.button("Previous month")).toBeDisabled();
});

test("a group's progress shows the week, recent completions and achievements", async ({
  open,
  server,
  ann,
  ben,
  flat,
}) => {
  await earn(ben, flat.id, 3);
  server.clock.advance({ days: 2 });
  await earn(ann, flat.id, 2);
  await earn(ben, flat.id, 4);
  const app = await open(ann, { group: flat, path: "/progress" });
  await acknowledge(app, "Full house");

  await expect(app.total).toHaveText("9");
  await expect(app.image(/Tue 0, Wed 3, Thu 0, Fri 4$/)).toBeVisible();
  await expect(app.image(/Tue 0, Wed 0, Thu 0, Fri 2$/)).toBeVisible();
  await expect(app.heading("Achievements · 1 of 8")).toBeVisible();
  await expect(app.meter("Keep the fire lit")).toBeVisible();
  await app.button(/^Water plants Ben · 13 Jan/).click();
  await expect(app.text("Ben completed it")).toBeVisible();
});

test("Personal progress shows my week, streak and all-time stars, without a group's", async ({
  open,
  server,
  ann,
  flat,
}) => {
  for (const day of ["2027-01-13", "2027-01-31", "2027-02-01"]) {
    server.clock.setDay(day);
    await earn(ann, PERSONAL, 2);
  }
  await earn(ann, flat.id, 5);
  const app = await open(ann, { path: "/progress" });

  await expect(app.total).toHaveText("4");
  await expect(app.image(/Sat 0, Sun 2, Mon 2$/)).toBeVisible();
  await expect(app.text("2-day streak")).toBeVisible();
  await expect(app.image("6 stars")).toBeVisible();
});
