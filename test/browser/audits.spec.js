import { newEmail } from "../support/people.js";
import { pluck } from "../support/views.js";
import { SMALL_PHONE, audit } from "./support/audit.js";
import { setAirplaneMode } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { makeFullHouse } from "./support/fullHouse.js";
import { answerWithError, holdRequests } from "./support/requests.js";
import { pathOf } from "./support/routes.js";
import { askForCode } from "./support/signIn.js";

// Each route's full state is audited in routes.spec.js. Here are the sheets, dialogs and other states.

// Without motion, nothing is measured halfway through its entrance.
const DEVICE = { viewport: SMALL_PHONE, reducedMotion: "reduce" };

// By route, each chain of presses from a button on the screen. Every press opens the overlay named beside it.
const OVERLAYS = {
  "/": [
    [[/switch space$/, "Your spaces"]],
    [["Good habits", "Good habits"]],
    [[/^Reassign Late/, "Assign to"]],
    [
      [/^Reassign Turns/, "Pass the turn to"],
      [/^Anyone/, "Stop taking turns?"],
    ],
  ],
  "/tasks/[id]": [
    [["Copy to another space", "Copy to"]],
    [["Delete task", "Delete this task?"]],
  ],
  "/tasks/new": [[[/^Assignee: P0/, "Assign to"]]],
  "/tasks/[id]/edit": [[["Add someone", "Add to the turns"]]],
  "/profile": [
    [["Sign out", "Sign out?"]],
    [["Delete account", "You can't delete your account yet"]],
  ],
  "/groups/[id]": [
    [
      ["All members", "9 members"],
      [/^P1/, /^P1/],
      ["Make admin", "Make admin?"],
    ],
    [
      [/^P1/, /^P1/],
      ["Remove from group", /^Remove P1/],
    ],
    [
      [/^Timezone/, "Timezone"],
      [/UTC−10/, /^Use .* time\?$/],
    ],
    [["Regenerate invite code", "Make a new invite code?"]],
    [
      ["Leave group", "You can't leave yet"],
      ["Promote someone", "Choose the new admin"],
      [/^P1/, /^Leave /],
    ],
    [["Delete group", /^Delete /]],
  ],
};

for (const [pattern, chains] of Object.entries(OVERLAYS)) {
  test(`the sheets and dialogs of ${pattern} fit 320 and pass axe`, async ({
    open,
    server,
  }) => {
    const house = await makeFullHouse(server, 9);
    const app = await open(house.admin, {
      ...DEVICE,
      group: house.group,
      path: pathOf(pattern, house),
    });
    for (const chain of chains) {
      for (const [index, [control, title]] of chain.entries()) {
        const { button, radio } = index === 0 ? app : app.overlay;
        await button(control).or(radio(control)).first().click();
        await expect(app.overlay.heading(title)).toBeInViewport();
        await expect(app.overlay.meter("Loading")).toBeHidden();
        await audit(app, String(title), app.dialog);
      }
      await app.page.keyboard.press("Escape");
      await expect(app.dialog).toBeHidden();
    }
  });
}

test("each kind of celebration fits 320 and passes axe", async ({
  open,
  server,
}) => {
  const { member, group } = await makeFullHouse(server, 2);
  const { celebrations } = await member.listCelebrations(group.id);
  expect(pluck(celebrations, "kind").sort()).toEqual([
    "achievement",
    "goal",
    "winners",
  ]);

  const app = await open(member, { ...DEVICE, group });
  for (const { kind } of celebrations) {
    await audit(app, kind, app.dialog);
    await app.overlay.button("Continue").click();
  }
});

test("each step of sign-in fits 320 and passes axe", async ({
  open,
  server,
}) => {
  const email = `${"w".repeat(40)}${newEmail()}`;
  const app = await open(null, DEVICE);
  await askForCode(app, "nonsense");
  await audit(app, "email", app.text(/^Enter an email address/));
  await askForCode(app, email);
  await audit(app, "code", app.field("Code"));
  await app.field("Code").fill(await server.codeFor(email));
  await audit(app, "name", app.field("Display name"));
});

test("a new account's empty, loading, failed and offline states fit 320 and pass axe", async ({
  open,
  ann,
}) => {
  const app = await open(ann, DEVICE);
  await audit(app, "empty list", app.heading("No tasks yet"));
  await app.tab("Leaderboard").click();
  await audit(app, "Personal's board", app.text("Stars in January"));
  await app.tab("Progress").click();
  await audit(app, "Personal's progress", app.text("All-time stars"));

  await answerWithError(app, "GET /notices");
  const release = await holdRequests(app, "GET /notices");
  await app.button("Notices").click();
  await audit(app, "loading", app.meter("Loading"));
  release();
  await audit(app, "failed read", app.button("Retry"));

  await app.button("Back").click();
  await app.tab("Profile").click();
  await app.button("Delete account").click();
  await audit(app, "delete account", app.overlay.button("Delete for good"));
  await app.overlay.button("Cancel").click();
  await setAirplaneMode(app, true);
  await app.toggle("Assignments").click();
  await audit(app, "banner and toast", app.toast);
});

test("a form's errors, failure and question fit 320 and pass axe", async ({
  open,
  ann,
}) => {
  const app = await open(ann, { ...DEVICE, path: "/tasks/new" });
  await app.radio("Weekly").click();
  await app.button("Save").click();
  await audit(app, "field error", app.text("Title is required."));

  await answerWithError(app, "POST /spaces/:space/tasks");
  await app.radio("Monthly").click();
  await app.field("Title").fill("Water plants");
  await app.button("Save").click();
  await audit(app, "failed save", app.button("Retry"));
  await app.button("Back").click();
  await audit(app, "unsaved text", app.overlay.button("Discard"));
});
