import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { Op } from "sequelize";
import { idleCutoff } from "./auth/sessions.js";
import { describeError } from "./http/logging.js";

const NOTICE_DAYS = 90;

// Only deletes what has expired, so any number of processes may run it at once.
export async function sweep({ models, clock, rateLimits }) {
  const now = clock.now();
  const upTo = (field, moment) => ({
    where: { [field]: { [Op.lte]: moment } },
  });
  const noticeCutoff = new Date(now - NOTICE_DAYS * millisecondsInDay);
  await models.SignInCode.destroy(upTo("expiresAt", now));
  await models.Session.destroy(upTo("lastUsedAt", idleCutoff(now)));
  await models.Notice.destroy(upTo("createdAt", noticeCutoff));
  await rateLimits.clearExpired();
}

// Sweeps now and every hour. Answers a function that stops it.
export async function startHousekeeping(services) {
  const run = () =>
    sweep(services).catch((error) =>
      services.logger.warn(describeError(error), "housekeeping failed"),
    );
  let latest = run();
  await latest;
  const timer = setInterval(() => (latest = run()), millisecondsInHour);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
