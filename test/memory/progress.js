import { listAchievements } from "../../rules/achievements.js";
import { dueCelebrations } from "../../rules/celebrations.js";
import { shiftMonth } from "../../rules/days.js";
import { lastSevenDays, streakOf } from "../../rules/streak.js";
import { sum } from "../../rules/sum.js";
import { activeMembers, openGroup, openSpace } from "./access.js";
import { prizeOf } from "./months.js";
import { completionsIn, coversEndOf, resultOf, starsIn } from "./scores.js";
import { findById, found, newestFirst, presentPerson } from "./store.js";

const RECENT_COUNT = 20;

function scoringDays(store, space) {
  return [...new Set(completionsIn(store, space).map(({ day }) => day))];
}

export function personalStreak(store, space) {
  return streakOf(scoringDays(store, space), space.today);
}

function achievementsOf(store, space) {
  const { group, today } = space;
  const members = activeMembers(group);
  const isReached = ({ month, goalStars }) =>
    goalStars && starsIn(store, space, { month }) >= goalStars;
  const scorersOn = (day) =>
    members.filter(({ userId }) => starsIn(store, space, { day, userId }) > 0)
      .length;
  const facts = {
    stars: starsIn(store, space),
    completed: completionsIn(store, space).length,
    goalsReached: [...group.prizes.values()].filter(isReached).length,
    memberCount: members.length,
    days: scoringDays(store, space).map((day) => ({
      day,
      scorers: scorersOn(day),
    })),
    today,
  };
  return listAchievements(facts, [...group.earnedAt.keys()]);
}

export function recordAchievements({ store, now }, space) {
  const { earnedAt } = space.group;
  const achievements = achievementsOf(store, space);
  for (const { id, earned } of achievements) {
    if (earned && !earnedAt.has(id)) earnedAt.set(id, now);
  }
  return achievements;
}

function presentRecent(store, { id, taskId, userId, stars, completedAt }) {
  const { title, status } = findById(store.tasks, taskId);
  return {
    id,
    taskId: status === "archived" ? null : taskId,
    title,
    ...presentPerson(store, userId),
    stars,
    completedAt,
  };
}

function celebrationsFor(request, space) {
  const { store } = request;
  const { group, month, membership } = space;
  const previous = prizeOf(group, shiftMonth(month, -1));
  const lastMonth = {
    ...previous,
    stars: resultOf(store, space, previous.month).stars,
    winners: previous.winnerIds.map((userId) => presentPerson(store, userId)),
  };
  return dueCelebrations({
    thisMonth: {
      ...prizeOf(group, month),
      totalStars: starsIn(store, space, { month }),
    },
    lastMonth: coversEndOf(previous.month, membership.spans) ? lastMonth : null,
    achievements: recordAchievements(request, space).filter(
      ({ id }) => group.earnedAt.get(id) >= membership.joinedAt,
    ),
  });
}

export const progressRoutes = {
  "GET /spaces/:space/progress"(request) {
    const { store, user } = request;
    const space = openSpace(request);
    const days = lastSevenDays(space.today);
    const weekOf = (userId) =>
      days.map((day) => starsIn(store, space, { day, userId }));
    if (!space.group) {
      return {
        days,
        stars: weekOf(user.id),
        streak: personalStreak(store, space),
        allTimeStars: starsIn(store, space),
      };
    }
    const totalOf = ({ stars }) => sum(stars);
    return {
      days,
      members: activeMembers(space.group)
        .map(({ userId }) => ({
          ...presentPerson(store, userId),
          stars: weekOf(userId),
        }))
        .sort((a, b) => totalOf(b) - totalOf(a)),
      recent: newestFirst(completionsIn(store, space))
        .slice(0, RECENT_COUNT)
        .map((completion) => presentRecent(store, completion)),
      achievements: recordAchievements(request, space),
    };
  },

  "GET /groups/:id/celebrations"(request) {
    const space = openGroup(request);
    const isUnseen = ({ key }) => !space.membership.seenKeys.has(key);
    return { celebrations: celebrationsFor(request, space).filter(isUnseen) };
  },

  "POST /groups/:id/celebrations/:key/seen"(request) {
    const space = openGroup(request);
    const { key } = found(
      celebrationsFor(request, space).find(
        (due) => due.key === request.path.key,
      ),
    );
    const { seenKeys } = space.membership;
    const first = !seenKeys.has(key);
    seenKeys.add(key);
    return { first };
  },
};
