import assert from "node:assert/strict";
import { assertRefused } from "../support/assertions.js";
import { signUp } from "../support/people.js";
import { addTask, complete } from "../support/tasks.js";
import { rowOf } from "../support/views.js";

export const MONDAYS = { repeat: "weekly", repeatDays: [1] };

// Ann, with shorthands for her personal tasks. `tick` answers the occurrence that it completed.
export async function soloUser(server) {
  const ann = await signUp(server, "Ann");
  return {
    ann,
    add: (fields) => addTask(ann, "personal", fields),
    tick: async (task) => (await complete(ann, task)).occurrenceDate,
    async assertNoTick(task, code) {
      assert.equal((await rowOf(ann, task)).canComplete, false);
      await assertRefused(complete(ann, task), 409, code);
    },
  };
}
