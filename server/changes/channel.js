import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { CONNECTION_OPTIONS } from "../database/connect.js";
import { describeError } from "../http/logging.js";

const CHANNEL = "space_changes";
const BATCH_MS = 25;
const RECONNECT_MS = 500;
// A connection can die without a word, and only a query finds that out.
const HEARTBEAT_MS = 5000;

// Carries space ids between processes by LISTEN/NOTIFY, on a connection of its own that it restores
// when lost. `onListening` marks the end of a gap in which ids may have been missed.
//
// A NOTIFY inside a transaction makes all such commits in the cluster take turns, so ids are sent
// afterwards, in batches. They are only hints: if a crash loses one, the next poll finds the change.
export function openChannel({ databaseUrl, logger, onSpace, onListening }) {
  const unsent = new Set();
  let open = true;
  let wake = () => {};

  function rest(ms) {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, ms);
      wake = () => resolve(clearTimeout(timer));
    });
  }

  function queue(spaceIds) {
    for (const id of spaceIds) unsent.add(id);
  }

  async function sendBatch(client) {
    const batch = [...unsent];
    unsent.clear();
    try {
      await client.query(
        "SELECT count(pg_notify($1, id)) FROM unnest($2::text[]) id",
        [CHANNEL, batch],
      );
    } catch (error) {
      queue(batch);
      throw error;
    }
  }

  async function serve(client) {
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    onListening();
    while (open || unsent.size > 0) {
      if (unsent.size === 0) await rest(HEARTBEAT_MS);
      await sleep(BATCH_MS);
      await sendBatch(client);
    }
  }

  async function keepConnected() {
    let reported = false;
    while (open) {
      const client = new pg.Client({
        ...CONNECTION_OPTIONS,
        connectionString: databaseUrl,
      });
      client.on("connect", () => (reported = false));
      client.on("notification", ({ payload }) => onSpace(payload));
      client.on("error", () => wake());
      try {
        await serve(client);
      } catch (error) {
        if (!reported) logger.warn(describeError(error), "live updates lost");
        reported = true;
      }
      await client.end();
      if (open) await sleep(RECONNECT_MS);
    }
  }

  const finished = keepConnected();
  return {
    publish(spaceIds) {
      queue(spaceIds);
      wake();
    },
    close() {
      open = false;
      wake();
      return finished;
    },
  };
}
