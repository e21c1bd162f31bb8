// Only a browser has a tab to name. On iOS the router's Head would advertise the page for Handoff.
export function PageTitle() {
  return null;
}
