import { randomInt, timingSafeEqual } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { CODE_LENGTH } from "../../rules/codes.js";
import { SIGN_IN_CODE_MINUTES } from "../../rules/limits.js";
import { refusal } from "../../rules/refusals.js";
import { findOrCreateAccount } from "../account/accounts.js";
import { presentUser } from "../account/people.js";
import { runCommand } from "../database/command.js";
import { signInEmail } from "../mail/signInEmail.js";
import { keyedHash } from "./keyedHash.js";
import { openSession } from "./sessions.js";

const MAX_WRONG_TRIES = 5;

function hashesOf(settings, email, code) {
  return {
    emailHash: keyedHash(settings, email),
    codeHash: keyedHash(settings, `${email} ${code}`),
  };
}

// The code is stored only once it is sent, so a failed send leaves the last one working.
export async function sendCode(context, email, network) {
  const { models, settings, clock, mailer, rateLimits } = context;
  const allowance = { codesByEmail: email, codesByNetwork: network };
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await rateLimits.spend(allowance);
  try {
    await mailer.send({ to: email, ...signInEmail(code) });
  } catch (cause) {
    await rateLimits.refund(allowance);
    throw Object.assign(refusal("mail_away"), { cause });
  }
  await models.SignInCode.upsert({
    ...hashesOf(settings, email, code),
    wrongTries: 0,
    expiresAt: addMinutes(clock.now(), SIGN_IN_CODE_MINUTES),
  });
}

// Answers false for a wrong code, as throwing would roll back the count of tries.
async function redeemCode(command, email, code) {
  const { models, settings, clock, transaction } = command;
  const { emailHash, codeHash } = hashesOf(settings, email, code);
  const stored = await models.SignInCode.findByPk(emailHash, {
    transaction,
    lock: true,
  });
  if (!stored || stored.expiresAt <= clock.now()) return false;
  if (stored.wrongTries >= MAX_WRONG_TRIES) {
    const limit = `${MAX_WRONG_TRIES} wrong tries per code`;
    throw refusal("too_often", limit, "Ask for a new one.");
  }
  if (!timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(codeHash))) {
    await stored.increment("wrongTries", { transaction });
    return false;
  }
  await stored.destroy({ transaction });
  return true;
}

// Each guess counts as wrong until shown otherwise, so simultaneous ones cannot outrun the limit.
export async function signIn(context, { email, code, timezone }) {
  const allowance = { wrongCodesByEmail: email };
  await context.rateLimits.spend(allowance);
  let wrong = false;
  const session = await runCommand(context, async (command) => {
    wrong = !(await redeemCode(command, email, code));
    if (wrong) return null;
    const user = await findOrCreateAccount(command, { email, timezone });
    const token = await openSession(command, user.id);
    return { token, user: presentUser(user) };
  }).finally(() => wrong || context.rateLimits.refund(allowance));
  if (wrong) throw refusal("wrong_code");
  return session;
}
