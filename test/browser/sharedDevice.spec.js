import { PERSONAL } from "../../rules/spaces.js";
import { addTask } from "../support/tasks.js";
import {
  expectErased,
  expectStored,
  recordAppearances,
  setAirplaneMode,
} from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { holdRequests } from "./support/requests.js";
import { signInAs, signOut } from "./support/signIn.js";

test("nothing of the last account shows or arrives for the next, also offline", async ({
  open,
  server,
  ann,
  ben,
  cat,
  flat,
}) => {
  await addTask(ann, PERSONAL, { title: "Ann's secret" });
  await addTask(ann, flat.id, { title: "Ann's chore" });
  await addTask(cat, PERSONAL, { title: "Cat's own" });
  const app = await open(ann, { group: flat });
  await expectStored(app, "Ann's secret", "Ann's chore");
  // Ann's session stays good on the server, and one of her reads is answered only once Cat is in.
  await holdRequests(app, "DELETE /auth/session");
  const release = await holdRequests(app, "GET /spaces/:space/leaderboard");
  await app.tab("Leaderboard").click();
  await signOut(app);
  await expect(app.field("Email")).toBeVisible();

  const drawn = await recordAppearances(
    app,
    "[data-testid=task-row], [data-testid=toast]",
  );
  await signInAs(app, server, cat.email);
  await expect(app.row("Cat's own")).toBeVisible();
  release();
  await addTask(ben, flat.id, { assigneeId: ann.id });
  await expect(app.text("No streak yet")).toBeVisible();
  await setAirplaneMode(app, true);

  await expect(app.button("Notices")).toBeVisible();
  await app.switcher.click();
  await expect(app.overlay.radio()).toHaveText([/Personal/]);
  expect(await drawn()).toEqual([expect.stringContaining("Cat's own")]);
  await expectErased(app, "Ann's", ann.id, ann.token, flat.id);
});

test("an address in another letter case is the same account", async ({
  open,
  server,
  ann,
}) => {
  const app = await open(null, { path: "/profile" });
  await signInAs(app, server, ` ${ann.email.toUpperCase()} `);

  await expect(app.button(/^Ann /)).toContainText(ann.email);
});
