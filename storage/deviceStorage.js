import AsyncStorage from "@react-native-async-storage/async-storage";
import { packRecord, unpackRecord } from "./deviceRecord";

export const CACHE_PREFIX = "hearthstar:cache";

// The app runs from memory, so storage that is full or broken never stops it.

export function readRecord(key) {
  return unpackRecord(key, (part) => AsyncStorage.getItem(part)).catch(
    () => null,
  );
}

// Answers whether it was stored.
export async function writeRecord(key, text) {
  const parts = new Map(packRecord(key, text));
  try {
    await AsyncStorage.multiSet([...parts]);
  } catch {
    return false;
  }
  await removeRecords((part) => part.startsWith(`${key}#`) && !parts.has(part));
  return true;
}

export async function removeRecords(matches) {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter(matches);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  } catch {
    // What cannot be listed cannot be read either.
  }
}

export function removeRecord(key) {
  return removeRecords((stored) => stored.startsWith(key));
}

export function clearOfflineCache() {
  return removeRecord(CACHE_PREFIX);
}
