import { heirOf } from "../members.js";
import { holderOf } from "../taskList.js";
import { counted } from "./numbers.js";
import { nameInSentence } from "./people.js";

// What becomes of the open tasks of someone who leaves or is removed.
export function departureSentence({ group, tasks, leaverId, myId }) {
  const heir = nameInSentence(heirOf(group, leaverId), myId);
  if (!tasks) return `Any open tasks go to ${heir}.`;

  const open = tasks.filter((task) => task.status === "open");
  const owned = open.filter(
    (task) => !task.rotation && task.assigneeId === leaverId,
  ).length;
  const turns = open.filter(
    (task) => task.rotation && holderOf(task) === leaverId,
  ).length;
  const sentences = [
    owned > 0 &&
      `${counted(owned, "open task")} ${owned === 1 ? "goes" : "go"} to ${heir}.`,
    turns > 0 &&
      `${counted(turns, "turn")} ${turns === 1 ? "passes" : "pass"} to whoever is next.`,
  ];
  return sentences.filter(Boolean).join(" ") || "No open tasks change hands.";
}
