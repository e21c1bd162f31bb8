import { create } from "zustand";

export const useConnection = create(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

export function useIsOnline() {
  return useConnection((state) => state.hasNetwork && state.serverAnswers);
}

// Silence, or a proxy's word that the server is down. One write that fails so is only a server error.
export function isOutage({ status, code }) {
  return code === "timeout" || (code === "server_error" && status >= 502);
}
