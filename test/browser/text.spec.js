import { makeGroup } from "../support/groups.js";
import { signUp } from "../support/people.js";
import { addTask } from "../support/tasks.js";
import { expect, test } from "./support/fixtures.js";

const NAME = `<b>O'Neil</b> "נועה" 👩🏽‍🚀`;
const GROUP = "<i>بيتنا</i> &amp; co 🏳️‍🌈";
const TITLE = `<img src=x> "Tom's" %s {{a}} غسل الصحون 🧽`;
const NOTES = "</div><h1>שלום</h1> \\n $& `x` 🇯🇵";
const PRIZE = "<u>Pizza</u> & 'عشاء' 🍕";

test("markup, quotes, right-to-left text and emoji show as typed", async ({
  open,
  server,
  ben,
}) => {
  const author = await signUp(server, NAME);
  const group = await makeGroup(author, [ben], { name: GROUP });
  await author.savePrize(group.id, "2027-01", {
    prize: PRIZE,
    goalStars: null,
  });
  const authors = await open(author, { group });
  await authors.startTask(TITLE);
  await authors.field("Notes").fill(NOTES);
  await authors.pickAssignee("Ben");
  await authors.save();
  await expect(authors.row(TITLE)).toContainText(TITLE);

  const app = await open(ben, { group, path: "/leaderboard" });
  await expect(app.switcher).toContainText(GROUP);
  await expect(app.text(PRIZE)).toBeVisible();
  await expect(app.text(NAME)).toBeVisible();
  await app.button("Notices, 1 unread").click();
  await app.text(`${NAME} assigned you “${TITLE}”.`).click();
  await expect(app.heading(TITLE)).toBeVisible();
  await expect(app.text(NOTES)).toBeVisible();
});

test("a sentence of the app's still reads left to right when it opens with a right-to-left name", async ({
  open,
  server,
  ben,
}) => {
  const noa = await signUp(server, "נועה");
  const group = await makeGroup(noa, [ben]);
  await addTask(noa, group.id, { assigneeId: ben.id });
  const app = await open(ben, { path: "/notices" });

  await expect(app.text(/assigned you/)).toHaveCSS("direction", "ltr");
});
