import { create } from "zustand";

export const useConnection = create(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

export function useIsOnline() {
  return useConnection((state) => state.hasNetwork && state.serverAnswers);
}
