import { pause } from "../services/pause";
import { isOutage, useConnection } from "./connection";

const RETRY_MS = 1000;

function noteFailure(error) {
  if (isOutage(error)) useConnection.setState({ serverAnswers: false });
}

export function createChangeFeed(
  api,
  { refreshSpaces, refreshFailed, refreshAll },
) {
  let cursor;

  // Reads wait for the first cursor, so no change can fall between a read and the feed's start.
  const opened = api.waitForChanges().then((answer) => {
    cursor = answer.cursor;
  }, noteFailure);

  async function takeNext(signal) {
    const missedStart = !cursor;
    const answer = await api.waitForChanges(cursor, signal);
    cursor = answer.cursor;
    if (missedStart) await refreshAll();
    else if (answer.spaceIds.length > 0)
      await refreshSpaces(...answer.spaceIds);
  }

  async function follow(signal) {
    await opened;
    while (!signal.aborted) {
      try {
        refreshFailed();
        await takeNext(signal);
      } catch (error) {
        if (signal.aborted) return;
        noteFailure(error);
        await pause(RETRY_MS * (1 + Math.random()));
      }
    }
  }

  return { opened, follow };
}
