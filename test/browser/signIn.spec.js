import { PERSONAL } from "../../rules/spaces.js";
import { newEmail } from "../support/people.js";
import { addTask } from "../support/tasks.js";
import { expectErased, expectStored } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { askForCode, enterName, signInAs } from "./support/signIn.js";

const NAME_STEP = "What should we call you?";
const WRONG_CODE = /That code is wrong or has expired/;

test("a new account gives a name, starts empty and survives reloads", async ({
  open,
  server,
}) => {
  const app = await open(null);
  await expect(app.page).toHaveTitle("Sign in · Hearthstar");
  await signInAs(app, server, newEmail());
  await expect(app.heading(NAME_STEP)).toBeVisible();
  await app.page.reload();

  const name = app.field("Display name");
  await enterName(app, "   ");
  await expect(name).toHaveAccessibleDescription(/is required/);
  await enterName(app, "n".repeat(31));
  await expect(name).toHaveAccessibleDescription(/up to 30 characters/);
  await enterName(app, "Sam");
  await expect(app.heading("No tasks yet")).toBeVisible();

  await app.page.reload();
  await expect(app.switcher).toContainText("Personal");
  await expect(app.heading("No tasks yet")).toBeVisible();
});

test("a bad address is refused at its field, and a mistyped one can be changed", async ({
  open,
  server,
}) => {
  const app = await open(null);
  await askForCode(app, "sam at example");
  await expect(app.field("Email")).toHaveAccessibleDescription(
    /Enter an email address/,
  );

  const mistyped = newEmail();
  await askForCode(app, mistyped);
  await expect(app.main).toContainText(`code to ${mistyped}`);
  await app.button("Use another email").click();
  await expect(app.field("Email")).toHaveValue(mistyped);
  await signInAs(app, server, newEmail());
  await expect(app.heading(NAME_STEP)).toBeVisible();
});

test("a wrong code is refused, and the right one works pasted with spaces", async ({
  open,
  server,
  ann,
}) => {
  const app = await open(null);
  await askForCode(app, ann.email);
  const code = await server.codeFor(ann.email);
  await expect(app.field("Code")).toBeFocused();
  await app.page.keyboard.type(code === "000000" ? "111111" : "000000");
  await expect(app.text(WRONG_CODE)).toBeVisible();

  await app.field("Code").fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(app.heading("No tasks yet")).toBeVisible();
});

test("a resent code replaces the first", async ({ open, server, ann }) => {
  const app = await open(null);
  await askForCode(app, ann.email);
  const first = await server.codeFor(ann.email);
  await app.button("Send a new code").click();
  await expect(app.toast).toContainText("We sent a new code");

  await app.field("Code").fill(first);
  await expect(app.text(WRONG_CODE)).toBeVisible();
  await app.field("Code").fill(await server.codeFor(ann.email));
  await expect(app.heading("No tasks yet")).toBeVisible();
});

test("a session ended elsewhere leads to sign-in and clears the device", async ({
  open,
  ann,
}) => {
  const { title } = await addTask(ann, PERSONAL);
  const app = await open(ann);
  await expectStored(app, title);
  await ann.signOut();
  await app.page.reload();

  await expect(app.field("Email")).toBeVisible();
  await expectErased(app, title, ann.token);
});
