import { splitGraphemes } from "unicode-segmenter/grapheme";
import { counted } from "./numbers.js";

export const ROLE_NAMES = { admin: "Admin", member: "Member" };

export function initialOf(name) {
  const [first] = splitGraphemes(name);
  return first.toUpperCase();
}

// `count` is how many people there are in all, where only some are named.
export function listNames(names, count = names.length) {
  const unnamed = count - names.length;
  const parts = unnamed > 0 ? [...names, counted(unnamed, "other")] : names;
  const last = parts[parts.length - 1];
  return count > 1 ? `${parts.slice(0, -1).join(", ")} and ${last}` : last;
}

export function nameInList({ userId, displayName }, myId) {
  return userId === myId ? `${displayName} (you)` : displayName;
}

export function nameInSentence({ userId, displayName }, myId) {
  return userId === myId ? "you" : displayName;
}

export function nameAsSubject({ userId, displayName }, myId) {
  return userId === myId ? "You" : displayName;
}

const MAX_NAMED = 6;

export function winnerNames(winners) {
  return listNames(
    winners.slice(0, MAX_NAMED).map(({ displayName }) => displayName),
    winners.length,
  );
}
