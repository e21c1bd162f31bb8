import { leave } from "../support/groups.js";
import { clipboardText } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";
import { ALREADY_MEMBER, CODE_NOT_FOUND } from "./support/messages.js";

test("any member copies the code or the link, and Share copies where there is no share sheet", async ({
  open,
  server,
  ben,
  flat,
}) => {
  const app = await open(ben, {
    path: `/groups/${flat.id}`,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const link = `${server.url}/join/${flat.inviteCode}`;
  await app.page.evaluate(() => delete Navigator.prototype.share);

  for (const [button, message, copied] of [
    ["Copy link", "Invite link copied", link],
    ["Copy code", "Invite code copied", flat.inviteCode],
    ["Share invite", "Invite link copied", link],
  ]) {
    await app.button(button).click();
    await expect(app.toast).toHaveText(message);
    expect(await clipboardText(app)).toBe(copied);
  }
});

test("the Join field takes a code as people type it, or a pasted link", async ({
  open,
  server,
  cat,
  flat,
}) => {
  const code = flat.inviteCode.toLowerCase();
  const app = await open(cat);
  for (const typed of [
    ` ${code.slice(0, 3)} - ${code.slice(3)} `,
    `${server.url}/join/${flat.inviteCode}`,
  ]) {
    await app.button("Personal, switch space").click();
    await app.overlay.button("Join group").click();
    await app.field("Invite code").fill(typed);
    await app.page.keyboard.press("Enter");
    await expect(app.switcher).toContainText("Flat 3B");
    await leave(cat, flat);
  }
});

test("a wrong code and my own group's code get the spec's refusals, typed or by link", async ({
  open,
  ben,
  flat,
}) => {
  const app = await open(ben, { path: "/join/ZZZZZZ" });
  await expect(app.text(CODE_NOT_FOUND)).toBeVisible();
  await app.button("Enter a code").click();
  await app.join("O0I1O0");
  await expect(app.text(CODE_NOT_FOUND)).toBeVisible();
  await app.join(flat.inviteCode);
  await expect(app.text(ALREADY_MEMBER)).toBeVisible();
  await expect(app.button("Retry")).toBeHidden();

  const linked = await open(ben, { path: `/join/${flat.inviteCode}` });
  await expect(linked.text(ALREADY_MEMBER)).toBeVisible();
  await linked.button("Open group").click();
  await expect(linked.switcher).toContainText("Flat 3B");
});

test("regenerating ends the old code at once, also on an invitation that is open", async ({
  open,
  ann,
  cat,
  flat,
}) => {
  const cats = await open(cat, { path: `/join/${flat.inviteCode}` });
  await expect(cats.main).toContainText("2 members");
  const anns = await open(ann, { path: `/groups/${flat.id}` });
  await anns.button("Regenerate invite code").click();
  await anns.confirm(
    "Make new code",
    `${flat.inviteCode} and its link will stop`,
  );
  await expect(anns.inviteCode).not.toHaveText(flat.inviteCode);

  await cats.button("Join group").click();
  await expect(cats.text(CODE_NOT_FOUND)).toBeVisible();
  await cats.page.goto(`/join/${await anns.inviteCode.textContent()}`);
  await cats.button("Join group").click();
  await expect(cats.switcher).toContainText("Flat 3B");
});
