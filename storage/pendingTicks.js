import { create } from "zustand";

// Ticks and undos on their way to the server, by task id: true to complete, false to undo.
// They stand apart from the lists, so a tick paints its own row alone and a refusal has nothing to put back.
export const usePendingTicks = create(() => ({}));

export function markTickPending(taskId, done) {
  usePendingTicks.setState({ [taskId]: done });
}

export function settleTick(taskId) {
  usePendingTicks.setState(({ [taskId]: settled, ...rest }) => rest, true);
}
