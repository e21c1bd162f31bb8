import { CHART_DAYS, runEndingOn, streakOf } from "./streak.js";

// A measure answers { target, progress }, and `best` where progress can fall back from one day to the next.
const total = (fact, target) => (facts) => ({ target, progress: facts[fact] });

function everyoneScoring({ days, memberCount, today }) {
  return {
    target: Math.max(memberCount, 2),
    progress: days.find(({ day }) => day === today)?.scorers ?? 0,
    best: Math.max(0, ...days.map(({ scorers }) => scorers)),
  };
}

function daysInARow({ days, today }) {
  const daySet = new Set(days.map(({ day }) => day));
  const runs = days.map(({ day }) => runEndingOn(daySet, day, CHART_DAYS));
  return {
    target: CHART_DAYS,
    progress: streakOf(daySet, today),
    best: Math.max(0, ...runs),
  };
}

const ACHIEVEMENTS = [
  {
    id: "full-house",
    emoji: "🏠",
    title: "Full house",
    description: "Everyone earns a star on the same day.",
    measure: everyoneScoring,
  },
  {
    id: "week-run",
    emoji: "🔥",
    title: "Keep the fire lit",
    description: "Someone completes a task seven days in a row.",
    measure: daysInARow,
  },
  {
    id: "stars-100",
    emoji: "✨",
    title: "Constellation",
    description: "Earn 100 stars together.",
    measure: total("stars", 100),
  },
  {
    id: "tasks-250",
    emoji: "🙌",
    title: "Many hands",
    description: "Complete 250 tasks together.",
    measure: total("completed", 250),
  },
  {
    id: "goals-3",
    emoji: "🎯",
    title: "Hat trick",
    description: "Reach the monthly goal three times.",
    measure: total("goalsReached", 3),
  },
  {
    id: "stars-1000",
    emoji: "🌌",
    title: "Galaxy",
    description: "Earn 1,000 stars together.",
    measure: total("stars", 1000),
  },
  {
    id: "tasks-2500",
    emoji: "⚙️",
    title: "Like clockwork",
    description: "Complete 2,500 tasks together.",
    measure: total("completed", 2500),
  },
  {
    id: "goals-12",
    emoji: "🏆",
    title: "A golden year",
    description: "Reach the monthly goal twelve times.",
    measure: total("goalsReached", 12),
  },
];

// `facts` are a group's { stars, completed, goalsReached, memberCount, today, days }. `days` lists
// the days with a completion as { day, scorers }, counting the present members who scored.
// Those in `earnedIds` stay earned, whatever the facts say now.
export function listAchievements(facts, earnedIds = []) {
  return ACHIEVEMENTS.map(({ measure, ...achievement }) => {
    const { target, progress, best = progress } = measure(facts);
    const earned = best >= target || earnedIds.includes(achievement.id);
    return {
      ...achievement,
      progress: earned ? target : progress,
      target,
      earned,
    };
  });
}
