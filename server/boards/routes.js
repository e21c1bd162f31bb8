import * as v from "valibot";
import * as field from "../../rules/fields.js";
import { parseInput, prizeInput } from "../../rules/inputs.js";
import { readLeaderboard } from "./leaderboard.js";
import { listPrizes, savePrize } from "./prizes.js";

const monthChoice = v.object({ month: v.optional(field.month) });

export const boardRoutes = {
  "GET /spaces/:space/leaderboard": {
    query: monthChoice,
    handle: (context, { space, query }) =>
      readLeaderboard(context, space, query.month),
  },
  "GET /groups/:id/prizes": {
    handle: (context, { id }) => listPrizes(context, id),
  },
  "PUT /groups/:id/prizes/:month": {
    body: prizeInput,
    handle(context, { id, body, request }) {
      const { month } = parseInput(monthChoice, request.params);
      return savePrize(context, id, month, body);
    },
  },
};
