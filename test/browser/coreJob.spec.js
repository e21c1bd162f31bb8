import { newEmail } from "../support/people.js";
import { acknowledge } from "./support/celebrations.js";
import { expect, test } from "./support/fixtures.js";
import { enterName, signInAs } from "./support/signIn.js";

async function addAndComplete(app, title, stars) {
  await app.startTask(title);
  await app.radio(`${stars} stars`).click();
  await app.save();
  await app.tick(title);
}

test("two new accounts share a group and one leaderboard, also after the server restarts", async ({
  open,
  server,
}) => {
  async function arrive(name) {
    const app = await open(null);
    await signInAs(app, server, newEmail());
    await enterName(app, name);
    await app.switcher.click();
    return app;
  }

  const anns = await arrive("Ann");
  await anns.overlay.button("Create group").click();
  await anns.field("Group name").fill("Flat 3B");
  await anns.page.keyboard.press("Enter");
  const code = await anns.inviteCode.textContent();
  await anns.button("Not now").click();

  const bens = await arrive("Ben");
  await bens.overlay.button("Join group").click();
  await bens.join(code);

  await addAndComplete(anns, "Wash up", 2);
  await addAndComplete(bens, "Take out trash", 3);
  for (const app of [anns, bens]) {
    await acknowledge(app, "Full house");
    await app.tab("Leaderboard").click();
    await expect.poll(app.standings).toEqual(["1 Ben 3", "2 Ann 2"]);
    await expect(app.total).toHaveText("5");
    await expect(app.text("5 all time")).toBeVisible();
  }

  await server.restart();
  await anns.page.reload();
  await expect.poll(anns.standings).toEqual(["1 Ben 3", "2 Ann 2"]);
  await addAndComplete(anns, "Mop the floor", 4);
  await expect.poll(bens.standings).toEqual(["1 Ann 6", "2 Ben 3"]);
  await expect(bens.banner).toBeHidden();
});
