import assert from "node:assert/strict";
import { test } from "node:test";
import { createEndpoints } from "../../services/api/endpoints.js";
import { createMemoryBackend } from "../memory/backend.js";
import { START } from "../support/clock.js";
import { makeHome } from "../support/groups.js";
import { startSuiteServer } from "../support/suite.js";
import { accountStories } from "./accountStories.js";
import { boardStories } from "./boardStories.js";
import { groupStories } from "./groupStories.js";
import { withRecorder } from "./recorder.js";
import { taskStories } from "./taskStories.js";

// Each story starts with Ann, Ben and Cat in a group that Ann made.
const STORIES = {
  ...accountStories,
  ...groupStories,
  ...taskStories,
  ...boardStories,
};

const BACKENDS = {
  "in memory": withRecorder(createMemoryBackend()),
  "on the server": withRecorder(await startSuiteServer()),
};

async function play(story, backend) {
  backend.clock.set(START);
  const home = await makeHome(backend, { size: 3 });
  backend.takeTranscript();
  await story({ ...home, backend, clock: backend.clock });
  return backend.takeTranscript();
}

for (const [title, story] of Object.entries(STORIES)) {
  test(title, async (t) => {
    const transcripts = [];
    for (const [where, backend] of Object.entries(BACKENDS)) {
      await t.test(where, async () =>
        transcripts.push(await play(story, backend)),
      );
    }
    if (transcripts.length === 2) assert.deepEqual(...transcripts);
  });
}

test("the stories call every client function", () => {
  const functions = Object.keys(createEndpoints()).sort();
  for (const { called } of Object.values(BACKENDS)) {
    assert.deepEqual([...called].sort(), functions);
  }
});
