import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { useAccount } from "../context/account";
import { refusal } from "../rules/refusals";
import { counted } from "../rules/wording/numbers";
import { announce } from "../services/announce";
import { hasNetwork } from "../services/network";
import { newId } from "../services/random";
import { ACTION_TOAST_MS, showToast } from "../services/toasts";
import { performWrite, toastFailure } from "../services/writes";
import {
  markTickPending,
  settleTick,
  usePendingTicks,
} from "../storage/pendingTicks";

function nextFrame() {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );
}

// One toast stands for a run of failed ticks, so its Retry sends them all.
const failedTicks = new Map();
let lastFailedAt = 0;

function offerRetry(taskId, failure, retry) {
  if (Date.now() - lastFailedAt > ACTION_TOAST_MS) failedTicks.clear();
  lastFailedAt = Date.now();
  if (failure.canRetry) failedTicks.set(taskId, retry);
  toastFailure(failure, () =>
    [...failedTicks.values()].forEach((send) => send()),
  );
}

// Answers a function that completes the task, or undoes my completion of it.
// `onEarn` is called when a press earns stars, as soon as the tick has painted.
export function useTick(task, onEarn) {
  const { api, storeTask, userId } = useAccount();

  async function send(done, request) {
    failedTicks.delete(task.id);
    markTickPending(task.id, done);
    // The row paints before any work is spent on the request.
    await nextFrame();
    const { answer, failure } = await performWrite(request);
    if (failure) {
      offerRetry(task.id, failure, () => send(done, request));
    } else {
      if (answer.task) storeTask(answer.task, { ticked: true });
      announce(
        done
          ? `Completed ${task.title}. You earned ${counted(answer.stars, "star")}.`
          : `Undid ${task.title}.`,
      );
      // The lists tell their rows a moment later, and the tick must not flicker in between.
      await nextFrame();
    }
    settleTick(task.id);
  }

  async function complete() {
    const id = newId();
    send(true, () => api.completeTask(task.id, { id }));
    await nextFrame();
    if (!(await hasNetwork())) return;
    impactAsync(ImpactFeedbackStyle.Medium);
    onEarn();
  }

  return function toggle() {
    if (task.id in usePendingTicks.getState()) return;
    const { completion, canComplete } = task;
    if (completion?.userId === userId)
      send(false, () => api.undoCompletion(completion.id));
    else if (completion) showToast(refusal("not_your_completion").message);
    else if (canComplete) complete();
    else showToast(refusal("not_due").message);
  };
}
