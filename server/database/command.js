import { UniqueConstraintError } from "sequelize";
import { Refusal, refusal } from "../../rules/refusals.js";

const DEADLOCK = "40P01";

const CLASHES = {
  spaces_pkey: "id_taken",
  tasks_pkey: "id_taken",
  completions_pkey: "id_taken",
  one_group_per_code: "invite_code_taken",
  one_completion_per_occurrence: "already_done",
  one_completion_per_day: "already_done",
};

// Runs `work` in one transaction. It gets the context as a `command`, and what that gathers in
// `lockedSpaceIds` and `pushes` is announced only after the commit.
export async function runCommand(context, work, triesLeft = 2) {
  const lockedSpaceIds = [];
  const pushes = [];
  try {
    const result = await context.sequelize.transaction((transaction) =>
      work({ transaction, lockedSpaceIds, pushes, ...context }),
    );
    context.feed.publish(lockedSpaceIds);
    pushes.forEach(context.sendPush);
    return result;
  } catch (error) {
    if (error.parent?.code === DEADLOCK && triesLeft > 0) {
      return runCommand(context, work, triesLeft - 1);
    }
    const clash =
      error instanceof UniqueConstraintError &&
      CLASHES[error.parent.constraint];
    throw clash ? refusal(clash) : error;
  }
}

// A repeated request is refused by its own earlier success, so only a refusal needs to look for one.
export async function runOnce(attempt, findEarlierResult) {
  try {
    return await attempt();
  } catch (error) {
    const earlier = error instanceof Refusal && (await findEarlierResult());
    if (earlier) return earlier;
    throw error;
  }
}
