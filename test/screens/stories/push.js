import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { addTask } from "../../support/tasks";
import { openApp, world } from "../support/app";
import { setAppState } from "../support/phone";
import { heading, press, settle, tap } from "../support/user";

const pushWith = (token) => ({
  register: jest.fn().mockResolvedValue(token),
  onReceive: () => () => {},
});
const openProfile = (push) => openApp({ as: world.ann, url: "/profile", push });
const settingsHints = () => screen.queryAllByText("Enable in settings");

describe("push", () => {
  test("registered: the token reaches the server", async () => {
    await openProfile(pushWith("device-1"));
    expect(settingsHints()).toHaveLength(0);
    expect(await world.ann.getProfile()).toMatchObject({
      pushToken: "device-1",
    });
  });

  test("denied: both toggles point to the settings, until it is allowed there", async () => {
    const push = pushWith(null);
    await openProfile(push);
    expect(settingsHints()).toHaveLength(2);
    await tap("Open settings");
    expect(Linking.openSettings).toHaveBeenCalled();

    await setAppState("background");
    push.register.mockResolvedValue("device-2");
    await setAppState("active");
    expect(settingsHints()).toHaveLength(0);
    expect(await world.ann.getProfile()).toMatchObject({
      pushToken: "device-2",
    });
  });

  test("absent: the toggles work, and notices arrive under the bell", async () => {
    const { ann, ben, group } = world;
    await openProfile(null);
    expect(settingsHints()).toHaveLength(0);
    await press(screen.getByRole("switch", { name: /Month end/ }));
    expect(await ann.getProfile()).toMatchObject({
      notifyMonthEnd: false,
      pushToken: null,
    });

    await addTask(ben, group.id, { assigneeId: ann.id });
    await settle();
    await tap("Notices, 1 unread");
    await tap(/Water plants/);
    expect(heading("Water plants")).toBeVisible();
  });
});
