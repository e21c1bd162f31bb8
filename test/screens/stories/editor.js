import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from "@react-native-community/datetimepicker/jest";
import { fireEvent, screen } from "@testing-library/react-native";
import { SAVE_FAILED_MESSAGE } from "../../../rules/refusals";
import { PERSONAL } from "../../../rules/spaces";
import { addTask } from "../../support/tasks";
import { openApp, world } from "../support/app";
import { nativeViews, onAndroid, onIos } from "../support/phone";
import {
  button,
  choose,
  field,
  heading,
  settle,
  startTask,
  tap,
  tapInOverlay,
  taskTitles,
  text,
  tick,
  type,
} from "../support/user";

const savedTasks = async (space = PERSONAL) =>
  (await world.ann.listTasks(space)).tasks;

describe("the editor of a new task", () => {
  beforeEach(async () => {
    await openApp({ as: world.ann });
    await startTask("Water plants");
  });

  test("has the focus on the title, and saves on Enter", async () => {
    expect(field("Title")).toHaveProp("autoFocus", true);
    fireEvent(field("Title"), "submitEditing");
    await settle();
    expect(taskTitles()).toEqual(["Water plants"]);
  });

  test("saves every field, with Sunday as 0 in a week that starts on Monday", async () => {
    await choose("2 stars");
    await choose("Weekly");
    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Monday");
    await tick("Sunday");
    await type("Notes", "The fern too");
    await tap("Save");
    expect(await savedTasks()).toMatchObject([
      { stars: 2, repeat: "weekly", repeatDays: [0, 3], notes: "The fern too" },
    ]);
  });

  test("refuses a blank title at its field", async () => {
    await type("Title", "   ");
    await tap("Save");
    expect(text(/title is required/i)).toBeVisible();
    expect(world.line.callsTo("createTask")).toEqual([]);
  });

  test("keeps its text when the reply is lost, and Retry saves once", async () => {
    world.line.loseNextReply("createTask");
    await tap("Save");
    expect(text(SAVE_FAILED_MESSAGE)).toBeVisible();
    expect(field("Title")).toHaveDisplayValue("Water plants");
    expect(screen.queryByTestId("offline-banner")).toBeNull();

    await tap("Retry");
    expect(taskTitles()).toEqual(["Water plants"]);
    expect(await savedTasks()).toHaveLength(1);
  });

  // Late in the evening, where a slip into UTC would change the day.
  const PICKED = new Date(2027, 0, 20, 23, 30);

  async function expectPickedDayToBeSaved() {
    expect(button("Wed 20 Jan 2027")).toBeVisible();
    await tap("Save");
    expect(await savedTasks()).toMatchObject([{ dueDate: "2027-01-20" }]);
  }

  onIos("takes a day from a calendar that unfolds in place", async () => {
    expect(nativeViews("RNDateTimePicker")).toHaveLength(0);
    await tap("Pick a date");
    const [calendar] = nativeViews("RNDateTimePicker");
    expect(calendar).toHaveProp("displayIOS", "inline");
    expect(new Date(calendar.props.date).getDate()).toBe(13);

    fireEvent(calendar, "change", {
      nativeEvent: { timestamp: PICKED.getTime() },
    });
    await settle();
    await expectPickedDayToBeSaved();
  });

  onAndroid(
    "takes a day from the system's dialog, unless it is cancelled",
    async () => {
      mockAndroidDialogDismissal();
      await tap("Pick a date");
      expect(button("Pick a date")).toBeVisible();

      mockAndroidDialogDateChange(PICKED);
      await tap("Pick a date");
      await expectPickedDayToBeSaved();
    },
  );
});

describe("the editor", () => {
  test("names its group, and assigns to me unless another is chosen", async () => {
    const { ann, ben, group } = world;
    await openApp({ as: ann, space: group });
    await startTask("Take out trash");
    expect(text("Saves to 🏠 Flat 3B")).toBeVisible();
    await tap("Assignee: Ann (you)");
    await choose(/Ben/);
    await tap("Save");
    expect(await savedTasks(group.id)).toMatchObject([{ assigneeId: ben.id }]);
  });

  test("opens prefilled from a good habit", async () => {
    await openApp({ as: world.ann });
    await tap("Browse good habits");
    await type("Search habits", "read 20");
    await tap(/^Add Read 20 minutes/);
    await tap("Save");
    expect(await savedTasks()).toMatchObject([
      { title: "Read 20 minutes", stars: 2, repeat: "daily" },
    ]);
  });

  async function editNewTask() {
    const task = await addTask(world.ann, PERSONAL);
    await openApp({ as: world.ann });
    await tap(/Water plants/);
    await tap("Edit");
    return task;
  }

  test("sends only what changed, and returns to the list", async () => {
    const { id } = await editNewTask();
    await type("Title", "Water the fern");
    await tap("Save");
    expect(world.line.callsTo("updateTask")).toEqual([
      [id, { title: "Water the fern" }],
    ]);
    expect(taskTitles()).toEqual(["Water the fern"]);
  });

  test("asks before it deletes", async () => {
    await editNewTask();
    await tap("Delete task");
    expect(heading("Delete this task?")).toBeVisible();
    expect(await savedTasks()).toHaveLength(1);

    await tapInOverlay("Delete");
    expect(text("No tasks yet")).toBeVisible();
  });
});
