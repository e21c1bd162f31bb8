import { setTimeout as sleep } from "node:timers/promises";
import { query } from "../database/sql.js";
import { describeError } from "../http/logging.js";
import { CHANNEL } from "./listener.js";

const PAUSE_MS = 25;

// A NOTIFY inside a transaction makes every such commit in the cluster take turns, so spaces are
// announced after theirs, in batches. An announcement is only a hint to look: if one is lost, the
// next poll still finds the change.
export function createPublisher({ sequelize, logger }) {
  const pending = new Set();
  let sending = null;

  async function sendPending() {
    while (pending.size > 0) {
      const ids = [...pending];
      pending.clear();
      await query(
        { sequelize },
        `SELECT count(pg_notify('${CHANNEL}', id)) FROM unnest($ids::text[]) id`,
        { ids },
      ).catch((error) => logger.warn(describeError(error), "notify failed"));
      await sleep(PAUSE_MS);
    }
    sending = null;
  }

  return {
    publish(spaceIds) {
      for (const id of spaceIds) pending.add(id);
      if (pending.size > 0) sending ??= sendPending();
    },
    finish: () => sending,
  };
}
