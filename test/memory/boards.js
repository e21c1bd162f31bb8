import * as v from "valibot";
import * as field from "../../rules/fields.js";
import { monthOf } from "../../rules/days.js";
import { parseInput, prizeInput } from "../../rules/inputs.js";
import { prizeMonths } from "../../rules/months.js";
import { refusal } from "../../rules/refusals.js";
import { todayIn } from "../../rules/zones.js";
import { openGroup, openGroupAsAdmin, openSpace } from "./access.js";
import { closePastMonths, prizeOf, updatePrize } from "./months.js";
import { personalStreak } from "./progress.js";
import { rowsOf, starsIn } from "./scores.js";

const monthInput = v.object({ month: field.month });

function personalBoard({ store, user }, space) {
  return {
    firstMonth: monthOf(todayIn(user.timezone, user.createdAt)),
    streak: personalStreak(store, space),
  };
}

function groupBoard(request, space, month) {
  closePastMonths(request, space);
  const { prize, goalStars, winnerIds } = prizeOf(space.group, month);
  const rows = rowsOf(request.store, space, month);
  return {
    firstMonth: space.group.firstMonth,
    prize,
    goalStars,
    winnerIds,
    rows,
  };
}

export const boardRoutes = {
  "GET /spaces/:space/leaderboard"(request) {
    const { store, query } = request;
    const space = openSpace(request);
    const { month } = parseInput(monthInput, {
      month: query.month ?? space.month,
    });
    return {
      month,
      currentMonth: space.month,
      totalStars: starsIn(store, space, { month }),
      allTimeStars: starsIn(store, space),
      ...(space.group
        ? groupBoard(request, space, month)
        : personalBoard(request, space)),
    };
  },

  "GET /groups/:id/prizes"(request) {
    const prizes = [...openGroup(request).group.prizes.values()];
    return { prizes: prizes.sort((a, b) => b.month.localeCompare(a.month)) };
  },

  "PUT /groups/:id/prizes/:month"(request) {
    const { month } = parseInput(monthInput, request.path);
    const input = parseInput(prizeInput, request.body);
    const { group, today } = openGroupAsAdmin(request);
    if (!prizeMonths(today).includes(month))
      throw refusal("month_not_editable");
    return updatePrize(group, month, input);
  },
};
