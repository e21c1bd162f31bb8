import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  CACHE_PREFIX,
  readRecord,
  removeRecord,
  writeRecord,
} from "../../storage/deviceStorage";
import { createDeviceStore } from "../../storage/deviceStore";
import { limitStorage, storedItems } from "./support/storage";

const KEY = `${CACHE_PREFIX}:list`;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
// The odd first character puts an emoji across every even boundary.
const LONG = `a${"🌟".repeat(300_000)}${"星".repeat(900_000)}`;

describe("a long record", () => {
  beforeEach(() => writeRecord(KEY, LONG));

  test("is kept in parts that Android can read, and comes back whole", async () => {
    for (const [key, part] of await storedItems()) {
      const bytes = Buffer.from(part);
      expect(bytes.length).toBeLessThan(ANDROID_ROW_BYTES);
      // The native store holds UTF-8, which would ruin half an emoji.
      await AsyncStorage.setItem(key, bytes.toString());
    }
    expect((await readRecord(KEY)) === LONG).toBe(true);
  });

  test("gives way to a short one", async () => {
    await writeRecord(KEY, "short");
    expect(await readRecord(KEY)).toBe("short");
  });

  test("is removed with all its parts", async () => {
    await removeRecord(KEY);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test.each([
    ["has no header", 0, (part) => part.slice(30)],
    ["is cut short", 2, (part) => part.slice(0, -1)],
    ["has a changed character", 1, (part) => part.replace("星", "月")],
    ["is empty", 1, () => ""],
  ])("is dropped when a part %s", async (_damage, index, damage) => {
    const [key, part] = (await storedItems())[index];
    await AsyncStorage.setItem(key, damage(part));
    expect((await readRecord(KEY)) === null).toBe(true);
  });
});

test("a record that can't be read counts as missing", async () => {
  await writeRecord(KEY, "short");
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("Row too big"));
  expect(await readRecord(KEY)).toBeNull();
});

test("on a full device a list isn't kept, and the others give way to a setting", async () => {
  limitStorage(1000);
  expect(await writeRecord(KEY, "x".repeat(980))).toBe(true);
  expect(await writeRecord(`${CACHE_PREFIX}:board`, "x".repeat(100))).toBe(
    false,
  );

  const store = createDeviceStore("setting", {});
  await store.persist.rehydrate();
  await store.setState({ token: "kept" });
  expect(await readRecord("hearthstar:setting")).toContain("kept");
  expect(await readRecord(KEY)).toBeNull();
});
