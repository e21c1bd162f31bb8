import { PERSONAL } from "../../rules/spaces.js";
import { addTask } from "../support/tasks.js";
import { starsOf, titlesIn } from "../support/views.js";
import { expectStored, restart } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { OFFLINE } from "./support/messages.js";
import {
  answerWithError,
  holdRequests,
  loseReplies,
} from "./support/requests.js";

async function saveUnheard(app, route) {
  const recover = await loseReplies(app, route);
  await app.button("Save").click();
  await expect(app.button("Retry")).toBeVisible();
  recover();
}

test("an edit that is put back after its reply was lost is put back on the server", async ({
  open,
  ann,
}) => {
  const { id } = await addTask(ann, PERSONAL);
  const app = await open(ann, { path: `/tasks/${id}/edit` });
  await app.radio("5 stars").click();
  await saveUnheard(app, "PATCH /tasks/:id");
  await app.radio("1 star").click();
  await app.save();
  expect((await ann.getTask(id)).stars).toBe(1);
});

test("choosing Everyone after a lost reply says that the task was already saved", async ({
  open,
  ann,
  flat,
}) => {
  const app = await open(ann, { group: flat });
  await app.startTask("Bins");
  await saveUnheard(app, "POST /spaces/:space/tasks");
  await app.pickAssignee("Everyone");
  await app.button("Save").click();
  await expect(app.text(/^An earlier try did save this task/)).toBeVisible();
  expect(await titlesIn(ann, flat.id)).toEqual(["Bins"]);
});

test("one Retry sends every tick of a run that failed", async ({
  open,
  ann,
}) => {
  for (const title of "ABC") await addTask(ann, PERSONAL, { title });
  const app = await open(ann);
  const recover = await answerWithError(app, "POST /tasks/:id/completions");
  for (const title of "ABC") {
    await app.checkbox(title).click();
    await app.expectSettled(title, false);
  }
  recover();
  await app.button("Retry").click();
  await expect.poll(() => starsOf(ann, PERSONAL)).toBe(3);
});

test("a confirmed write is in the offline copy, though no read followed it", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  await expect(app.heading("No tasks yet")).toBeVisible();
  await holdRequests(app, "GET /spaces/:space/tasks");
  await holdRequests(app, "GET /agenda");
  await app.startTask("Bins");
  await app.save();
  await expectStored(app, "Bins");

  await app.page.context().route("**/api/**", (call) => call.abort());
  await expect((await restart(app, "/")).row("Bins")).toBeVisible();
});

test("a proxy that answers for a stopped server brings the banner and the offline message", async ({
  open,
  ann,
}) => {
  const app = await open(ann);
  await app.page.route("**/api/**", (call) =>
    call.fulfill({ status: 503, body: "<h1>No server</h1>" }),
  );
  await app.page.reload();
  await expect(app.banner).toBeVisible();
  await app.startTask("Bins");
  await app.button("Save").click();
  await expect(app.text(OFFLINE)).toBeVisible();
});
