import { PERSONAL } from "../../rules/spaces.js";
import { addTask, earn } from "../support/tasks.js";
import { standings } from "../support/views.js";
import {
  expectErased,
  expectStored,
  setAirplaneMode,
} from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { signOut } from "./support/signIn.js";

const PROFILE = { path: "/profile" };

test("the name and both notification toggles are saved", async ({
  open,
  ann,
}) => {
  const app = await open(ann, PROFILE);
  await expect(app.main).toContainText(/Version\d+\.\d+\.\d+/);
  await app.button(/^Ann /).click();
  await app.field("Display name").fill("Annie");
  await app.save();
  await expect(app.button(/^Annie /)).toContainText(ann.email);
  await app.toggle("Assignments").click();
  await app.text("Month end").click();

  await expect
    .poll(() => ann.getProfile())
    .toMatchObject({
      displayName: "Annie",
      notifyAssign: false,
      notifyMonthEnd: false,
    });
  await app.page.reload();
  await expect(app.toggle("Assignments")).not.toBeChecked();
  await expect(app.toggle("Month end")).not.toBeChecked();
});

test("appearance follows the system until it is chosen, and the choice is kept", async ({
  open,
  ann,
}) => {
  const app = await open(ann, { ...PROFILE, colorScheme: "dark" });
  await expect(app.radio("System")).toBeChecked();
  await expect(app.main).toHaveCSS("color-scheme", "dark");
  await app.radio("Light").click();
  await expect(app.main).toHaveCSS("color-scheme", "light");

  await app.page.reload();
  await expect(app.radio("Light")).toBeChecked();
  await expect(app.main).toHaveCSS("color-scheme", "light");
});

test("signing out ends the session on the server", async ({ open, ann }) => {
  const app = await open(ann);
  await signOut(app);

  await expect(app.field("Email")).toBeEmpty();
  await expect(app.page).toHaveURL("/");
  await expect
    .poll(() => ann.getProfile().catch(({ status }) => status))
    .toBe(401);
});

test("signing out offline still clears the device", async ({ open, ann }) => {
  await addTask(ann, PERSONAL, { title: "A private errand" });
  const app = await open(ann);
  await expectStored(app, "A private errand");
  await setAirplaneMode(app, true);
  await signOut(app);

  await expect(app.field("Email")).toBeVisible();
  await expectErased(app, "A private errand", ann.token, ann.email);
});

test("deleting an account leaves its stars under Former member", async ({
  open,
  ann,
  ben,
  flat,
}) => {
  await earn(ben, flat.id, 3);
  const app = await open(ben, PROFILE);
  await app.button("Delete account").click();
  await app.confirm("Delete for good", "This can't be undone.");

  await expect(app.toast).toHaveText("Your account has been deleted.");
  await expect(app.field("Email")).toBeVisible();
  await expectErased(app, ben.token, ben.email, flat.name);
  expect(await standings(ann, flat)).toEqual(["1 Ann 0", "- Former member 3"]);
});

test("a last admin who deletes their account is told which group is in the way", async ({
  open,
  ann,
  flat,
}) => {
  const app = await open(ann, PROFILE);
  await app.button("Delete account").click();

  await expect(app.dialog).toContainText(`the only admin of ${flat.name}`);
});
