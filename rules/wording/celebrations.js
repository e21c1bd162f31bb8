import { monthName } from "./dates.js";
import { counted } from "./numbers.js";
import { winnerNames } from "./people.js";

const CARDS = {
  goal: ({ month, goalStars }, groupName) => ({
    emoji: "🎉",
    title: "Goal reached",
    message: `${groupName} reached its goal of ${counted(goalStars, "star")} for ${monthName(month)}.`,
  }),
  winners: ({ month, winners, stars, prize }, groupName) => ({
    emoji: "🏆",
    title: `${winnerNames(winners)} won ${monthName(month)}`,
    message: `Top of ${groupName}, with ${counted(stars, "star")}${winners.length > 1 ? " each" : ""}.${prize ? ` The prize: ${prize}` : ""}`,
  }),
  achievement: ({ emoji, title, description }, groupName) => ({
    emoji,
    title,
    message: `${groupName} earned an achievement: ${description}`,
  }),
};

export function celebrationCard(celebration, groupName) {
  return CARDS[celebration.kind](celebration, groupName);
}
