import { createContext, use } from "react";

// { backend, push, crashReports }, handed in by an entry point.
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
