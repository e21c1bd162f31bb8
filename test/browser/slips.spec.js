import { PERSONAL } from "../../rules/spaces.js";
import { newEmail } from "../support/people.js";
import { addTask } from "../support/tasks.js";
import { appOn } from "./support/app.js";
import {
  expectErased,
  expectStored,
  setAirplaneMode,
} from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { askForCode, signOut } from "./support/signIn.js";

// The taps carry their own times, so a slow machine cannot stretch the gap between them.
async function doubleTap({ page }, point, between) {
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const clickCount of [1, 2]) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      await devTools.send("Input.dispatchMouseEvent", {
        type,
        ...point,
        button: "left",
        clickCount,
        timestamp: start + clickCount / 10,
      });
    }
    if (clickCount === 1) await between();
  }
}

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test("a double tap on a tick completes the task, and does not undo it", async ({
  open,
  ann,
}) => {
  const { title } = await addTask(ann, PERSONAL);
  await addTask(ann, PERSONAL, { title: "Bins", stars: 2 });
  const app = await open(ann);
  await doubleTap(app, await centreOf(app.checkbox(title)), () =>
    app.expectSettled(title, true),
  );
  await app.tick("Bins");
  await expect(app.total).toHaveText("3");
});

test("a double tap does not press what its first half opened", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  await doubleTap(app, await centreOf(app.button("New task")), () =>
    app.field("Title").fill("Half a"),
  );
  await app.field("Title").fill("Half a thought");
  await app.save();
  await expect.poll(app.outline).toEqual(["# Today", "Half a thought"]);
});

test("the code step survives a reload", async ({ open, server }) => {
  const app = await open(null);
  const email = newEmail();
  await askForCode(app, email);
  await expectStored(app, email);
  await app.page.reload();
  await app.field("Code").fill(await server.codeFor(email));
  await expect(app.field("Display name")).toBeVisible();
});

test("a newcomer is told of their invite, and can read the privacy page first", async ({
  open,
  flat,
}) => {
  const app = await open(null, { path: `/join/${flat.inviteCode}` });
  await expect(app.heading("Sign in to accept your invite")).toBeVisible();
  await app.field("Email").fill("sam@exam");
  await app.button("Privacy").click();
  await expect(app.heading("What the server keeps")).toBeVisible();
  await app.button("Back").click();
  await expect(app.field("Email")).toHaveValue("sam@exam");
});

test("signing out offline also signs out the browser's other tab", async ({
  open,
  ann,
}) => {
  const { title } = await addTask(ann, PERSONAL);
  const app = await open(ann);
  const other = appOn(await app.page.context().newPage());
  await other.page.goto("/");
  await expect(other.row(title)).toBeVisible();

  await setAirplaneMode(app, true);
  await signOut(app);
  await expect(other.field("Email")).toBeVisible();
  await expectErased(other, title, ann.token);
});

test("one month's text never replaces the other month's prize", async ({
  open,
  ann,
  flat,
}) => {
  await ann.savePrize(flat.id, "2027-02", { prize: "Cinema" });
  const app = await open(ann, { path: `/groups/${flat.id}/prize` });
  await app.field("Prize").fill("Pizza");
  await app.radio("February").click();
  await expect(app.field("Prize")).toHaveValue("Cinema");
  await app.radio("January").click();
  await expect(app.field("Prize")).toHaveValue("Pizza");
});

test("a task saved below the fold says where it went", async ({
  open,
  ann,
}) => {
  for (const title of "ABCDEFGHIJ") await addTask(ann, PERSONAL, { title });
  const app = await open(ann);
  await expect(app.row("A")).toBeVisible();
  await app.startTask("Bins");
  await app.save();
  await expect(app.toast).toHaveText("Saved at the end of Today.");
});
