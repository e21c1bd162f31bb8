import { PERSONAL } from "../../rules/spaces.js";
import { newEmail } from "../support/people.js";
import { times } from "../support/repeat.js";
import { addTask } from "../support/tasks.js";
import { expect, test } from "./support/fixtures.js";

const MAX_TABS = 40;

const holdsFocus = (target) =>
  target.evaluate((node) => node.contains(document.activeElement));

// Tabs to the control, which must show that it has the focus, and presses `key` there.
async function tabAndPress(control, key = "Enter") {
  const { keyboard } = control.page();
  for (let tabs = 0; tabs < MAX_TABS && !(await holdsFocus(control)); tabs++) {
    await keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).not.toHaveCSS("outline-style", "none");
  await keyboard.press(key);
}

async function typeInto(field, text) {
  await expect(field).toBeFocused();
  await field.page().keyboard.type(text);
}

test("the core job can be done by keyboard alone", async ({
  open,
  server,
  flat,
}) => {
  const email = newEmail();
  const app = await open(null);
  await tabAndPress(app.field("Email"), "End");
  await typeInto(app.field("Email"), `${email}\n`);
  await typeInto(app.field("Code"), await server.codeFor(email));
  await typeInto(app.field("Display name"), "Kit\n");

  await tabAndPress(app.switcher);
  await tabAndPress(app.overlay.button("Join group"));
  await typeInto(app.field("Invite code"), `${flat.inviteCode}\n`);
  await expect(app.switcher).toContainText(flat.name);

  await tabAndPress(app.button("New task"));
  await typeInto(app.field("Title"), "Wash up");
  await tabAndPress(app.radio("3 stars"), "Space");
  await tabAndPress(app.button("Assignee: Kit (you)"));
  await tabAndPress(app.overlay.radio(/^Ben/), "Space");
  await tabAndPress(app.button("Save"));

  await tabAndPress(app.checkbox("Wash up"), "Space");
  await expect(app.row("Wash up")).toContainText("Done by you");
  await expect(app.checkbox("Wash up")).toBeFocused();
  await tabAndPress(app.tab("Leaderboard"));
  await expect.poll(app.standings).toEqual(["1 Kit 3", "2 Ann 0", "2 Ben 0"]);
});

for (const [kind, opener, title] of [
  ["sheet", "Personal, switch space", "Your spaces"],
  ["dialog", "Sign out", "Sign out?"],
]) {
  test(`a ${kind} holds the focus, closes on Escape and gives the focus back`, async ({
    open,
    ann,
  }) => {
    const app = await open(ann, { path: "/profile" });
    await tabAndPress(app.button(opener));
    await expect(app.dialog).toHaveAccessibleName(title);
    await expect.poll(() => holdsFocus(app.dialog)).toBe(true);

    for (const key of [
      ...times(8, () => "Tab"),
      ...times(8, () => "Shift+Tab"),
    ]) {
      await app.page.keyboard.press(key);
      expect(await holdsFocus(app.dialog)).toBe(true);
      await expect(app.page.locator(":focus")).toHaveAccessibleName(/./);
    }
    await app.page.keyboard.press("Escape");
    await expect(app.dialog).toBeHidden();
    await expect(app.button(opener)).toBeFocused();
  });
}

test("coming back from a task's detail, the focus is on its row again", async ({
  open,
  ann,
}) => {
  await addTask(ann, PERSONAL, { title: "Floss" });
  const app = await open(ann);
  await tabAndPress(app.button(/^Floss/));
  await tabAndPress(app.button("Back"));

  await expect(app.button(/^Floss/)).toBeFocused();
});
