import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { addTask } from "../../support/tasks.js";

// Nothing shows from outside when a poll has begun to wait. Too short a pause only weakens a test.
export const letPollSettle = () => sleep(300);

export async function eventually(attempt, triesLeft = 200) {
  try {
    return await attempt();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await sleep(100);
    return eventually(attempt, triesLeft - 1);
  }
}

// A poll that nothing wakes ends with an empty list, so this needs no stopwatch.
export async function assertWokenBy(writer, watcher, group) {
  const { cursor } = await watcher.waitForChanges();
  const poll = watcher.waitForChanges(cursor);
  await letPollSettle();
  await addTask(writer, group.id);
  assert.deepEqual((await poll).spaceIds, [group.id]);
}
