import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { ServicesContext } from "../../../context/services";
import { useConnection } from "../../../storage/connection";
import { useOverlay } from "../../../storage/overlay";
import { usePendingTicks } from "../../../storage/pendingTicks";
import { setActiveSpace, usePreferences } from "../../../storage/preferences";
import { beginSession, useSession } from "../../../storage/session";
import { createMemoryBackend } from "../../memory/backend";
import { makeHome } from "../../support/groups";
import { createLine } from "./line";
import { resetPhone, setConnected } from "./phone";
import { storedItems } from "./storage";
import { settle } from "./user";

// The router's test library installs Reanimated's own mock, which lacks this hook.
jest.requireMock("react-native-reanimated").useReducedMotion = jest.fn();

// Ann made Flat 3B, and Ben joined it. Each test gets a new one.
export const world = {};

// Stands for a new process: the stores know only what is on the device.
async function startStoresFrom(items) {
  const deviceStores = [useSession, usePreferences];
  const stores = [...deviceStores, useConnection, useOverlay, usePendingTicks];
  for (const store of stores)
    await store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(items);
  for (const store of deviceStores) await store.persist.rehydrate();
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetPhone();
  await startStoresFrom([]);
  const backend = createMemoryBackend();
  Object.assign(world, await makeHome(backend), {
    backend,
    line: createLine(backend),
    crashReports: { recordError: jest.fn() },
  });
});

afterEach(quitApp);

// `as` is who is signed in. Without it, the app starts from whatever the device holds.
export async function openApp({ as, space, url, push = null } = {}) {
  if (as) {
    const { token, user } = as;
    beginSession({ token, user, reportedZone: user.timezone });
  }
  if (space) setActiveSpace(space.id);
  await startStoresFrom(await storedItems());

  const { line, crashReports } = world;
  const services = { backend: line, push, crashReports };
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await settle();
}

export async function quitApp() {
  cleanup();
  // Lets a star in flight land, or the next start would draw it.
  await jest.runOnlyPendingTimersAsync();
  jest.clearAllTimers();
}

export function setAirplaneMode(isOn) {
  world.line.setCut(isOn);
  return setConnected(!isOn);
}
