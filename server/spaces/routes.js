import { listSpaces, readAgenda } from "./overview.js";
import { listTimezones } from "./timezones.js";

export const spaceRoutes = {
  "GET /spaces": { handle: listSpaces },
  "GET /agenda": { handle: readAgenda },
  "GET /timezones": { handle: listTimezones },
};
