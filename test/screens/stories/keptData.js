import AsyncStorage from "@react-native-async-storage/async-storage";
import { addYears } from "date-fns/addYears";
import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import { version } from "../../../package.json";
import { PERSONAL } from "../../../rules/spaces";
import { addTask, complete, earn, inTurns } from "../../support/tasks";
import { openApp, quitApp, setAirplaneMode, world } from "../support/app";
import { storedItems } from "../support/storage";
import {
  checkbox,
  choose,
  openSwitcher,
  openTab,
  radio,
  settle,
  starTotal,
  switchTo,
  tap,
  taskTitles,
  text,
} from "../support/user";

// Every later version must open each release's sample whole, so never edit or remake one.
// For a new release, raise the version in package.json, run this, and commit the new file:
//   SAVE_DEVICE_CACHE=1 npx jest -t "this build" --selectProjects ios
const FIXTURES = "test/fixtures";
const samples = readdirSync(FIXTURES).filter((file) =>
  file.startsWith("device-cache-"),
);

async function fillDevice() {
  const { ann, ben, group } = world;
  await addTask(ann, PERSONAL, { title: "Call Mum", dueDate: "2027-01-11" });
  await complete(
    ann,
    await addTask(ann, PERSONAL, { title: "Read", stars: 2, repeat: "daily" }),
  );
  await addTask(ann, group.id, {
    title: "Dishes",
    notes: "Pans too",
    ...inTurns([ann, ben]),
  });
  await earn(ben, group.id, 3);
  await ann.savePrize(group.id, "2027-01", {
    prize: "Pizza night",
    goalStars: 50,
  });

  await openApp({ as: ann });
  await switchTo("Flat 3B");
  await choose(/^Assigned to me/);
  for (const tab of ["Leaderboard", "Progress", "Profile"]) await openTab(tab);
  await choose("Dark");
  await settle();
  await quitApp();
}

async function expectEverythingOffline() {
  jest.setSystemTime(addYears(new Date(), 1));
  await setAirplaneMode(true);
  await openApp();
  expect(radio("Assigned to me, 1 to do")).toBeChecked();
  expect(taskTitles()).toEqual(["Dishes"]);
  await tap(/^Dishes/);
  expect(text("Pans too")).toBeVisible();
  await tap("Back");
  await tap("Group settings");
  expect(text("2 members")).toBeVisible();
  await tap("Back");

  await openTab("Leaderboard");
  expect(text("Pizza night")).toBeVisible();
  expect(text("Goal: 3 of 50 stars")).toBeVisible();
  await openTab("Progress");
  expect(text("Water plants")).toBeVisible();
  await openTab("Profile");
  expect(radio("Dark")).toBeChecked();

  await openTab("Today");
  await switchTo("Personal");
  expect(checkbox("Read")).toBeChecked();
  expect(starTotal()).toHaveTextContent("2");
  expect(text("1-day streak")).toBeVisible();
  await openSwitcher();
  await tap(/^My day/);
  expect(taskTitles()).toEqual(["Call Mum", "Read", "Dishes"]);
}

describe("a cold start offline opens", () => {
  test("what this build keeps on the device", async () => {
    await fillDevice();
    const sample = JSON.stringify(
      Object.fromEntries(await storedItems()),
      null,
      2,
    );
    await expectEverythingOffline();
    if (process.env.SAVE_DEVICE_CACHE) {
      writeFileSync(`${FIXTURES}/device-cache-${version}.json`, `${sample}\n`, {
        flag: "wx",
      });
    }
  });

  test.each(samples)("%s", async (file) => {
    const items = JSON.parse(readFileSync(`${FIXTURES}/${file}`, "utf8"));
    await AsyncStorage.multiSet(Object.entries(items));
    await expectEverythingOffline();
  });

  test("the list of a space that was never visited", async () => {
    await addTask(world.ben, world.group.id);
    await openApp({ as: world.ann });
    await settle(2000);
    await quitApp();
    await setAirplaneMode(true);
    await openApp();
    await switchTo("Flat 3B");
    expect(taskTitles()).toEqual(["Water plants"]);
  });
});
