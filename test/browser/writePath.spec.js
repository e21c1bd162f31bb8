import { pino } from "pino";
import { PERSONAL } from "../../rules/spaces.js";
import { startTestMailbox } from "../support/mailbox.js";
import { newEmail } from "../support/people.js";
import { addTask } from "../support/tasks.js";
import { startTestServer } from "../support/testServer.js";
import { pluck, starsOf, titlesIn } from "../support/views.js";
import { expect, test } from "./support/fixtures.js";
import { SAVE_FAILED } from "./support/messages.js";
import {
  answerWithError,
  holdRequests,
  loseReplies,
  recordRequests,
} from "./support/requests.js";
import { askForCode } from "./support/signIn.js";

const NEW_TASK = "POST /spaces/:space/tasks";

async function retryAfter(endFault, app) {
  await expect(app.button("Retry")).toBeVisible();
  endFault();
  await app.button("Retry").click();
}

test("a server error keeps the form, offers Retry and shows no banner", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  const recover = await answerWithError(app, NEW_TASK);
  await app.startTask("Water plants");
  await app.button("Save").click();
  await expect(app.text(SAVE_FAILED)).toBeVisible();
  await expect(app.banner).toBeHidden();
  await expect(app.field("Title")).toHaveValue("Water plants");

  await retryAfter(recover, app);
  await expect(app.row("Water plants")).toBeVisible();
});

test("a slow save shows as pending, and more presses send nothing more", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  const sent = recordRequests(app, NEW_TASK);
  const release = await holdRequests(app, NEW_TASK);
  await app.startTask("Water plants");
  await app.page.keyboard.press("Enter");
  await app.page.keyboard.press("Enter");
  await app.button("Save").click();
  await expect(app.button("Save")).toHaveAttribute("aria-busy", "true");

  release();
  await expect(app.row("Water plants")).toBeVisible();
  expect(sent).toHaveLength(1);
});

test("a write with no answer in 15 seconds counts as a server error", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  await holdRequests(app, NEW_TASK);
  // The browser keeps this time itself, out of a fake clock's reach. Only a limit of 15 s is cut short.
  await app.page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function sendInHaste(body) {
      if (body) this.timeout = this.timeout === 15_000 ? 1 : 0;
      send.call(this, body);
    };
  });
  await app.startTask("Feed the cat");
  await app.page.keyboard.press("Enter");

  await expect(app.text(SAVE_FAILED)).toBeVisible();
  await expect(app.button("Retry")).toBeVisible();
  await expect(app.banner).toBeHidden();
});

test.describe("a reply lost after the commit, then Retry", () => {
  test("saves a task once, with what was retyped in between", async ({
    open,
    ann,
  }) => {
    const app = await open(ann);
    const recover = await loseReplies(app, NEW_TASK);
    await app.startTask("Water plnts");
    await app.button("Save").click();
    await expect.poll(() => titlesIn(ann, PERSONAL)).toHaveLength(1);
    await app.field("Title").fill("Water plants");
    await retryAfter(recover, app);

    await expect.poll(app.outline).toEqual(["# Today", "Water plants"]);
    expect(await titlesIn(ann, PERSONAL)).toEqual(["Water plants"]);
  });

  test("awards a tick's stars once", async ({ open, ann }) => {
    const { title } = await addTask(ann, PERSONAL, { stars: 3 });
    const app = await open(ann);
    const recover = await loseReplies(app, "POST /tasks/:id/completions");
    await app.checkbox(title).click();
    await retryAfter(recover, app);

    await app.expectSettled(title, true);
    await expect(app.total).toHaveText("3");
    expect(await starsOf(ann, PERSONAL)).toBe(3);
  });

  test("makes one group", async ({ open, ann }) => {
    const app = await open(ann, { path: "/groups/new" });
    const recover = await loseReplies(app, "POST /groups");
    await app.field("Group name").fill("Book club");
    await app.button("Create group").click();
    await retryAfter(recover, app);

    await expect(app.inviteCode).toBeVisible();
    const { spaces } = await ann.listSpaces();
    expect(pluck(spaces, "name")).toEqual(["Personal", "Book club"]);
  });

  test("joins a group without being told off for it", async ({
    open,
    cat,
    flat,
  }) => {
    const app = await open(cat, { path: "/join" });
    const recover = await loseReplies(app, "POST /groups/join");
    await app.join(flat.inviteCode);
    await retryAfter(recover, app);

    await expect(app.switcher).toContainText("Flat 3B");
  });
});

test("with the mail server down, sign-in says so and works on the next try", async ({
  open,
}) => {
  // A server of its own, as the others share their mailbox.
  const server = await startTestServer({ logger: pino({ enabled: false }) });
  let mailbox;
  try {
    await server.mailbox.close();
    const app = await open(null, { baseURL: server.url });
    const email = newEmail();
    await askForCode(app, email);
    await expect(app.text(/^We couldn't send the email/)).toBeVisible();
    await expect(app.banner).toBeHidden();

    mailbox = await startTestMailbox({ port: server.mailbox.port });
    await app.button("Retry").click();
    await app.field("Code").fill(await mailbox.codeFor(email));
    await expect(app.field("Display name")).toBeVisible();
  } finally {
    await Promise.all([server.close(), mailbox?.close()]);
  }
});
