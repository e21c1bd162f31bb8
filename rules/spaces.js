export const PERSONAL = "personal";

export const PERSONAL_SPACE = { id: PERSONAL, name: "Personal", emoji: "🌱" };

export function spaceIdOf(record) {
  return record.groupId ?? PERSONAL;
}
