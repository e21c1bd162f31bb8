import { screen } from "@testing-library/react-native";
import { addTask } from "../../support/tasks";
import { openApp, world } from "../support/app";
import { settle, starTotal, startTask, tick, type } from "../support/user";

const TITLES = ["Dishes", "Hoover", "Laundry"];

function parts() {
  const all = (testID) => screen.getAllByTestId(testID, { hidden: true });
  const rows = all("task-row").map((row, index) => [TITLES[index], row]);
  return [
    ...rows,
    ["total", all("star-total")[0]],
    ["tabs", all("tab-bar")[0]],
  ];
}

// React gives a view a new props object whenever its owner draws, and only then.
async function redrawnBy(action) {
  const propsIn = (part) =>
    part
      .findAll(({ type: kind }) => typeof kind === "string")
      .map(({ props }) => props);
  const before = new Set(parts().flatMap(([, part]) => propsIn(part)));
  await action();
  return parts()
    .filter(([, part]) => propsIn(part).some((props) => !before.has(props)))
    .map(([name]) => name);
}

describe("redrawing", () => {
  beforeEach(async () => {
    const { ann, group } = world;
    for (const title of TITLES) await addTask(ann, group.id, { title });
    await openApp({ as: ann, space: group });
    await settle(1000);
  });

  test("a tick redraws its row and the totals, and no other row", async () => {
    expect(await redrawnBy(() => tick("Hoover"))).toEqual(["Hoover", "total"]);
    expect(starTotal()).toHaveTextContent("1");
  });

  test("typing in the editor redraws nothing of the list", async () => {
    await startTask("W");
    expect(await redrawnBy(() => type("Title", "Water"))).toEqual([]);
  });
});
