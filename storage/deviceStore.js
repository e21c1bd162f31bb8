import { useSyncExternalStore } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import {
  clearOfflineCache,
  readRecord,
  removeRecord,
  writeRecord,
} from "./deviceStorage";

const storage = createJSONStorage(() => ({
  getItem: readRecord,
  removeItem: removeRecord,
  async setItem(key, text) {
    if (await writeRecord(key, text)) return;
    // On a full device the cached lists give way: they can be fetched again.
    await clearOfflineCache();
    await writeRecord(key, text);
  },
}));

export function createDeviceStore(name, initialState) {
  return create(
    persist(() => initialState, { name: `hearthstar:${name}`, storage }),
  );
}

export function useIsRestored(store) {
  return useSyncExternalStore(
    store.persist.onFinishHydration,
    store.persist.hasHydrated,
  );
}
