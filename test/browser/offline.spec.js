import { PERSONAL } from "../../rules/spaces.js";
import { makeGroup } from "../support/groups.js";
import { addTask, earn } from "../support/tasks.js";
import { starsOf, titlesIn } from "../support/views.js";
import { expectStored, restart, setAirplaneMode } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { OFFLINE } from "./support/messages.js";
import { answerWithError } from "./support/requests.js";

const CAUSES = {
  "no network": ({ app }, isOn) => setAirplaneMode(app, isOn),
  "an unreachable server": ({ outage }, isOn) =>
    isOn ? outage.begin() : outage.end(),
};

for (const [cause, setCause] of Object.entries(CAUSES)) {
  test(`with ${cause}, the banner comes and goes by itself, and nothing is queued`, async ({
    open,
    outage,
    ann,
  }) => {
    const { title } = await addTask(ann, PERSONAL);
    const app = await open(ann);
    await expect(app.row(title)).toBeVisible();
    await setCause({ app, outage }, true);
    await expect(app.banner).toBeVisible();

    await app.checkbox(title).click();
    await expect(app.toast).toContainText(OFFLINE);
    await app.expectSettled(title, false);
    await app.startTask("Typed offline");
    await app.page.keyboard.press("Enter");
    await expect(app.main).toContainText(OFFLINE);

    await setCause({ app, outage }, false);
    await expect(app.banner).toBeHidden();
    await addTask(ann, PERSONAL, { title: "Added elsewhere" });
    await expectStored(app, "Added elsewhere");
    expect(await titlesIn(ann, PERSONAL)).toEqual([title, "Added elsewhere"]);
    expect(await starsOf(ann, PERSONAL)).toBe(0);

    await app.save();
    await expect(app.row("Typed offline")).toBeVisible();
  });
}

test("offline, a toggle, a hand-over and a confirmation are blocked with the same message", async ({
  open,
  ann,
  flat,
}) => {
  const { title } = await addTask(ann, flat.id);
  const app = await open(ann, { group: flat });
  await app.button(/now with Ann/).click();
  await setAirplaneMode(app, true);
  await app.overlay.radio(/^Ben/).click();
  await expect(app.overlay.text(OFFLINE)).toBeInViewport({ ratio: 1 });
  await app.overlay.button("Close").click();

  await app.openTask(title);
  await app.button("Delete task").click();
  await app.overlay.button("Delete").click();
  await expect(app.dialog).toContainText(OFFLINE);
  await app.overlay.button("Cancel").click();
  await app.button("Back").click();

  await app.tab("Profile").click();
  await app.toggle("Month end").click();
  await expect(app.toast).toContainText(OFFLINE);
  await expect(app.toggle("Month end")).toBeChecked();
});

test("a screen that was never seen says so offline, and loads once back online", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  await expect(app.heading("No tasks yet")).toBeVisible();
  await setAirplaneMode(app, true);
  await app.button("Notices").click();
  await expect(app.heading("Not on this device yet")).toBeVisible();

  await setAirplaneMode(app, false);
  await expect(app.heading("No notices yet")).toBeVisible();
});

test("a read that meets a server error offers Retry, without the banner", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  const recover = await answerWithError(app, "GET /notices");
  await app.button("Notices").click();
  await expect(app.heading("Couldn't load this")).toBeVisible();
  await expect(app.banner).toBeHidden();

  recover();
  await app.button("Retry").click();
  await expect(app.heading("No notices yet")).toBeVisible();
});

test("after a cold start offline, every space's list and the board last seen are readable", async ({
  open,
  outage,
  ann,
  ben,
  flat,
}) => {
  const band = await makeGroup(ben, [ann], { name: "Band" });
  await addTask(ann, PERSONAL, { title: "Floss" });
  const strings = await addTask(ben, band.id, { title: "Buy strings" });
  await earn(ben, flat.id, 3);
  const before = await open(ann, {
    group: flat,
    path: "/leaderboard",
    serviceWorkers: "allow",
  });
  await expectStored(
    before,
    "Floss",
    strings.title,
    band.inviteCode,
    "winnerIds",
  );
  await before.page.evaluate(async () => {
    await navigator.serviceWorker.ready;
  });
  // Airplane mode alone does not reach a service worker's own requests.
  outage.begin();
  await setAirplaneMode(before, true);

  const app = await restart(before, "/leaderboard");
  await expect(app.banner).toBeVisible();
  await expect.poll(app.standings).toEqual(["1 Ben 3", "2 Ann 0"]);
  await app.tab("Today").click();
  await expect(app.row("Water plants")).toBeVisible();
  await app.switchTo("Personal");
  await expect(app.row("Floss")).toBeVisible();
  await app.switchTo("Band");
  await app.openTask(strings.title);
  await expect(app.button("Assigned to Ben")).toBeVisible();

  outage.end();
  await ben.updateTask(strings.id, { title: "Buy picks" });
  await setAirplaneMode(app, false);
  await expect(app.heading("Buy picks")).toBeVisible();
  await expect(app.banner).toBeHidden();
});
