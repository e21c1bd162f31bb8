import { screen } from "@testing-library/react-native";
import { refusal } from "../../../rules/refusals";
import { PERSONAL } from "../../../rules/spaces";
import { addTask } from "../../support/tasks";
import { openApp, quitApp, world } from "../support/app";
import { openLink } from "../support/phone";
import { enterCode, requestCode, signInAs } from "../support/signIn";
import { storedItems } from "../support/storage";
import {
  button,
  field,
  heading,
  openTab,
  tap,
  tapInOverlay,
  text,
  type,
} from "../support/user";

const EMAIL = "sam@example.com";

async function signUpAsSam() {
  await signInAs(EMAIL);
  await type("Display name", "Sam");
  await tap("Continue");
}

describe("signing in", () => {
  test("asks a newcomer for a name, and outlives a restart", async () => {
    await openApp();
    await signInAs(EMAIL);
    await tap("Continue");
    expect(text(/name is required/i)).toBeVisible();

    await type("Display name", "Sam");
    await tap("Continue");
    expect(text("No tasks yet")).toBeVisible();

    await quitApp();
    await openApp();
    expect(text("No tasks yet")).toBeVisible();
  });

  test("gives each field its keypad and its error", async () => {
    await openApp();
    expect(field("Email")).toHaveProp("inputMode", "email");
    await requestCode("sam@");
    expect(field("Email")).toHaveProp("aria-invalid", true);
    expect(world.line.callsTo("requestCode")).toEqual([]);

    await requestCode(EMAIL);
    expect(field("Code")).toHaveProp("inputMode", "numeric");
    expect(field("Code")).toHaveProp("autoComplete", "one-time-code");
    world.backend.clock.advance({ hours: 1 });
    await enterCode(EMAIL);
    expect(text(refusal("wrong_code").message)).toBeVisible();

    await tap("Send a new code");
    await enterCode(EMAIL);
    expect(heading("What should we call you?")).toBeVisible();
  });

  test.each([
    ["starts the app", (url) => openApp({ url })],
    ["reaches the running app", (url) => openApp().then(() => openLink(url))],
  ])("keeps an invite link that %s", async (_when, arriveBy) => {
    await arriveBy(`/join/${world.group.inviteCode}`);
    await signUpAsSam();
    expect(heading("Flat 3B")).toBeVisible();

    await tap("Join group");
    expect(screen).toHavePathname("/");
    expect(button("Flat 3B, switch space")).toBeVisible();
  });

  test("leaves nothing of the last account on the device", async () => {
    const { ann, ben } = world;
    await addTask(ann, PERSONAL, { title: "Buy a present" });
    await openApp({ as: ann });
    await openTab("Profile");
    await tap("Sign out");
    await tapInOverlay("Sign out");
    expect(JSON.stringify(await storedItems())).not.toMatch(
      new RegExp(`Buy a present|${ann.token}|${ann.email}`),
    );

    await signInAs(ben.email);
    expect(text("No tasks yet")).toBeVisible();
  });

  test("starts again, saying why, when the server ends the session", async () => {
    await world.ann.signOut();
    await openApp({ as: world.ann });
    expect(text(refusal("signed_out").message)).toBeOnTheScreen();
    expect(field("Email")).toBeVisible();
  });
});
