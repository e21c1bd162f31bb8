import { addMinutes } from "date-fns/addMinutes";
import { CODE_LENGTH } from "../../rules/codes.js";
import {
  codeRequestInput,
  parseInput,
  profileInput,
  signInInput,
} from "../../rules/inputs.js";
import { SIGN_IN_CODE_MINUTES } from "../../rules/limits.js";
import { AVATAR_COLORS } from "../../rules/members.js";
import { refusal } from "../../rules/refusals.js";
import { PERSONAL } from "../../rules/spaces.js";
import { myGroups, openSpace } from "./access.js";
import { touch } from "./changes.js";
import { checkNotLastAdmin, endMembership } from "./memberships.js";
import { discard, newId } from "./store.js";

function presentUser({ version, ...user }) {
  return user;
}

function addUser({ store, now }, email, timezone = "UTC") {
  const user = {
    id: newId(),
    authId: newId(),
    email,
    displayName: null,
    avatarColor: AVATAR_COLORS[store.users.length % AVATAR_COLORS.length],
    timezone,
    notifyAssign: true,
    notifyMonthEnd: true,
    pushToken: null,
    createdAt: now,
    version: 0,
  };
  store.users.push(user);
  return user;
}

export const publicRoutes = {
  "GET /health": () => ({ status: "ok" }),

  "POST /auth/code"({ store, now, body }) {
    const { email } = parseInput(codeRequestInput, body);
    const code = Math.random().toFixed(CODE_LENGTH).slice(2);
    store.codes.set(email, {
      code,
      expiresAt: addMinutes(now, SIGN_IN_CODE_MINUTES),
    });
  },

  "POST /auth/session"(request) {
    const { store, now, body } = request;
    const { email, code, timezone } = parseInput(signInInput, body);
    const sent = store.codes.get(email);
    if (sent?.code !== code || sent.expiresAt <= now)
      throw refusal("wrong_code");
    store.codes.delete(email);

    const user =
      store.users.find((known) => known.email === email) ??
      addUser(request, email, timezone);
    const token = newId();
    store.sessions.set(token, user);
    return { token, user: presentUser(user) };
  },
};

export const accountRoutes = {
  "DELETE /auth/session"({ store, user, token }) {
    store.sessions.delete(token);
    user.pushToken = null;
  },

  "GET /me": ({ user }) => presentUser(user),

  "PATCH /me"(request) {
    const { store, user, body } = request;
    const changes = parseInput(profileInput, body);
    for (const other of store.users) {
      if (other.pushToken === changes.pushToken) other.pushToken = null;
    }
    touch(Object.assign(user, changes));
    if (changes.displayName)
      myGroups(request).forEach(({ group }) => touch(group));
    return presentUser(user);
  },

  "DELETE /me"(request) {
    const { store, user, now } = request;
    const groups = myGroups(request);
    for (const { group } of groups) checkNotLastAdmin(group, user.id);
    for (const space of groups) endMembership(request, space, space.membership);

    discard(
      store,
      ["tasks", "completions"],
      openSpace(request, PERSONAL).holds,
    );
    for (const [token, owner] of store.sessions) {
      if (owner === user) store.sessions.delete(token);
    }
    Object.assign(user, {
      email: null,
      displayName: null,
      pushToken: null,
      deletedAt: now,
    });
  },
};
