import { create } from "zustand";

// One sheet or dialog at a time, in one modal: iOS cannot present a modal while another closes.
export const useOverlay = create(() => ({ content: null, serial: 0 }));

export function showOverlay(content) {
  useOverlay.setState(({ serial }) => ({ content, serial: serial + 1 }));
}

export function closeOverlay() {
  useOverlay.setState({ content: null });
}

// Makes a handler for a choice that ends its overlay.
export function afterClosing(action) {
  return (...args) => {
    closeOverlay();
    action(...args);
  };
}

export function useIsCovered() {
  return useOverlay((state) => state.content !== null);
}
