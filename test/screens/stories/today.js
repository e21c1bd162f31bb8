import { act, screen, within } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { SAVE_FAILED_MESSAGE } from "../../../rules/refusals";
import { PERSONAL } from "../../../rules/spaces";
import { addTask, complete } from "../../support/tasks";
import { openApp, world } from "../support/app";
import { setAppState } from "../support/phone";
import {
  button,
  checkbox,
  choose,
  radio,
  settle,
  starTotal,
  tap,
  taskTitles,
  text,
  tick,
} from "../support/user";

describe("Today", () => {
  test("shows a skeleton, then the empty state with both ways on", async () => {
    const release = world.line.holdNext("listTasks");
    await openApp({ as: world.ann });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeVisible();

    release();
    await settle();
    expect(text("No tasks yet")).toBeVisible();
    expect(button("Add task")).toBeVisible();
    expect(button("Browse good habits")).toBeVisible();
  });

  test("offers Retry when the list can't be read", async () => {
    await addTask(world.ann, PERSONAL);
    const mend = world.line.breakCall("listTasks");
    await openApp({ as: world.ann });
    expect(text("Couldn't load this")).toBeVisible();

    mend();
    await tap("Retry");
    expect(taskTitles()).toEqual(["Water plants"]);
  });

  test("sorts tasks into sections, with Upcoming folded", async () => {
    const { ann } = world;
    await addTask(ann, PERSONAL, { title: "Later", dueDate: "2027-01-20" });
    await addTask(ann, PERSONAL, { title: "Undated" });
    await addTask(ann, PERSONAL, { title: "Late", dueDate: "2027-01-10" });
    await openApp({ as: ann });
    expect(taskTitles()).toEqual(["Late", "Undated"]);
    expect(screen.queryByRole("radio")).toBeNull();

    await tap("Show upcoming");
    expect(taskTitles()).toEqual(["Late", "Undated", "Later"]);
  });

  test("filters a group's list, with a count on each filter", async () => {
    const { ann, ben, group } = world;
    await addTask(ann, group.id, { title: "For Ben", assigneeId: ben.id });
    await addTask(ben, group.id, { title: "For Ann", assigneeId: ann.id });
    await addTask(ben, group.id, { title: "Ben's own" });
    await openApp({ as: ann, space: group });
    expect(radio("All, 3 to do")).toBeChecked();

    await choose("Mine, 1 to do");
    expect(taskTitles()).toEqual(["For Ben"]);
    await choose("Assigned to me, 1 to do");
    expect(taskTitles()).toEqual(["For Ann"]);
  });

  test("shows another member's new task and tick by itself", async () => {
    const { ann, ben, group } = world;
    await openApp({ as: ann, space: group });
    const task = await addTask(ben, group.id);
    await settle();
    expect(checkbox("Water plants")).not.toBeChecked();

    await complete(ben, task);
    await settle();
    expect(checkbox("Water plants")).toBeChecked();
  });

  test("moves to the new day when resumed the next morning", async () => {
    const { ann, backend } = world;
    backend.clock.set("2027-01-13T23:50:00Z");
    await addTask(ann, PERSONAL, { repeat: "daily" });
    await openApp({ as: ann });
    await tick("Water plants");

    await setAppState("background");
    backend.clock.set("2027-01-14T07:00:00Z");
    await setAppState("active");
    expect(text("Thursday 14 January")).toBeVisible();
    expect(checkbox("Water plants")).not.toBeChecked();
    await tick("Water plants");
    expect(starTotal()).toHaveTextContent("2");
  });
});

describe("a tick", () => {
  const savedStars = async () =>
    (await world.ann.listTasks(PERSONAL)).monthStars;

  async function swipe(translationX) {
    const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
    act(() => fireGestureHandler(gesture, [{ translationX }]));
    await settle();
  }

  beforeEach(async () => {
    await addTask(world.ann, PERSONAL, { stars: 2 });
    await openApp({ as: world.ann });
  });

  test("paints at once as pending, with a haptic and a flying star", async () => {
    const release = world.line.holdNext("completeTask");
    await tick("Water plants");
    expect(checkbox("Water plants")).toBeChecked();
    expect(checkbox("Water plants")).toBeBusy();
    expect(starTotal()).toHaveTextContent("2");
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(
      screen.queryAllByTestId("flying-star", { hidden: true }),
    ).toHaveLength(1);

    await tick("Water plants");
    release();
    await settle();
    expect(checkbox("Water plants")).not.toBeBusy();
    expect(world.line.callsTo("completeTask")).toHaveLength(1);
    expect(await savedStars()).toBe(2);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Completed Water plants. You earned 2 stars.",
    );
  });

  test("rolls back when the server fails, and Retry saves it", async () => {
    const mend = world.line.breakCall("completeTask");
    await tick("Water plants");
    expect(checkbox("Water plants")).not.toBeChecked();
    expect(starTotal()).toHaveTextContent("0");
    expect(
      within(screen.getByTestId("toast")).getByText(SAVE_FAILED_MESSAGE),
    ).toBeOnTheScreen();

    mend();
    await tap("Retry");
    expect(checkbox("Water plants")).toBeChecked();
    expect(await savedStars()).toBe(2);
  });

  test("is undone by a second tap", async () => {
    await tick("Water plants");
    await tick("Water plants");
    expect(checkbox("Water plants")).not.toBeChecked();
    expect(starTotal()).toHaveTextContent("0");
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(await savedStars()).toBe(0);
  });

  test("is made by a long swipe, and not by a short one", async () => {
    await swipe(30);
    expect(checkbox("Water plants")).not.toBeChecked();
    await swipe(120);
    expect(checkbox("Water plants")).toBeChecked();
  });
});
