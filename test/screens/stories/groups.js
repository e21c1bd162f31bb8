import { screen, within } from "@testing-library/react-native";
import { PERSONAL } from "../../../rules/spaces";
import { addTask, earn } from "../../support/tasks";
import { openApp, quitApp, world } from "../support/app";
import { openLink } from "../support/phone";
import { storedItems } from "../support/storage";
import {
  button,
  choose,
  field,
  heading,
  openSwitcher,
  radio,
  settle,
  starTotal,
  switchTo,
  tap,
  taskTitles,
  text,
  tick,
  type,
} from "../support/user";

describe("the space switcher", () => {
  let chore;

  beforeEach(async () => {
    await addTask(world.ben, PERSONAL, { title: "Stretch" });
    chore = await addTask(world.ben, world.group.id, {
      title: "Hoover",
      stars: 3,
    });
  });

  test("describes each space, and its choice outlives a restart", async () => {
    await earn(world.ann, world.group.id, 1);
    await openApp({ as: world.ben });
    await openSwitcher();
    expect(radio("Personal, Just you, 1 task waiting")).toBeChecked();
    await choose("Flat 3B, Member · 2nd of 2, 1 task waiting");
    expect(heading("Your spaces")).toBeNull();
    await choose(/^Mine/);

    await quitApp();
    await openApp();
    expect(taskTitles()).toEqual(["Hoover"]);
  });

  test("never shows a slow answer under another space", async () => {
    const release = world.line.holdNext("listTasks");
    await openApp({ as: world.ben });
    await switchTo("Flat 3B");
    release();
    await settle();
    expect(taskTitles()).toEqual(["Hoover"]);
  });

  test("leads to My day, whose stars go to the task's own space", async () => {
    const { ben } = world;
    await openApp({ as: ben });
    await openSwitcher();
    await tap("My day, 2 tasks waiting");
    expect(taskTitles()).toEqual(["Stretch", "Hoover"]);
    await tick("Hoover");
    expect((await ben.listSpaces()).spaces).toMatchObject([
      { stars: 0 },
      { stars: 3 },
    ]);
  });

  test("follows a link to a task into its space", async () => {
    await openApp({ as: world.ben });
    await openLink(`/tasks/${chore.id}`);
    expect(heading("Hoover")).toBeVisible();
    await tap("Back");
    expect(button("Flat 3B, switch space")).toBeVisible();
  });

  test("falls back to Personal when I am removed, and forgets the group", async () => {
    const { ann, ben, group } = world;
    await openApp({ as: ben, space: group });
    await ann.removeMember(group.id, ben.id);
    await settle();
    expect(text("You're no longer in Flat 3B.")).toBeOnTheScreen();
    expect(taskTitles()).toEqual(["Stretch"]);
    expect(JSON.stringify(await storedItems())).not.toContain("Hoover");
  });
});

describe("the leaderboard", () => {
  const openBoardAs = (person) =>
    openApp({ as: person, space: world.group, url: "/leaderboard" });

  test("ranks the members by this month's stars", async () => {
    await earn(world.ben, world.group.id, 3);
    await openBoardAs(world.ann);
    const [first, second] = screen.getAllByTestId("board-row");
    expect(first).toHaveTextContent(/^1.*Ben.*1 completed.*3$/);
    expect(second).toHaveTextContent(/^2.*Ann \(you\).*0 completed.*0$/);
    expect(starTotal()).toHaveTextContent("3");
  });

  test("lets an admin set the prize and goal", async () => {
    await openBoardAs(world.ann);
    await tap("Set prize and goal");
    await type("Prize", "Pizza night");
    expect(field("Goal")).toHaveProp("inputMode", "numeric");
    await type("Goal", "50");
    await tap("Save");
    expect(text("Pizza night")).toBeVisible();
    expect(text("Goal: 0 of 50 stars")).toBeVisible();
    expect(button("Edit prize and goal")).toBeVisible();
  });

  test("shows a member the prize, with no way to edit it", async () => {
    const { ann, ben, group } = world;
    await ann.savePrize(group.id, "2027-01", {
      prize: "Pizza night",
      goalStars: 50,
    });
    await openBoardAs(ben);
    expect(text("Pizza night")).toBeVisible();
    expect(screen.queryByRole("button", { name: /prize/i })).toBeNull();

    await openLink(`/groups/${group.id}/prize`);
    expect(heading("For admins")).toBeVisible();
  });

  test("names both winners of a past month's tie", async () => {
    const { ann, ben, backend, group } = world;
    await earn(ann, group.id, 10);
    await earn(ben, group.id, 10);
    backend.clock.setDay("2027-02-01");
    await openBoardAs(ann);
    await tap("Previous month");
    expect(
      within(screen.getByTestId("winners")).getByText("Ann and Ben"),
    ).toBeVisible();
    expect(button("Previous month")).toBeDisabled();
  });

  test("shows only my stars and streak in Personal", async () => {
    await earn(world.ann, PERSONAL, 2);
    await openApp({ as: world.ann, url: "/leaderboard" });
    expect(starTotal()).toHaveTextContent("2");
    expect(text("1-day streak")).toBeVisible();
    expect(screen.queryByTestId("board-row")).toBeNull();
  });
});
