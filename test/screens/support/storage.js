import AsyncStorage from "@react-native-async-storage/async-storage";

const store = AsyncStorage.multiSet.getMockImplementation();

export async function storedItems() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

// As on Android, a write that would pass the limit fails whole.
export function limitStorage(characters) {
  AsyncStorage.multiSet.mockImplementation(async (items) => {
    const values = new Map([...(await storedItems()), ...items]).values();
    if ([...values].join("").length > characters)
      throw new Error("database or disk is full");
    return store(items);
  });
}

export function resetStorage() {
  AsyncStorage.multiSet.mockImplementation(store);
  return AsyncStorage.clear();
}
