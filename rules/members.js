// `members` are a group's active ones, earliest first, as { userId, role }.

export const FORMER_MEMBER = "Former member";
const NEW_MEMBER = "New member";

// Each has a contrast of at least 4.5 with white text.
export const AVATAR_COLORS = [
  "#B4432F",
  "#A15C07",
  "#4D7C0F",
  "#0F766E",
  "#0E7490",
  "#2563EB",
  "#6D4AD1",
  "#A23AAE",
  "#BE2D66",
  "#57606F",
];

export function shownName({ displayName, deletedAt }) {
  return displayName ?? (deletedAt ? FORMER_MEMBER : NEW_MEMBER);
}

export function isLastAdmin(members, userId) {
  const admins = members.filter(({ role }) => role === "admin");
  return admins.length === 1 && admins[0].userId === userId;
}

// The member who gets a leaver's open tasks. Only the last admin, who cannot leave, may have none.
export function heirOf({ createdBy, members }, leaverId) {
  const staying = members.filter(({ userId }) => userId !== leaverId);
  return (
    staying.find(({ userId }) => userId === createdBy) ??
    staying.find(({ role }) => role === "admin")
  );
}
