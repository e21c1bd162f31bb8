import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { CONNECTION_OPTIONS } from "../database/connect.js";
import { describeError } from "../http/logging.js";

export const CHANNEL = "space_changes";

const RECONNECT_MS = 500;
// A connection can die without a word, and only a query finds that out.
const HEARTBEAT_MS = 5000;

// Listens on a connection of its own, and reconnects by itself. `onListening` marks the end of a
// gap in which notifications were lost. Answers a function that stops it.
export function startListener({ databaseUrl, logger, onPayload, onListening }) {
  const stopped = new AbortController();

  async function listenUntilLost() {
    const client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: databaseUrl,
    });
    const lost = new AbortController();
    const stop = () => lost.abort();
    stopped.signal.addEventListener("abort", stop);
    client.on("error", (error) => lost.abort(error));
    client.on("notification", ({ payload }) => onPayload(payload));
    let wasListening = false;
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      wasListening = true;
      onListening();
      for (;;) {
        await sleep(HEARTBEAT_MS, null, { signal: lost.signal });
        await client.query(`LISTEN ${CHANNEL}`);
      }
    } catch (error) {
      if (wasListening && !stopped.signal.aborted) {
        logger.warn(describeError(error.cause ?? error), "live updates lost");
      }
    }
    stopped.signal.removeEventListener("abort", stop);
    await client.end();
  }

  async function keepListening() {
    while (!stopped.signal.aborted) {
      await listenUntilLost();
      if (!stopped.signal.aborted) await sleep(RECONNECT_MS);
    }
  }

  const finished = keepListening();
  return () => {
    stopped.abort();
    return finished;
  };
}
