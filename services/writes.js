import { Refusal, SAVE_FAILED_MESSAGE, refusal } from "../rules/refusals";
import { hasNetwork } from "./network";
import { showToast } from "./toasts";

// Whether the same request could succeed later.
export function isPassing(error) {
  return error.code === "offline" || error.status >= 500;
}

function messageFor(error) {
  return error.status >= 500 && error.code !== "mail_away"
    ? SAVE_FAILED_MESSAGE
    : error.message;
}

// The one path of every write. Nothing is queued: it answers { answer } or { failure }.
export async function performWrite(send) {
  try {
    if (!(await hasNetwork())) throw refusal("offline");
    return { answer: await send() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, fields } = error;
    return {
      failure: {
        code,
        fields,
        message: messageFor(error),
        canRetry: isPassing(error),
      },
    };
  }
}

// For writes that have no form to show their failure in.
export function toastFailure(failure, retry) {
  showToast(
    failure.message,
    failure.canRetry ? { actionLabel: "Retry", onAction: retry } : {},
  );
}

// Answers null for a thing that is not there. A deletion that finds nothing has done its job.
export async function unlessGone(request) {
  try {
    return await request;
  } catch (error) {
    if (error.code !== "not_found") throw error;
    return null;
  }
}
