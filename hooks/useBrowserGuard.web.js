import { useEffect } from "react";

// The router hears of the browser's Back as a reset, after the address has already changed.
function restoreAddress(heldAction) {
  if (heldAction.type === "RESET") history.forward();
}

// Asks before a reload drops unsaved text. Answers a function to call when a navigation is held back.
export function useBrowserGuard(unsaved) {
  useEffect(() => {
    if (!unsaved) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [unsaved]);
  return restoreAddress;
}
