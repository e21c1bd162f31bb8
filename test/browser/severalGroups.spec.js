import { PERSONAL } from "../../rules/spaces.js";
import { makeGroup } from "../support/groups.js";
import { newEmail, signIn } from "../support/people.js";
import { addTask } from "../support/tasks.js";
import { placeOf, pluck } from "../support/views.js";
import { expect, test } from "./support/fixtures.js";
import { enterName, signInAs } from "./support/signIn.js";

test("a newcomer arrives by link, runs three groups across timezones, clears My day, is removed from one and leaves another", async ({
  open,
  server,
  ann,
  ben,
}) => {
  // Wednesday evening in New York is Thursday in London and Tokyo.
  server.clock.set("2027-01-14T02:00:00Z");
  const family = await makeGroup(ann, [], {
    name: "Family",
    emoji: "🌳",
    timezone: "America/New_York",
  });
  const team = await makeGroup(ben, [], {
    name: "Team",
    emoji: "💼",
    timezone: "Asia/Tokyo",
  });
  const email = newEmail();
  const app = await open(null, { path: `/join/${family.inviteCode}` });

  await test.step("the link survives sign-in and the name step", async () => {
    await signInAs(app, server, email);
    await enterName(app, "Noor");
    await expect(app.heading("Family")).toBeVisible();
    await expect(app.main).toContainText(/🌳.*1 member\./);
    await app.button("Join group").click();
    await expect(app.switcher).toContainText("Family");
  });

  await test.step("joins a second group and creates a third", async () => {
    await app.switcher.click();
    await app.overlay.button("Join group").click();
    await app.join(team.inviteCode);
    await app.switcher.click();
    await app.overlay.button("Create group").click();
    await app.field("Group name").fill("Flat 3B");
    await app.button("Create group").click();
    await app.button("Add a first task").click();
    await app.field("Title").fill("Buy a kettle");
    await app.save();
    await expect(app.row("Buy a kettle")).toBeVisible();
  });

  const noor = await signIn(server, email);
  const weekly = { repeat: "weekly", assigneeId: noor.id };
  const call = await addTask(ann, family.id, {
    ...weekly,
    title: "Call Gran",
    stars: 2,
    repeatDays: [3],
  });
  const report = await addTask(ben, team.id, {
    ...weekly,
    title: "Send the report",
    stars: 3,
    repeatDays: [4],
  });
  await addTask(ben, team.id, { title: "Ben's own" });
  await addTask(noor, PERSONAL, {
    title: "Pay the fine",
    stars: 4,
    dueDate: "2027-01-10",
  });

  await test.step("clears My day, each space on its own day", async () => {
    await app.switcher.click();
    await expect(app.overlay.radio()).toContainText([
      /Personal/,
      /FamilyMember/,
      /TeamMember/,
      /Flat 3BAdmin/,
    ]);
    await app.overlay.button("My day, 4 tasks waiting").click();
    await expect(app.main).toContainText("FamilyWednesday 13 January");
    await expect(app.main).toContainText("TeamThursday 14 January");
    const titles = ["Pay the fine", call.title, report.title, "Buy a kettle"];
    await expect(app.rows).toHaveCount(titles.length);
    for (const title of titles) await app.tick(title);
    await app.untick(call.title);
    await expect(app.text("1 task to go")).toBeVisible();
    await app.tick(call.title);
    await expect(app.text("All done")).toBeVisible();

    expect(pluck((await noor.listSpaces()).spaces, "stars")).toEqual([
      4, 2, 3, 1,
    ]);
    expect(await placeOf(noor, call)).toBe("today 2027-01-13 ticked");
    expect(await placeOf(noor, report)).toBe("today 2027-01-14 ticked");
    await app.button("Back").click();
  });

  await test.step("is removed from one group and leaves another", async () => {
    await app.switchTo("Team");
    await ben.removeMember(team.id, noor.id);
    await expect(app.toast).toHaveText("You're no longer in Team.");
    await expect(app.switcher).toContainText("Personal");

    await app.switchTo("Family");
    await app.button("Group settings").click();
    await app.button("Leave group").click();
    await app.confirm("Leave", "1 open task goes to Ann.");
    await expect(app.switcher).toContainText("Personal");
    await app.switcher.click();
    await expect(app.overlay.radio()).toHaveText([/Personal/, /Flat 3B/]);
    expect(await ann.getTask(call.id)).toMatchObject({ assigneeId: ann.id });
  });
});
