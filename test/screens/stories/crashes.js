import { openApp, world } from "../support/app";
import { heading, openTab, tap, text } from "../support/user";

describe("a screen that throws", () => {
  // React logs each error that a boundary catches.
  beforeEach(() => console.error.mockImplementation(() => {}));

  async function expectReportAndWayBack() {
    expect(heading("Something went wrong")).toBeVisible();
    expect(world.crashReports.recordError.mock.calls).toEqual([
      [expect.any(TypeError)],
    ]);
    await tap("Back to Today");
    expect(text("No tasks yet")).toBeVisible();
  }

  test("is reported and shows a way back: a tab", async () => {
    await openApp({ as: world.ann });
    world.line.answerNext("getProgress", {});
    await openTab("Progress");
    await expectReportAndWayBack();
  });

  test("is reported and shows a way back: a page over the tabs", async () => {
    await openApp({ as: world.ann });
    world.line.answerNext("listCompletedTasks", { tasks: [{ id: "bare" }] });
    await tap("Completed");
    await expectReportAndWayBack();
  });

  test("is reported and shows a way back: a sheet", async () => {
    await openApp({ as: world.ann, space: world.group });
    await tap("Group settings");
    world.line.answerNext("listTimezones", { timezones: [{}] });
    await tap(/Timezone/);
    await expectReportAndWayBack();
  });
});
