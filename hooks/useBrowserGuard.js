// A phone has no address bar: the navigator's own guard covers every way out.
export function useBrowserGuard() {
  return () => {};
}
