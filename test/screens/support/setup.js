import { format } from "node:util";
import { NativeModules } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { resetStorage } from "./storage";

// Only native halves are replaced here, by the library's own mock where it has one.
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

// Android's date picker demands these as it loads. Its own test helpers then answer for the dialog.
for (const kind of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${kind}Picker`] = {};
}

let complaints;

beforeEach(async () => {
  jest.clearAllMocks();
  await resetStorage();
  complaints = [];
  for (const level of ["warn", "error"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

// A warning fails the test that caused it.
afterEach(() => {
  if (complaints.length > 0) throw new Error(complaints.join("\n\n"));
});
