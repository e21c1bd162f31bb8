import { secondsInDay, secondsInHour } from "date-fns/constants";
import ipaddr from "ipaddr.js";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { BaseError, DatabaseError } from "sequelize";
import { refusal } from "../../rules/refusals.js";
import { keyedHash } from "./keyedHash.js";

const HOUR = { duration: secondsInHour, period: "an hour" };
const DAY = { duration: secondsInDay, period: "a day" };

function rate(points, things, { duration, period }, subject) {
  const wording = `${points} ${things} ${period} per ${subject}`;
  return { points, duration, wording };
}

const RATES = {
  codesByEmail: rate(5, "sign-in codes", HOUR, "email"),
  codesByNetwork: rate(200, "sign-in codes", HOUR, "network address"),
  wrongCodesByEmail: rate(20, "wrong sign-in codes", DAY, "email"),
  wrongInvitesByUser: rate(20, "wrong invite codes", HOUR, "person"),
  wrongInvitesByNetwork: rate(
    200,
    "wrong invite codes",
    HOUR,
    "network address",
  ),
  newInvitesByUser: rate(60, "new invite codes", HOUR, "person"),
};

// One IPv6 customer has a whole /64 of addresses.
export function networkOf({ ip = "" }) {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}

// The limiter borrows Sequelize's connections, but raises the driver's own errors.
function rethrow(error) {
  throw error instanceof BaseError ? error : new DatabaseError(error);
}

// `subjects` maps rates to whom they count for, as in { codesByEmail: "sam@example.com" }.
// The limiter takes a connection of its own, so it must never be called inside a transaction.
export function createRateLimits({ sequelize, settings }) {
  const limiters = {};
  for (const [name, { points, duration }] of Object.entries(RATES)) {
    limiters[name] = new RateLimiterPostgres({
      storeClient: sequelize,
      storeType: "sequelize",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration,
    });
  }

  function countersFor(subjects) {
    return Object.entries(subjects).map(([name, subject]) => ({
      limiter: limiters[name],
      key: keyedHash(settings, subject),
      wording: RATES[name].wording,
    }));
  }

  async function giveBack(counters) {
    for (const { limiter, key } of counters) {
      await limiter.reward(key).catch(rethrow);
    }
  }

  return {
    // Counts one use against every rate, or refuses and counts none.
    async spend(subjects) {
      const counters = countersFor(subjects);
      for (const [index, { limiter, key, wording }] of counters.entries()) {
        try {
          await limiter.consume(key);
        } catch (error) {
          if (!(error instanceof RateLimiterRes)) rethrow(error);
          await giveBack(counters.slice(0, index + 1));
          throw refusal("too_often", wording);
        }
      }
    },

    refund: (subjects) => giveBack(countersFor(subjects)),

    async refuseIfSpent(subjects) {
      for (const { limiter, key, wording } of countersFor(subjects)) {
        const usage = await limiter.get(key).catch(rethrow);
        if (usage?.remainingPoints === 0) throw refusal("too_often", wording);
      }
    },

    // All rates share one table, and the library times them by the machine's clock.
    clearExpired: () => limiters.codesByEmail.clearExpired(Date.now()),
  };
}
