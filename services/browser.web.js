import { InteractionManager } from "react-native";

const FRAME_MS = 16;

let held = null;

function stayOnHeldPage(event) {
  if (!held) return;
  event.stopImmediatePropagation();
  history.pushState(held.state, "", held.address);
  held.onBack();
}

// Call before the router starts: it has no guard for the browser's Back, so ours must hear first.
export function prepareBrowser() {
  window.addEventListener("popstate", stayOnHeldPage);
  window.addEventListener("beforeunload", (event) => {
    if (held) event.preventDefault();
  });
  // Without a deadline, lists draw their next rows only when the page is idle, and stall under a long scroll.
  InteractionManager.setDeadline(FRAME_MS);
}

// Until the answered function is called, a reload asks first and Back only calls `onBack`.
export function holdPage(onBack) {
  held = { onBack, state: history.state, address: location.href };
  return () => {
    held = null;
  };
}

// Answers a function that gives the focus back, once the screen that had it is showing again.
export function rememberFocus() {
  const focused = document.activeElement;
  return () =>
    requestAnimationFrame(() => {
      if (document.activeElement === document.body)
        focused.focus({ preventScroll: true });
    });
}

// Calls `onChange` when another tab stores or removes `key`. Answers a function that stops.
export function watchOtherTabs(key, onChange) {
  const listener = (event) => event.key === key && onChange();
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}
