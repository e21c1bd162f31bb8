import { PERSONAL_SPACE } from "../../rules/spaces.js";
import { isDueFor, isOnAgenda } from "../../rules/taskView.js";
import { offsetMinutesIn } from "../../rules/zones.js";
import { activeMembers, myGroups, mySpaces } from "./access.js";
import { closePastMonths } from "./months.js";
import { myNotices } from "./notices.js";
import { rowsOf, starsIn } from "./scores.js";
import { currentTasks } from "./tasks.js";

// A sample of the server's list, enough to search in.
const TIMEZONES = [
  ["America/Los_Angeles", "United States", "Los Angeles", "San Diego"],
  ["America/New_York", "United States", "New York City", "Brooklyn"],
  ["Europe/London", "United Kingdom", "London", "Birmingham"],
  ["Europe/Berlin", "Germany", "Berlin", "Hamburg"],
  ["Asia/Kolkata", "India", "Mumbai", "Delhi"],
  ["Asia/Tokyo", "Japan", "Tokyo", "Yokohama"],
];

function presentSpace({ store, user }, space) {
  const { group, membership, today, month } = space;
  const { id, name, emoji } = group ?? PERSONAL_SPACE;
  const isMine = ({ userId }) => userId === user.id;
  return {
    id,
    name,
    emoji,
    role: membership?.role ?? null,
    today,
    dueCount: currentTasks(store, space).filter((task) =>
      isDueFor(task, user.id),
    ).length,
    stars: starsIn(store, space, { month, userId: user.id }),
    rank: group && rowsOf(store, space, month).find(isMine).rank,
    memberCount: group ? activeMembers(group).length : 1,
  };
}

export const spaceRoutes = {
  "GET /spaces"(request) {
    for (const space of myGroups(request)) closePastMonths(request, space);
    return {
      spaces: mySpaces(request).map((space) => presentSpace(request, space)),
      unreadCount: myNotices(request).filter(({ read }) => !read).length,
    };
  },

  "GET /agenda": (request) => ({
    tasks: mySpaces(request)
      .flatMap((space) => currentTasks(request.store, space))
      .filter((task) => isOnAgenda(task, request.user.id)),
  }),

  "GET /timezones": ({ now }) => ({
    timezones: TIMEZONES.map(([id, country, ...cities]) => ({
      id,
      country,
      cities,
      offsetMinutes: offsetMinutesIn(id, now),
    })),
  }),
};
