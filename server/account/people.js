import { shownName } from "../../rules/members.js";

// Only ever for the user themself.
export function presentUser(user) {
  return {
    id: user.id,
    authId: user.authId,
    email: user.email,
    displayName: user.displayName,
    avatarColor: user.avatarColor,
    timezone: user.timezone,
    notifyAssign: user.notifyAssign,
    notifyMonthEnd: user.notifyMonthEnd,
    pushToken: user.pushToken,
    createdAt: user.createdAt,
  };
}

// What presentPerson needs of users, joined as `u`.
export const PERSON_COLUMNS = `u.id AS "userId", u."displayName", u."avatarColor", u."deletedAt"`;

export function presentPerson(person) {
  return {
    userId: person.userId,
    displayName: shownName(person),
    avatarColor: person.avatarColor,
  };
}

// A map from each user's id to how others see them.
export async function findPeople({ models, transaction }, userIds) {
  const people = await models.User.findAll({
    attributes: [["id", "userId"], "displayName", "avatarColor", "deletedAt"],
    where: { id: [...new Set(userIds)] },
    raw: true,
    transaction,
  });
  return new Map(
    people.map((person) => [person.userId, presentPerson(person)]),
  );
}
