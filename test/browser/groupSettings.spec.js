import { oneByOne } from "../support/repeat.js";
import { addTask } from "../support/tasks.js";
import { rolesIn } from "../support/views.js";
import { expect, test } from "./support/fixtures.js";

const settingsOf = (group) => ({ path: `/groups/${group.id}` });

test("a member sees the roles and can leave, but gets none of an admin's controls", async ({
  open,
  ben,
  flat,
}) => {
  const app = await open(ben, settingsOf(flat));
  await expect(app.main).toContainText(/AnnAdmin.*Ben \(you\)Member/);
  await expect(app.button("Leave group")).toBeVisible();
  await expect(
    app.button(/Ann|Prize|Name|Timezone|Regenerate|Delete/),
  ).toHaveCount(0);

  for (const editor of ["edit", "prize"]) {
    await app.page.goto(`/groups/${flat.id}/${editor}`);
    await expect(app.heading("For admins")).toBeVisible();
  }
});

test("an admin changes the name, emoji and timezone", async ({
  open,
  ann,
  flat,
}) => {
  const app = await open(ann, settingsOf(flat));
  await app.button("Name and emoji").click();
  await app.field("Group name").fill("g".repeat(41));
  await app.field("Another emoji").fill("x");
  await app.button("Save").click();
  await expect(app.field("Group name")).toHaveAccessibleDescription(/up to 40/);
  await expect(app.text("Choose one emoji.")).toBeVisible();
  await app.field("Group name").fill("The Burrow");
  await app.field("Another emoji").fill("🦔");
  await app.save();
  await expect(app.text("🦔 The Burrow")).toBeVisible();

  await app.button("Timezone London").click();
  await app.overlay.field("Search by city or country").fill("japan");
  await app.overlay.radio(/^Tokyo/).click();
  await app.confirm("Change timezone", "will end at midnight there");
  await expect(app.button("Timezone Tokyo")).toBeVisible();
});

test("a timezone that is in another month is refused with the reason", async ({
  open,
  server,
  ann,
  flat,
}) => {
  server.clock.set("2027-01-31T20:00:00Z");
  const app = await open(ann, settingsOf(flat));
  await app.button("Timezone London").click();
  await app.overlay.field().fill("tokyo");
  await app.overlay.radio(/^Tokyo/).click();
  await app.overlay.button("Change timezone").click();

  await expect(app.dialog).toContainText("It is a different month");
});

test("an admin promotes, demotes and removes, and is told first what will happen", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await oneByOne(3, () => addTask(ben, flat.id));
  const app = await open(ann, settingsOf(flat));
  async function choose(action) {
    await app.member("Ben").click();
    await app.overlay.button(action).click();
  }

  await choose("Make admin");
  await app.confirm("Make admin", "Ben will be able to");
  await expect(app.member("Ben")).toContainText("Admin");
  await choose("Make member");
  await app.confirm("Make member", "Ben will no longer be able to");
  await expect(app.member("Ben")).toContainText("Member");
  await choose("Remove from group");
  await app.confirm("Remove", "3 open tasks go to you.");
  await expect(app.heading("1 member")).toBeVisible();
});

test("the last admin leaves by promoting someone there and then", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await oneByOne(2, () => addTask(ann, flat.id));
  const app = await open(ann, settingsOf(flat));
  await app.button("Leave group").click();
  await app.overlay.button("Promote someone").click();
  await app.overlay.button("Ben").click();
  await app.confirm("Promote and leave", "2 open tasks go to Ben.");

  await expect(app.switcher).toContainText("Personal");
  expect(await rolesIn(ben, flat)).toEqual(["Ben admin"]);
});

test("the last admin leaves by deleting the group there and then", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  const app = await open(ann, settingsOf(flat));
  await app.button("Leave group").click();
  await app.overlay.button("Delete group").click();
  await app.confirm("Delete for good", "will be deleted for all 2 members");

  await expect(app.switcher).toContainText("Personal");
  expect((await ben.listSpaces()).spaces).toHaveLength(1);
});
