import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { OFFLINE_MESSAGE } from "../../../rules/refusals";
import { PERSONAL } from "../../../rules/spaces";
import { CACHE_PREFIX } from "../../../storage/deviceStorage";
import { addTask } from "../../support/tasks";
import { openApp, quitApp, setAirplaneMode, world } from "../support/app";
import { setConnected } from "../support/phone";
import { limitStorage, storedItems } from "../support/storage";
import {
  checkbox,
  field,
  settle,
  startTask,
  tap,
  taskTitles,
  text,
  tick,
} from "../support/user";

const banner = () => screen.queryByTestId("offline-banner");

describe("with one task on the device", () => {
  beforeEach(async () => {
    await addTask(world.ann, PERSONAL);
    await openApp({ as: world.ann });
  });

  test("a form is blocked offline, keeps its text and is not queued", async () => {
    await startTask("Call Mum");
    await setConnected(false);
    await tap("Save");
    expect(banner()).toBeVisible();
    expect(text(OFFLINE_MESSAGE)).toBeVisible();
    expect(field("Title")).toHaveDisplayValue("Call Mum");

    await setConnected(true);
    expect(banner()).toBeNull();
    expect(world.line.callsTo("createTask")).toEqual([]);
  });

  test("a tick is blocked offline, with no haptic", async () => {
    await setAirplaneMode(true);
    await tick("Water plants");
    expect(text(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(checkbox("Water plants")).not.toBeChecked();
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test("an unreachable server raises the banner, which clears by itself", async () => {
    world.line.setCut(true);
    await tick("Water plants");
    expect(banner()).toBeVisible();

    world.line.setCut(false);
    await settle(3000);
    expect(banner()).toBeNull();
  });

  test("a damaged cache is dropped, and the list returns with the network", async () => {
    await setAirplaneMode(true);
    await quitApp();
    for (const [key, value] of await storedItems()) {
      if (key.startsWith(CACHE_PREFIX))
        await AsyncStorage.setItem(key, value.replace('"tasks":', '"tusks":'));
    }
    await openApp();
    expect(text("Not on this device yet")).toBeVisible();

    await setAirplaneMode(false);
    await settle(3000);
    expect(taskTitles()).toEqual(["Water plants"]);
  });

  test("a full device stops nothing", async () => {
    limitStorage(0);
    await startTask("Call Mum");
    await tap("Save");
    await tick("Call Mum");
    expect(checkbox("Call Mum")).toBeChecked();
    expect(checkbox("Call Mum")).not.toBeBusy();
  });
});
