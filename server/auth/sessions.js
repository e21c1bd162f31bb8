import { hash, randomBytes } from "node:crypto";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { SESSION_IDLE_DAYS } from "../../rules/limits.js";
import { refusal } from "../../rules/refusals.js";
import { runCommand } from "../database/command.js";
import { queryOne } from "../database/sql.js";

const TOKEN_BYTES = 32;

export function hashToken(token) {
  return hash("sha256", token);
}

function tokenHashOf(request) {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw refusal("signed_out");
  return hashToken(token);
}

export function idleCutoff(now) {
  return new Date(now - SESSION_IDLE_DAYS * millisecondsInDay);
}

export async function openSession({ models, clock, transaction }, userId) {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  await models.Session.create(
    { tokenHash: hashToken(token), userId, lastUsedAt: clock.now() },
    { transaction },
  );
  return token;
}

// Answers the caller as { id, timezone }.
export async function authenticate(services, request) {
  const tokenHash = tokenHashOf(request);
  const session = await queryOne(
    services,
    `SELECT u.id, u.timezone, s."lastUsedAt"
     FROM sessions s JOIN users u ON u.id = s."userId"
     WHERE s."tokenHash" = $tokenHash AND u."deletedAt" IS NULL`,
    { tokenHash },
  );
  const now = services.clock.now();
  if (!session || session.lastUsedAt <= idleCutoff(now)) {
    throw refusal("signed_out");
  }
  // An hour is exact enough for a limit of months, and spares reads a write.
  if (now - session.lastUsedAt >= millisecondsInHour) {
    await services.models.Session.update(
      { lastUsedAt: now },
      { where: { tokenHash } },
    );
  }
  return { id: session.id, timezone: session.timezone };
}

export function signOut(context, request) {
  return runCommand(context, async ({ models, user, transaction }) => {
    await models.User.update(
      { pushToken: null },
      { where: { id: user.id }, transaction },
    );
    await models.Session.destroy({
      where: { tokenHash: tokenHashOf(request) },
      transaction,
    });
  });
}
