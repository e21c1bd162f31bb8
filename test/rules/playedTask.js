import { releaseTask } from "../../rules/assignment.js";
import { completeTask, undoCompletion } from "../../rules/completions.js";
import { editTask, makeTasks } from "../../rules/taskChanges.js";
import { viewTask } from "../../rules/taskView.js";
import { plusDays } from "./calendar.js";

export const MEMBER_IDS = ["ann", "ben", "cat", "dev", "eve"];

const group = {
  id: "flat",
  createdBy: "ann",
  members: MEMBER_IDS.map((userId) => ({ userId, role: "member" })),
};

// One group task, taken through the rules from the day on which Ann makes it.
export function playTask(fields, firstDay = "2027-01-13") {
  let today = firstDay;
  let ticks = 0;
  const actionBy = (userId) => ({ userId, today, now: new Date(today), group });
  let [task] = makeTasks(
    { id: "task", title: "Dishes", ...fields },
    actionBy("ann"),
  );
  const standing = [];

  return {
    standing,
    today: () => today,
    view: () => viewTask(task, today),
    wait(days) {
      today = plusDays(today, days);
    },
    edit(changes) {
      ({ task } = editTask(task, changes, actionBy("ann")));
    },
    tick(userId = "ann") {
      const result = completeTask(
        task,
        `tick ${(ticks += 1)}`,
        actionBy(userId),
      );
      task = result.task;
      standing.push(result.completion);
      return result.completion;
    },
    undo(completion) {
      ({ task } = undoCompletion(
        { task, completion, standing },
        actionBy(completion.userId),
      ));
      standing.splice(standing.indexOf(completion), 1);
    },
    lose(leaverId) {
      ({ task } = releaseTask(task, leaverId, actionBy(leaverId)));
    },
  };
}
