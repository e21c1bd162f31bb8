const AFTER_FIRST_SCREEN_MS = 3000;

// Browsers offer service workers on HTTPS and localhost only.
export function keepAppOffline() {
  setTimeout(
    () => navigator.serviceWorker?.register("/sw.js").catch(() => {}),
    AFTER_FIRST_SCREEN_MS,
  );
}
